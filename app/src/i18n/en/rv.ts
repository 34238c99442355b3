export const rv = {
  pickDay: {
    choose: 'Choose a day',
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
    inAWeek: 'In a week',
    inTwoWeeks: 'In two weeks',
  },
  week: {
    block: {morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening'},
    on: {morning: 'Mornings: {{days}}', afternoon: 'Afternoons: {{days}}', evening: 'Evenings: {{days}}'},
    everyDay: 'every day',
    also: 'Also: {{times}}',
  },
} as const;
