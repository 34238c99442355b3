export const month = {
  choose: 'Monat wählen',
  chooseLabel: '{{month}}. Anderen Monat wählen',
  figure: {
    studies: 'Bibel\u00adstudien',
    met: 'Personen angetroffen',
    added: 'Neue Rück\u00adbesuche',
    notHome: 'Nicht zu Hause',
  },
  meaning: {
    studies: 'Jede Person, mit der du studiert hast, zählt einmal. Hake beim Eintragen „Das war ein Bibelstudium“ an.',
    met: 'Jede angetroffene Person zählt einmal.',
    added: 'Die Personen, die du in diesem Monat angelegt hast.',
    notHome: 'Jedes Mal, wenn niemand zu Hause war.',
  },
  total: '{{month}}: {{total}}',
  times_one: '{{count}}-mal',
  times_other: '{{count}}-mal',
  gone: 'Inzwischen übergeben oder gelöscht',
  drop: {
    action: 'Nicht mehr zählen',
    title: 'Diese nicht mehr zählen?',
    message: 'Das senkt die Zahl endgültig. Gedacht ist es für doppelt oder versehentlich angelegte Rückbesuche.',
  },
  byMonth: 'Bibelstudien pro Monat',
  bar_one: '{{month}}: {{count}} Bibelstudium',
  bar_other: '{{month}}: {{count}} Bibelstudien',
  stages: 'Fortschritt heute',
} as const;
