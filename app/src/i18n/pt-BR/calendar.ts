export const calendar = {
  previous: {week: 'Semana anterior', month: 'Mês anterior', year: 'Ano anterior'},
  next: {week: 'Próxima semana', month: 'Próximo mês', year: 'Próximo ano'},
} as const;
