export const inbox = {
  title: 'Inbox',
  empty: {
    title: 'Nothing in your Inbox',
    message: 'Transfers, partner requests and alerts about quiet return visits appear here.',
  },
  section: {yourMove: 'Waiting for you', underWay: 'Under way', news: 'Alerts and answers'},
  new: 'New',
  transfer: {sent: 'Transfer to {{name}}', received: 'Transfer from {{name}}', suggested: 'Suggested transfer'},
  lapse: {
    dormant: 'Dormant return visit',
    inactive: 'Inactive return visit',
    mine: 'Not met for {{count}} days. Log a visit when you meet them, and it is active again.',
    theirs: 'Not met for {{count}} days. {{name}} is looking after it.',
  },
  note: 'Note from {{name}}',
} as const;
