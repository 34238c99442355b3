export const group = {
  title: 'Group',
  join: 'Join a group',
  create: 'Create a group',
  none: {
    title: 'You are not in a group',
    message: 'Your return visits are yours alone. In a group you can transfer them and find partners.',
  },
  removed: {
    title: 'You were removed from the group',
    message: 'You keep your own return visits, and its overseers no longer see them.',
  },
  turnedDown: {
    title: 'Your request was not accepted',
    message: 'You can ask again, or carry on by yourself.',
  },
  pending: {
    title: 'Waiting for approval',
    message:
      'The admin of {{name}} has your request. Until they approve, nobody else sees your return visits, and you can use the app on your own.',
    withdraw: 'Withdraw request',
  },
  alone: {
    title: 'Nobody to ask yet',
    message: 'This needs another member of your group.',
    open: 'Open Group',
  },
  form: {
    name: 'Group name',
    createNotice:
      'You become the group’s admin and overseer. You approve who joins, and you can read every member’s return visits.',
    createSubmit: 'Create group',
    code: 'Join code',
    codeHint: 'Eight letters and digits, from the group’s admin.',
    joinNotice:
      'Once the admin approves you, the group’s overseers can read all your return visits. Other members see your name and how well you match as a partner. The admin sees your email address with your request, and overseers see your home area.',
    joinSubmit: 'Ask to join',
    askedTitle: 'Your request is sent',
    askedMessage: 'You are in the group once its admin approves. You can check in Profile, under Group.',
  },
  role: {admin: 'Admin and overseer', overseer: 'Overseer', publisher: 'Publisher'},
  sight: {
    overseer: 'As an overseer, you can read every member’s return visits.',
    publisher: 'The overseers can read your return visits. Other members cannot.',
  },
  members: 'Members ({{count}})',
  you: '{{name}} (you)',
  namesake: {
    name: '{{name}} ({{number}})',
    hint: 'Members who share a name are numbered, the newest last.',
    yours: 'Another member has your name, so the group sees you as {{name}}. You can change your name in Profile.',
  },
  chooseMember: 'Choose someone',
  asks: '{{name}} asks to join',
  code: {
    title: 'Join code',
    renew: 'New code',
    renewTitle: 'Make a new code?',
    renewMessage: 'The present code stops working. Members, and those who have already asked, are not affected.',
  },
  act: {
    approve: {
      button: 'Approve',
      title: 'Approve {{name}}?',
      message: 'They will see the members’ names, and the overseers will see their return visits.',
    },
    decline: {
      button: 'Decline',
      title: 'Decline {{name}}?',
      message: 'They stay outside the group, and can ask again.',
    },
    remove: {
      button: 'Remove from group',
      title: 'Remove {{name}}?',
      takes_one: '{{count}} return visit leaves the group’s care with them.',
      takes_other: '{{count}} return visits leave the group’s care with them.',
      takesNone: 'No current return visit leaves the group’s care with them.',
      message:
        'They keep their return visits, which the overseers will no longer see. Their loans end, and their open transfers and invitations are cancelled.',
    },
    promote: {
      button: 'Make overseer',
      title: 'Make {{name}} an overseer?',
      message: 'They will be able to read every member’s return visits, with all their history.',
    },
    demote: {
      button: 'Stand down as overseer',
      title: 'Stand {{name}} down?',
      message: 'They stay in the group, and no longer see other members’ return visits.',
    },
  },
  leave: {
    button: 'Leave group',
    title: 'Leave the group?',
    message:
      'You keep your return visits, and nobody else sees them. Your loans end, and your open transfers and invitations are cancelled.',
    transferFirst_one: 'You have {{count}} return visit. Should someone here carry it on?',
    transferFirst_other: 'You have {{count}} return visits. Should someone here carry them on?',
    unfinished_one: '{{count}} transfer is not finished. Leaving now cancels it.',
    unfinished_other: '{{count}} transfers are not finished. Leaving now cancels them.',
    last: 'You are its only member, so the group ends. You keep your return visits.',
    handOver: 'Hand over and leave',
  },
  successor: {
    label: 'Who takes over the group?',
    hint: 'They become its admin and an overseer, and can read every member’s return visits.',
    required: 'Choose who takes over first.',
  },
} as const;
