export const notSaved = {
  title: 'Nicht gespeichert',
  hint: 'Der Server hat das nicht angenommen. Dein Text bleibt hier, bis du ihn verwirfst.',
  label: '{{label}}: ',
  line: '{{label}}: {{value}}',
  copy: 'Text kopieren',
  asNew: 'Als neuen Rückbesuch speichern',
  asNewTitle: '{{alias}} neu anlegen?',
  asNewMessage: 'Aus deinem Text wird ein neuer Rückbesuch. Die Adresse kannst du danach ergänzen.',
  noAddress: 'Noch keine Adresse',
  dismiss: 'Verwerfen',
  dismissTitle: 'Diese Änderung verwerfen?',
  dismissMessage: 'Dein Text darin ist dann endgültig weg.',
} as const;
