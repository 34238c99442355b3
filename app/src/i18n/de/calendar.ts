export const calendar = {
  previous: {
    week: 'Vorige Woche',
    month: 'Voriger Monat',
    year: 'Voriges Jahr',
  },
  next: {
    week: 'Nächste Woche',
    month: 'Nächster Monat',
    year: 'Nächstes Jahr',
  },
} as const;
