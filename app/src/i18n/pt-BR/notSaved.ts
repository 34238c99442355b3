export const notSaved = {
  title: 'Não salvo',
  hint: 'O servidor não aceitou estes itens. Seu texto fica aqui até você descartar.',
  label: '{{label}}: ',
  line: '{{label}}: {{value}}',
  copy: 'Copiar este texto',
  asNew: 'Salvar como nova revisita',
  asNewTitle: 'Adicionar {{alias}} de novo?',
  asNewMessage: 'O que você escreveu aqui vira uma nova revisita. Você pode pôr o endereço depois.',
  noAddress: 'Ainda sem endereço',
  dismiss: 'Descartar',
  dismissTitle: 'Descartar esta alteração?',
  dismissMessage: 'O que você escreveu se perde para sempre.',
} as const;
