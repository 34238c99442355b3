export const calendar = {
  previous: {week: 'Semaine précédente', month: 'Mois précédent', year: 'Année précédente'},
  next: {week: 'Semaine suivante', month: 'Mois suivant', year: 'Année suivante'},
} as const;
