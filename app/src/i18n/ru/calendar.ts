export const calendar = {
  previous: {
    week: 'Предыдущая неделя',
    month: 'Предыдущий месяц',
    year: 'Предыдущий год',
  },
  next: {
    week: 'Следующая неделя',
    month: 'Следующий месяц',
    year: 'Следующий год',
  },
} as const;
