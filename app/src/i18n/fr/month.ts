export const month = {
  choose: 'Choisir un mois',
  chooseLabel: '{{month}}. Choisir un autre mois',
  figure: {studies: 'Cours bibliques', met: 'Personnes rencontrées', added: 'Personnes ajoutées', notHome: 'Absents'},
  meaning: {
    studies:
      'Chaque personne avec qui vous avez étudié compte une fois. Cochez «\u00a0C’était un cours biblique\u00a0» en notant la visite.',
    met: 'Chaque personne rencontrée compte une fois.',
    added: 'Les personnes que vous avez ajoutées ce mois-là.',
    notHome: 'Chaque fois que vous n’avez trouvé personne.',
  },
  total: '{{month}}\u00a0: {{total}}',
  times_one: '{{count}} fois',
  times_other: '{{count}} fois',
  gone: 'Transférées ou supprimées depuis',
  drop: {
    action: 'Ne plus les compter',
    title: 'Ne plus les compter\u00a0?',
    message: 'Le chiffre baisse pour de bon. À utiliser pour une nouvelle visite ajoutée deux fois ou par erreur.',
  },
  byMonth: 'Cours bibliques par mois',
  bar_one: '{{month}}\u00a0: {{count}} cours biblique',
  bar_other: '{{month}}\u00a0: {{count}} cours bibliques',
  stages: 'Progrès actuels',
} as const;
