export const month = {
  choose: 'Escolha um mês',
  chooseLabel: '{{month}}. Escolher outro mês',
  figure: {studies: 'Estudos bíblicos', met: 'Pessoas que atenderam', added: 'Revisitas novas', notHome: 'Ausentes'},
  meaning: {
    studies: 'Cada pessoa com quem você estudou conta uma vez. Marque “Foi um estudo bíblico” ao anotar a visita.',
    met: 'Cada pessoa que atendeu conta uma vez.',
    added: 'As pessoas que você adicionou neste mês.',
    notHome: 'Cada vez que você não achou ninguém em casa.',
  },
  total: '{{month}}: {{total}}',
  times_one: '{{count}} vez',
  times_other: '{{count}} vezes',
  gone: 'Já transferidas ou excluídas',
  drop: {
    action: 'Parar de contar',
    title: 'Parar de contar estas?',
    message: 'O número diminui para sempre. Use se uma revisita foi adicionada duas vezes ou por engano.',
  },
  byMonth: 'Estudos bíblicos por mês',
  bar_one: '{{month}}: {{count}} estudo bíblico',
  bar_other: '{{month}}: {{count}} estudos bíblicos',
  stages: 'Progresso atual',
} as const;
