export const transfer = {
  title: 'Übergabe',
  permanent_one: 'Dauerhafte Übergabe',
  permanent_other: 'Dauerhafte Übergabe von {{count}} Rückbesuchen',
  temporary_one: 'Vertretung bis {{day}}',
  temporary_other: 'Vertretung für {{count}} Rückbesuche bis {{day}}',
  reason: 'Grund: {{reason}}',
  yourMove: 'Wartet auf dich',
  waitingFor: 'Wartet auf {{name}}',
  dueBack: 'Endet bald',
  endsYourSight_one: 'Nach der Vorstellung siehst du diesen Rückbesuch und seinen Verlauf nicht mehr.',
  endsYourSight_other: 'Nach jeder Vorstellung siehst du den jeweiligen Rückbesuch und seinen Verlauf nicht mehr.',
  introductionPending: 'Die Vorstellung ist eingetragen. Die Übergabe wird beim nächsten Abgleich abgeschlossen.',
  introductionLogged: 'Vorstellung eingetragen.',
  sent: {request: 'Bitte an {{name}} gesendet.', answer: 'Antwort an {{name}} gesendet.'},
  left: '{{name}} ist nicht mehr in der Gruppe.',
  introduced: 'Vorgestellt',
  logIntroduction: 'Vorstellung eintragen',
  logIntroductionTo: 'Vorstellung bei {{alias}} eintragen',
  several: {
    own: 'Rückbesuche übergeben',
    suggest: 'Übergaben vorschlagen',
  },
  step: {
    suggested: {
      sender_one:
        '{{by}} schlägt vor, dass {{to}} diesen Rückbesuch übernimmt. Erst wenn du zustimmst, wird {{to}} gefragt.',
      sender_other:
        '{{by}} schlägt vor, dass {{to}} diese Rückbesuche übernimmt. Erst wenn du zustimmst, wird {{to}} gefragt.',
      onlooker: 'Eine Übergabe an {{to}} wurde vorgeschlagen. Nichts ändert sich, solange {{from}} nicht zustimmt.',
    },
    proposed: {
      sender_one:
        'Du hast {{to}} gebeten, diesen Rückbesuch zu übernehmen. Nach der Zusage stellst du {{to}} an der Tür vor.',
      sender_other:
        'Du hast {{to}} gebeten, diese Rückbesuche zu übernehmen. Nach der Zusage stellst du {{to}} an jeder Tür vor.',
      recipient_one:
        '{{from}} bittet dich, einen Rückbesuch zu übernehmen. Sagst du zu, wirst du an der Tür vorgestellt.',
      recipient_other:
        '{{from}} bittet dich, diese Rückbesuche zu übernehmen. Sagst du zu, wirst du an jeder Tür vorgestellt.',
      onlooker_one:
        '{{from}} hat {{to}} gebeten, diesen Rückbesuch zu übernehmen. Nach der Zusage folgt die Vorstellung.',
      onlooker_other:
        '{{from}} hat {{to}} gebeten, diese Rückbesuche zu übernehmen. Nach der Zusage folgen die Vorstellungen.',
    },
    accepted: {
      sender_one:
        '{{to}} hat zugesagt. Besucht die Person gemeinsam und trage dann die Vorstellung ein. Damit ist die Übergabe abgeschlossen.',
      sender_other: '{{to}} hat zugesagt. Besucht jede Person gemeinsam und trage dann die Vorstellung ein.',
      recipient_one:
        'Du hast zugesagt. Verabrede dich mit {{from}}. Der Rückbesuch erscheint auf deiner Liste, sobald die Vorstellung eingetragen ist.',
      recipient_other:
        'Du hast zugesagt. Verabrede dich mit {{from}}. Jeder Rückbesuch erscheint auf deiner Liste, sobald die Vorstellung eingetragen ist.',
      onlooker_one: '{{to}} hat zugesagt. Die Übergabe ist abgeschlossen, sobald {{from}} die Vorstellung einträgt.',
      onlooker_other: '{{to}} hat zugesagt. Jede Übergabe ist abgeschlossen, sobald {{from}} die Vorstellung einträgt.',
    },
    lent: {
      sender_one: '{{to}} vertritt dich. Nach dem letzten Tag kommt der Rückbesuch von selbst zu dir zurück.',
      sender_other: '{{to}} vertritt dich. Nach dem letzten Tag kommen die Rückbesuche von selbst zu dir zurück.',
      recipient_one: 'Du vertrittst {{from}}. Nach dem letzten Tag geht der Rückbesuch von selbst zurück.',
      recipient_other: 'Du vertrittst {{from}}. Nach dem letzten Tag gehen die Rückbesuche von selbst zurück.',
      onlooker_one: '{{to}} vertritt {{from}} bei diesem Rückbesuch.',
      onlooker_other: '{{to}} vertritt {{from}} bei diesen Rückbesuchen.',
    },
    given: {
      sender: 'Du hast an {{to}} übergeben.',
      recipient: '{{from}} hat an dich übergeben.',
      onlooker: '{{from}} hat an {{to}} übergeben.',
    },
    returned: {
      sender: 'Die Vertretung durch {{to}} ist beendet.',
      recipient: 'Die Vertretung für {{from}} ist beendet.',
      onlooker: 'Die Vertretung für {{from}} durch {{to}} ist beendet.',
    },
    declined: {
      recipient: 'Du hast abgelehnt.',
      onlooker: '{{to}} hat abgelehnt.',
    },
    cancelled: {
      recipient: 'Die Übergabe von {{from}} wurde abgebrochen.',
      onlooker: 'Die Übergabe an {{to}} wurde abgebrochen.',
    },
    expired: {
      onlooker: 'Der letzte Tag verstrich ohne Vorstellung. Die Vertretung hat nie begonnen.',
    },
    rejected: {
      sender: 'Du hast den Vorschlag abgelehnt.',
      onlooker: '{{from}} hat den Vorschlag abgelehnt.',
    },
    withdrawn: {
      onlooker: 'Der Vorschlag einer Übergabe an {{to}} gilt nicht mehr.',
    },
  },
  action: {
    approve_one: 'Zustimmen',
    approve_other: 'Allen zustimmen',
    accept_one: 'Annehmen',
    accept_other: 'Alle annehmen',
    decline_one: 'Ablehnen',
    decline_other: 'Alle ablehnen',
    cancel_one: 'Übergabe abbrechen',
    cancel_other: 'Alle abbrechen',
    withdraw_one: 'Vorschlag zurückziehen',
    withdraw_other: 'Alle zurückziehen',
    return_one: 'Vertretung beenden',
    return_other: 'Alle Vertretungen beenden',
  },
  confirm: {
    keep_one: 'So lassen',
    keep_other: 'So lassen',
    decline: {
      title_one: 'Diese Übergabe ablehnen?',
      title_other: 'Alle {{count}} ablehnen?',
      message_one: 'Der Rückbesuch bleibt bei {{from}}.',
      message_other: 'Die Rückbesuche bleiben bei {{from}}.',
    },
    cancel: {
      title_one: 'Diese Übergabe abbrechen?',
      title_other: 'Alle {{count}} abbrechen?',
      message_one: 'Der Rückbesuch bleibt bei dir, und {{to}} wird informiert.',
      message_other: 'Die Rückbesuche bleiben bei dir, und {{to}} wird informiert.',
    },
    return: {
      title_one: 'Diese Vertretung jetzt beenden?',
      title_other: 'Alle {{count}} Vertretungen jetzt beenden?',
      message_one: 'Der Rückbesuch geht zurück an {{from}} und steht nicht mehr auf der Liste von {{to}}.',
      message_other: 'Die Rückbesuche gehen zurück an {{from}} und stehen nicht mehr auf der Liste von {{to}}.',
    },
  },
  invitation: {
    title: 'Einladung zum Mitkommen',
    when: 'Wann: {{when}}',
    whenMoved: 'Wann: {{when}} (vorher: {{before}})',
    message: {
      received: 'Nachricht: {{message}}',
      sent: 'Deine Nachricht: {{message}}',
    },
    received: {
      pending: '{{name}} bittet dich, zu einem Rückbesuch mitzukommen.',
      accepted: 'Du gehst mit {{name}} mit. Macht einen Treffpunkt aus.',
      past: 'Du hast {{name}} zugesagt.',
      declined: 'Du hast {{name}} abgesagt.',
      withdrawn: '{{name}} hat die Einladung zurückgezogen.',
      moved: '{{name}} hat die Einladung verschoben.',
      expired: 'Der Tag der Einladung von {{name}} verstrich ohne Antwort.',
      ended: 'Die Einladung von {{name}} wurde abgesagt.',
    },
    sent: {
      pending: 'Du hast {{name}} eingeladen und wartest auf Antwort.',
      accepted: '{{name}} kommt mit. Macht einen Treffpunkt aus.',
      past: '{{name}} hat dir zugesagt.',
      declined: '{{name}} hat dir abgesagt.',
      withdrawn: 'Du hast deine Einladung an {{name}} zurückgezogen.',
      moved: 'Du hast deine Einladung an {{name}} verschoben.',
      expired: 'Der Tag verstrich ohne Antwort von {{name}}.',
      ended: 'Deine Einladung an {{name}} wurde abgesagt.',
    },
    backOut: 'Ich kann nicht',
    backOutTitle: '{{name}} sagen, dass du nicht kannst?',
    move: 'Zeit ändern',
    withdraw: 'Zurückziehen',
    withdrawTitle: 'Einladung zurückziehen?',
    withdrawMessage: '{{name}} erfährt, dass es ausfällt.',
  },
  plan: {
    introductions: 'Vorstellungen',
    introduce: 'Vorstellungen mit {{name}}',
    handedOver_one: '{{count}} Rückbesuch an {{name}} übergeben.',
    handedOver_other: '{{count}} Rückbesuche an {{name}} übergeben.',
    beIntroduced_one: '{{name}} stellt dich {{count}} Person vor.',
    beIntroduced_other: '{{name}} stellt dich {{count}} Personen vor.',
    together: 'Mit Partner',
    goWith: 'Mit {{name}} mitgehen',
    comesAlong: '{{name}} kommt mit zu {{alias}}',
  },
  form: {
    suggestTitle: 'Übergabe vorschlagen',
    send_one: 'Senden',
    send_other: 'Senden ({{count}})',
    intro: {
      single:
        'Bitte jemanden, diesen Rückbesuch zu übernehmen. Nach der Zusage stellst du ihn bei {{alias}} vor. Erst dann wechselt der Rückbesuch.',
      several:
        'Bitte jemanden, diese Rückbesuche zu übernehmen. Jeder Rückbesuch wechselt erst nach der Vorstellung an der Tür.',
    },
    suggestIntro: {
      single: '{{owner}} entscheidet über die Übergabe von {{alias}}. Vorher wird niemand sonst gefragt.',
      several: '{{owner}} entscheidet über diese Übergaben. Vorher wird niemand sonst gefragt.',
    },
    addMore: 'Weitere Rückbesuche',
    which: 'Welche Rückbesuche?',
    all: 'Alle ({{count}})',
    first: 'Die ersten {{count}}',
    noneFound: 'Nichts gefunden.',
    chooseSome: 'Hake mindestens einen an.',
    tooMany: 'Sende bis zu {{limit}} auf einmal.',
    kind: 'Für wie lange?',
    temporary: 'Auf Zeit',
    permanent: 'Dauerhaft',
    outcome: {
      temporary_one:
        'Das ist eine Vertretung. Du siehst den Rückbesuch weiter, und nach dem letzten Tag kommt er zu dir zurück.',
      temporary_other:
        'Das ist eine Vertretung. Du siehst die Rückbesuche weiter, und nach dem letzten Tag kommen sie zu dir zurück.',
      permanent_one: 'Nach einer dauerhaften Übergabe siehst du diesen Rückbesuch und seinen Verlauf nicht mehr.',
      permanent_other: 'Nach einer dauerhaften Übergabe siehst du diese Rückbesuche und ihren Verlauf nicht mehr.',
      permanentOverseer_one:
        'Nach einer dauerhaften Übergabe kannst du ihn als Aufseher noch lesen, aber nicht mehr ändern.',
      permanentOverseer_other:
        'Nach einer dauerhaften Übergabe kannst du sie als Aufseher noch lesen, aber nicht mehr ändern.',
    },
    endsAt: 'Letzter Tag',
    endsAtRange: 'Wähle einen letzten Tag ab morgen, in höchstens {{days}} Tagen.',
    to: 'An wen?',
    chooseRecipient: 'Wähle, wer übernehmen soll.',
    reason: 'Grund',
    reasonHint:
      'Wen du fragst, der liest das auch bei einer Absage. Lass Angaben zum Wohnungs\u00adinhaber also weg. Auch wer den Rückbesuch sieht, kann es lesen.',
    suggestReasonHint:
      'Das ist für {{owner}}. Wer den Rückbesuch sieht, kann es auch lesen, die vorgeschlagene Person aber nie.',
  },
  partner: {
    title: 'Partner finden',
    intro: 'Wer dich zu {{alias}} begleiten könnte, die Passendsten zuerst.',
    match: 'Passt zu {{percent}}',
    distance: 'Wohnt in der Nähe',
    overlap: 'Zu den besten Zeiten frei',
    language: 'Spricht die Sprache',
    percent: '{{percent}}\u00a0%',
    yes: 'Ja',
    no: 'Nein',
    unknown: 'Unbekannt',
    availabilityUnknown: 'freie Zeiten unbekannt',
    noPin: 'Dieser Rückbesuch hat keine Markierung. Die Nähe zählt daher für alle 50\u00a0%.',
    noHomePin: 'Ohne Wohnort auf der Karte zählt die Nähe 50\u00a0%.',
    noTimes: 'Dieser Rückbesuch hat keine besten Zeiten. Die Zeit zählt daher für alle 50\u00a0%.',
    failed: 'Die Suche hat nicht geklappt',
    invite: 'Einladen',
    inviteTitle: 'Partner einladen',
    inviteIntro:
      '{{name}} bekommt deinen Namen, die Zeit und deine Nachricht, aber nichts über den Wohnungs\u00adinhaber. Die Antwort kommt in deinen Eingang.',
    when: 'Wann',
    chooseDay: 'Wähle den neuen Tag.',
    moveIntro: '{{name}} wird für die neue Zeit noch einmal gefragt.',
    message: 'Nachricht',
    messageHint: 'Das liest {{name}} und jeder, der den Rückbesuch sieht. Lass Angaben zum Wohnungs\u00adinhaber weg.',
  },
} as const;
