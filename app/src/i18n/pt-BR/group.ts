export const group = {
  title: 'Grupo',
  join: 'Entrar em um grupo',
  create: 'Criar um grupo',
  none: {
    title: 'Você não está em um grupo',
    message: 'Suas revisitas são só suas. Em um grupo, você pode transferi-las e achar companheiros.',
  },
  removed: {
    title: 'Removeram você do grupo',
    message: 'Você fica com suas revisitas, e os superin\u00adtendentes não as veem mais.',
  },
  turnedDown: {title: 'Seu pedido não foi aceito', message: 'Você pode pedir de novo, ou seguir por conta própria.'},
  pending: {
    title: 'Aguardando aprovação',
    message:
      'O administrador de {{name}} recebeu seu pedido. Até ele aprovar, ninguém mais vê suas revisitas, e você pode usar o app por conta própria.',
    withdraw: 'Retirar pedido',
  },
  alone: {
    title: 'Ainda não há a quem pedir',
    message: 'Para isso é preciso outro membro no seu grupo.',
    open: 'Abrir Grupo',
  },
  form: {
    name: 'Nome do grupo',
    createNotice:
      'Você será o administrador e superin\u00adtendente do grupo. Vai aprovar quem entra e poderá ler as revisitas de todos os membros.',
    createSubmit: 'Criar grupo',
    code: 'Código do grupo',
    codeHint: 'Oito letras e números, dados pelo administrador.',
    joinNotice:
      'Quando o administrador aprovar, os superin\u00adtendentes do grupo poderão ler todas as suas revisitas. Os outros membros veem seu nome e o quanto você combina como companheiro. O administrador vê seu e-mail no pedido, e os superin\u00adtendentes veem a área onde você mora.',
    joinSubmit: 'Pedir para entrar',
    askedTitle: 'Pedido enviado',
    askedMessage: 'Você entra no grupo quando o administrador aprovar. Acompanhe em Perfil, em Grupo.',
  },
  role: {admin: 'Administrador e superin\u00adtendente', overseer: 'Superin\u00adtendente', publisher: 'Publicador'},
  sight: {
    overseer: 'Como superin\u00adtendente, você pode ler as revisitas de todos os membros.',
    publisher: 'Os superin\u00adtendentes podem ler suas revisitas. Os outros membros, não.',
  },
  members: 'Membros ({{count}})',
  you: '{{name}} (você)',
  namesake: {
    name: '{{name}} ({{number}})',
    hint: 'Membros com o mesmo nome são numerados, com o mais recente por último.',
    yours: 'Outro membro tem o seu nome, então o grupo vê você como {{name}}. Você pode mudar seu nome em Perfil.',
  },
  chooseMember: 'Escolha alguém',
  asks: '{{name}} pede para entrar',
  code: {
    title: 'Código do grupo',
    renew: 'Novo código',
    renewTitle: 'Criar um novo código?',
    renewMessage: 'O código atual deixa de valer. Nada muda para os membros nem para quem já pediu.',
  },
  act: {
    approve: {
      button: 'Aprovar',
      title: 'Aprovar {{name}}?',
      message: 'Essa pessoa verá os nomes dos membros, e os superin\u00adtendentes verão as revisitas dela.',
    },
    decline: {
      button: 'Recusar',
      title: 'Recusar o pedido de {{name}}?',
      message: 'A pessoa fica fora do grupo e pode pedir de novo.',
    },
    remove: {
      button: 'Remover do grupo',
      title: 'Remover {{name}}?',
      takes_one: '{{count}} revisita sai do grupo com essa pessoa.',
      takes_other: '{{count}} revisitas saem do grupo com essa pessoa.',
      takesNone: 'Nenhuma revisita em andamento sai do grupo com essa pessoa.',
      message:
        'Essa pessoa fica com as próprias revisitas, que os superin\u00adtendentes deixam de ver. Os empréstimos dela terminam, e as transferências e os convites em aberto são cancelados.',
    },
    promote: {
      button: 'Tornar superin\u00adtendente',
      title: 'Tornar {{name}} superin\u00adtendente?',
      message: 'Essa pessoa poderá ler as revisitas de todos os membros, com todo o histórico.',
    },
    demote: {
      button: 'Retirar função de superin\u00adtendente',
      title: 'Retirar a função de {{name}}?',
      message: 'Essa pessoa continua no grupo e deixa de ver as revisitas dos outros.',
    },
  },
  leave: {
    button: 'Sair do grupo',
    title: 'Sair do grupo?',
    message:
      'Você fica com suas revisitas, e ninguém mais as vê. Seus empréstimos terminam, e as transferências e os convites em aberto são cancelados.',
    transferFirst_one: 'Você tem {{count}} revisita. Alguém daqui deve cuidar dela?',
    transferFirst_other: 'Você tem {{count}} revisitas. Alguém daqui deve cuidar delas?',
    unfinished_one: 'Há {{count}} transferência por concluir. Se você sair agora, ela será cancelada.',
    unfinished_other: 'Há {{count}} transferências por concluir. Se você sair agora, elas serão canceladas.',
    last: 'Você é o único membro, então o grupo acaba. Você fica com suas revisitas.',
    handOver: 'Passar o grupo e sair',
  },
  successor: {
    label: 'Quem assume o grupo?',
    hint: 'Essa pessoa será administrador e superin\u00adtendente, e poderá ler as revisitas de todos os membros.',
    required: 'Escolha primeiro quem assume.',
  },
} as const;
