export const inbox = {
  title: 'Inbox',
  empty: {
    title: 'Nothing in your Inbox',
    message: 'Transfers, partner requests and alerts about quiet return visits appear here.',
  },
  section: {yourMove: 'Waiting for you', underWay: 'Under way', news: 'Alerts and answers'},
  new: 'New',
  transfer: {sent: 'Transfer to {{name}}', received: 'Transfer from {{name}}', suggested: 'Suggested transfer'},
  partner: {
    title: 'Partner request',
    when: 'When: {{when}}',
    message: {received: 'Message: {{message}}', sent: 'Your message: {{message}}'},
    received: {
      pending: '{{name}} asks you to come along on a return visit.',
      accepted: 'You agreed to go with {{name}}. Arrange with them where to meet.',
      declined: 'You declined to go with {{name}}.',
      cancelled: 'The request from {{name}} was cancelled.',
    },
    sent: {
      pending: 'You invited {{name}}, and are waiting for their answer.',
      accepted: '{{name}} will come with you. Arrange with them where to meet.',
      declined: '{{name}} cannot come. You can invite someone else.',
      cancelled: 'Your request to {{name}} was cancelled.',
    },
  },
  lapse: {
    dormant: 'Dormant return visit',
    inactive: 'Inactive return visit',
    mine: 'Not met for {{count}} days. Log a visit when you meet them, and it is active again.',
    theirs: 'Not met for {{count}} days. {{name}} is looking after it.',
  },
  note: 'Note from {{name}}',
} as const;
