export const transfer = {
  title: 'Transfer',
  permanent: 'Permanent transfer',
  temporary: 'Temporary transfer until {{day}}',
  reason: 'Reason: {{reason}}',
  yourMove: 'Your move',
  waitingFor: 'Waiting for {{name}}',
  dueBack: 'Ending soon',
  endsYourSight: 'After the introduction you will no longer see this return visit or its history.',
  introductionPending: 'The introduction is logged. The transfer completes when this phone next syncs.',
  logIntroduction: 'Log introduction',
  /** What has happened and what comes next, for the sender, the recipient and an overseer. */
  step: {
    suggested: {
      sender: '{{by}} suggests that {{to}} takes this on. Nothing changes unless you approve; then {{to}} is asked.',
      other: 'A transfer to {{to}} has been suggested. Nothing changes unless {{from}} approves.',
    },
    proposed: {
      sender: 'You asked {{to}} to take this on. If they accept, you introduce them to the householder.',
      recipient: '{{from}} asks you to take on a return visit. If you accept, they introduce you to the householder.',
      other: '{{from}} asked {{to}} to take this on. If they accept, an introduction comes next.',
    },
    accepted: {
      sender: '{{to}} accepted. Call on the householder together, then log the introduction to complete the transfer.',
      recipient:
        'You accepted. Arrange to call together with {{from}}. Once they log the introduction, the return visit appears in your list.',
      other: '{{to}} accepted. The transfer completes when {{from}} logs their introduction.',
    },
    lent: {
      sender: '{{to}} is looking after this. It comes back to you by itself after the last day.',
      recipient: 'You are looking after this for {{from}}. It goes back by itself after the last day.',
      other: '{{to}} is looking after this for {{from}}.',
    },
    given: {
      recipient: '{{from}} handed this over. It is yours now.',
      other: '{{from}} handed this over to {{to}}.',
    },
    returned: {
      sender: 'The loan to {{to}} has ended, and the return visit is back with you.',
      recipient: 'The loan has ended, and the return visit is back with {{from}}.',
      other: 'The loan to {{to}} has ended, and the return visit is back with {{from}}.',
    },
    declined: {
      sender: '{{to}} declined. The return visit stays with you, and you can ask someone else.',
      recipient: 'You declined. The return visit stays with {{from}}.',
      other: '{{to}} declined. The return visit stays with {{from}}.',
    },
    cancelled: {
      sender: 'The transfer to {{to}} was cancelled. The return visit stays with you.',
      recipient: 'The transfer from {{from}} was cancelled. There is nothing more to do.',
      other: 'The transfer to {{to}} was cancelled. The return visit stays with {{from}}.',
    },
    expired: {
      sender: 'The last day passed before {{to}} was introduced. The return visit stays with you.',
      other: 'The last day passed before the introduction. The return visit stays with {{from}}.',
    },
    rejected: {
      sender: 'You declined the suggestion. The return visit stays with you.',
      other: '{{from}} declined the suggestion and keeps the return visit.',
    },
    withdrawn: {other: 'The suggestion of a transfer to {{to}} no longer stands.'},
  },
  action: {
    approve: 'Approve',
    accept: 'Accept',
    decline: 'Decline',
    cancel: 'Cancel transfer',
    withdraw: 'Withdraw suggestion',
    return: 'End loan now',
  },
  confirm: {
    keep: 'Keep it',
    cancel: {title: 'Cancel this transfer?', message: 'The return visit stays with you, and {{to}} is told.'},
    return: {
      title: 'End this loan now?',
      message: 'The return visit goes back to {{from}}, and leaves the list of {{to}}.',
    },
  },
  form: {
    suggestTitle: 'Suggest transfer',
    send: 'Send',
    intro:
      'Ask someone to take this on. If they accept, you introduce them to {{alias}}, and only then does the record move.',
    suggestIntro: '{{owner}} decides whether to pass on {{alias}}. Nobody else is asked until they approve.',
    kind: 'For how long?',
    temporary: 'Temporary',
    permanent: 'Permanent',
    outcome: {
      temporary: 'This is a loan. You still see the return visit, and it comes back to you after the last day.',
      permanent: 'After a permanent transfer you no longer see this return visit or its history.',
      permanentOverseer: 'After a permanent transfer you can still read it as an overseer, but no longer change it.',
    },
    endsAt: 'Last day',
    endsAtRange: 'Choose a last day from tomorrow up to {{days}} days away.',
    to: 'To whom?',
    chooseRecipient: 'Choose who is to take it on.',
    reason: 'Reason',
    reasonHint:
      'The person you ask reads this even if they decline, so leave out the householder’s details. Anyone who sees the return visit can read it too.',
    suggestReasonHint:
      'This is for {{owner}}. Others who see the return visit can read it, but never the person you suggest.',
  },
  partner: {
    title: 'Find partner',
    intro: 'Who could go with you to {{alias}}, best match first.',
    match: '{{percent}} match',
    distance: 'Lives nearby',
    overlap: 'Free at the best times',
    language: 'Speaks the language',
    percent: '{{percent}}%',
    yes: 'Yes',
    no: 'No',
    unknown: 'Unknown',
    availabilityUnknown: 'availability unknown',
    noPin: 'This return visit has no pin, so nearness counts as 50% for everyone.',
    noHomePin: 'Nearness counts as 50% for anyone with no home pin.',
    noTimes: 'This return visit has no best times, so being free counts as 50% for everyone.',
    failed: 'Partners could not be found',
    invite: 'Invite',
    inviteAgain: 'Invite again',
    inviteTitle: 'Invite a partner',
    invited: {pending: 'Invited, no answer yet', accepted: 'Coming {{when}}'},
    inviteIntro:
      '{{name}} is sent your name, the time and your message, and nothing about the householder. Their answer comes to your Inbox.',
    when: 'When',
    past: 'That day has passed. Choose today or a later day.',
    message: 'Message',
    messageHint:
      '{{name}} reads this, and so can anyone who sees the return visit. Leave out the householder’s details.',
  },
} as const;
