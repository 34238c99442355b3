export const calendar = {
  previous: {
    week: 'Прошлая неделя',
    month: 'Прошлый месяц',
    year: 'Прошлый год',
  },
  next: {
    week: 'Следующая неделя',
    month: 'Следующий месяц',
    year: 'Следующий год',
  },
} as const;
