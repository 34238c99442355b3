export const month = {
  choose: 'Choose a month',
  chooseLabel: '{{month}}. Choose another month',
  figure: {studies: 'Bible studies', met: 'People met', added: 'New return visits', notHome: 'Not home'},
  meaning: {
    studies: 'Each person you studied with counts once. Tick “This was a Bible study” when you log the visit.',
    met: 'Each person you met counts once.',
    added: 'The people you added in this month.',
    notHome: 'Each time you found nobody at home.',
  },
  total: '{{month}}: {{total}}',
  times_one: '{{count}} time',
  times_other: '{{count}} times',
  gone: 'Since transferred or deleted',
  drop: {
    action: 'Stop counting these',
    title: 'Stop counting these?',
    message: 'This lowers the figure for good. Use it for a return visit that was added twice or by mistake.',
  },
  byMonth: 'Bible studies by month',
  bar_one: '{{month}}: {{count}} Bible study',
  bar_other: '{{month}}: {{count}} Bible studies',
  stages: 'Progress now',
} as const;
