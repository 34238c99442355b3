export const wayIn = {
  invited: 'This link is for a group at {{host}}.',
  inGroup: {
    title: 'You already have a group',
    message: 'To join another, first leave yours. You can do that in Profile, under Group.',
  },
  otherServer: {
    title: 'This join link is for another server',
    message: 'To join the group at {{host}}, sign out here and open the link again.',
  },
  asked: 'Your request to join is sent. You can add return visits while you wait.',
  card: {
    title: 'Add a member',
    hint: 'Let them point their camera at this, or send them the link. You approve them before they are in.',
    qr: 'QR code of the join link',
    share: 'Share',
    copy: 'Copy link',
    copied: 'Copied',
    message: 'Join our group in Return Visits: {{link}}',
  },
  alone: {
    start: 'Start without an account',
    header: 'Only on this phone',
    title: 'You have no account',
    risk: 'If this phone is lost or the app is removed, your return visits go with it. Sign in to keep a copy on a server, and to work with a group.',
    safari: 'Safari may erase your return visits if you do not open this page for a week. Sign in to keep them safe.',
    signIn: 'Sign in',
    erase: 'Erase all my return visits',
    eraseTitle: 'Erase everything',
    eraseQuestion: 'Erase everything?',
    eraseMessage: 'Your return visits will be deleted for good. There is no other copy, unless you have exported them.',
    eraseAction: 'Erase for good',
  },
  joining: {
    title_one: 'Add your return visit to this account?',
    title_other: 'Add your {{count}} return visits to this account?',
    private: 'Everything on this phone goes to the account of {{email}}. No overseer will see it.',
    invited:
      'Everything on this phone goes to the account of {{email}}. When you join the group, its overseers will see it.',
    pending:
      'Everything on this phone goes to the account of {{email}}. That account has asked to join a group, whose overseers will see it once you are approved.',
    seen_one:
      'Everything on this phone goes to the account of {{email}}. Your group’s overseer will see it: {{names}}.',
    seen_other:
      'Everything on this phone goes to the account of {{email}}. Your group’s overseers will see it: {{names}}.',
    yes: 'Yes, sign in',
    no: 'No',
  },
  draft: 'What you had typed',
} as const;
