export const notSaved = {
  title: 'Not saved',
  hint: 'The server did not accept these. Your text stays here until you discard it.',
  label: '{{label}}: ',
  line: '{{label}}: {{value}}',
  copy: 'Copy this text',
  asNew: 'Save as a new return visit',
  asNewTitle: 'Add {{alias}} again?',
  asNewMessage: 'What you typed here becomes a new return visit. You can add the address afterwards.',
  noAddress: 'No address yet',
  dismiss: 'Discard',
  dismissTitle: 'Discard this change?',
  dismissMessage: 'What you typed in it is gone for good.',
} as const;
