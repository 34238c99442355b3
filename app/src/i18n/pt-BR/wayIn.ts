export const wayIn = {
  invited: 'Este link é de um grupo em {{host}}.',
  inGroup: {
    title: 'Você já tem um grupo',
    message: 'Para entrar em outro, saia primeiro do seu. Faça isso em Perfil, em Grupo.',
  },
  otherServer: {
    title: 'Este link é de outro servidor',
    message: 'Para entrar no grupo em {{host}}, saia da conta aqui e abra o link de novo.',
  },
  asked: 'Seu pedido foi enviado. Você pode adicionar revisitas enquanto espera.',
  card: {
    title: 'Adicionar membro',
    hint: 'Peça que a pessoa aponte a câmera para cá, ou envie o link. Ela só entra depois que você aprovar.',
    qr: 'Código QR do link de entrada',
    share: 'Compartilhar',
    copy: 'Copiar link',
    copied: 'Copiado',
    message: 'Entre no nosso grupo no app Revisitas: {{link}}',
  },
  alone: {
    start: 'Começar sem conta',
    header: 'Só neste celular',
    title: 'Você não tem conta',
    risk: 'Se você perder este celular ou remover o app, perde suas revisitas. Entre com uma conta para ter uma cópia em um servidor e trabalhar com um grupo.',
    signIn: 'Entrar',
    erase: 'Apagar todas as minhas revisitas',
    eraseTitle: 'Apagar tudo',
    eraseQuestion: 'Apagar tudo?',
    eraseMessage:
      'Suas revisitas serão excluídas para sempre. Não há outra cópia, a menos que você as tenha exportado.',
    eraseAction: 'Apagar para sempre',
    safari:
      'O Safari pode apagar suas revisitas se você ficar uma semana sem abrir esta página. Entre com uma conta para protegê-las.',
  },
  joining: {
    title_single: 'Adicionar sua revisita a esta conta?',
    title_one: 'Adicionar suas {{count}} revisitas a esta conta?',
    title_other: 'Adicionar suas {{count}} revisitas a esta conta?',
    private: 'Tudo neste celular vai para a conta de {{email}}. Nenhum superin\u00adtendente vai ver.',
    pending:
      'Tudo neste celular vai para a conta de {{email}}. Essa conta pediu para entrar em um grupo, e os superin\u00adtendentes vão ver tudo após a aprovação.',
    seen_one:
      'Tudo neste celular vai para a conta de {{email}}. O superin\u00adtendente do seu grupo vai ver: {{names}}.',
    seen_other:
      'Tudo neste celular vai para a conta de {{email}}. Os superin\u00adtendentes do seu grupo vão ver: {{names}}.',
    yes: 'Sim, entrar',
    no: 'Não',
    invited:
      'Tudo neste celular vai para a conta de {{email}}. Quando você entrar no grupo, os superin\u00adtendentes vão ver.',
  },
  draft: 'O que você tinha escrito',
} as const;
