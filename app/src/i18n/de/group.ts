export const group = {
  title: 'Gruppe',
  join: 'Gruppe beitreten',
  create: 'Gruppe gründen',
  none: {
    title: 'Du bist in keiner Gruppe',
    message: 'Deine Rückbesuche siehst nur du. In einer Gruppe kannst du sie übergeben und Partner finden.',
  },
  removed: {
    title: 'Du wurdest aus der Gruppe entfernt',
    message: 'Du behältst deine Rückbesuche. Die Aufseher sehen sie nicht mehr.',
  },
  turnedDown: {
    title: 'Deine Anfrage wurde nicht angenommen',
    message: 'Du kannst noch einmal fragen oder allein weitermachen.',
  },
  pending: {
    title: 'Warten auf Aufnahme',
    message:
      'Der Admin von {{name}} hat deine Anfrage. Bis zur Aufnahme sieht niemand deine Rückbesuche, und du kannst die App allein nutzen.',
    withdraw: 'Anfrage zurückziehen',
  },
  alone: {
    title: 'Noch niemand da',
    message: 'Dafür braucht es ein weiteres Mitglied in deiner Gruppe.',
    open: 'Gruppe öffnen',
  },
  form: {
    name: 'Name der Gruppe',
    createNotice:
      'Du wirst Admin und Aufseher der Gruppe. Du entscheidest, wer dazukommt, und kannst die Rückbesuche aller Mitglieder lesen.',
    createSubmit: 'Gruppe gründen',
    code: 'Gruppencode',
    codeHint: 'Acht Buchstaben und Ziffern, vom Admin der Gruppe.',
    joinNotice:
      'Nach der Aufnahme können die Aufseher der Gruppe alle deine Rückbesuche lesen. Andere Mitglieder sehen deinen Namen und wie gut du als Partner passt. Der Admin sieht bei der Anfrage deine E-Mail-Adresse, die Aufseher sehen deine Wohngegend.',
    joinSubmit: 'Anfrage senden',
    askedTitle: 'Deine Anfrage ist gesendet',
    askedMessage: 'Du bist dabei, sobald der Admin dich aufnimmt. Den Stand siehst du im Profil unter „Gruppe“.',
  },
  role: {
    admin: 'Admin und Aufseher',
    overseer: 'Aufseher',
    publisher: 'Verkündiger',
  },
  sight: {
    overseer: 'Als Aufseher kannst du die Rückbesuche aller Mitglieder lesen.',
    publisher: 'Die Aufseher können deine Rückbesuche lesen, andere Mitglieder nicht.',
  },
  members: 'Mitglieder ({{count}})',
  you: '{{name}} (du)',
  namesake: {
    name: '{{name}} ({{number}})',
    hint: 'Mitglieder mit gleichem Namen sind nummeriert, das neueste zuletzt.',
    yours:
      'Ein anderes Mitglied heißt wie du. Die Gruppe sieht dich deshalb als {{name}}. Du kannst deinen Namen im Profil ändern.',
  },
  chooseMember: 'Jemanden wählen',
  asks: '{{name}} möchte beitreten',
  code: {
    title: 'Gruppencode',
    renew: 'Neuer Code',
    renewTitle: 'Neuen Code erstellen?',
    renewMessage: 'Der jetzige Code gilt dann nicht mehr. Für Mitglieder und offene Anfragen ändert sich nichts.',
  },
  act: {
    approve: {
      button: 'Aufnehmen',
      title: '{{name}} aufnehmen?',
      message: 'Die Person sieht dann die Namen der Mitglieder, und die Aufseher sehen ihre Rückbesuche.',
    },
    decline: {
      button: 'Ablehnen',
      title: '{{name}} ablehnen?',
      message: 'Die Person kommt nicht in die Gruppe und kann erneut fragen.',
    },
    remove: {
      button: 'Aus Gruppe entfernen',
      title: '{{name}} entfernen?',
      takes_one: '{{count}} Rückbesuch verlässt damit die Gruppe.',
      takes_other: '{{count}} Rückbesuche verlassen damit die Gruppe.',
      takesNone: 'Kein laufender Rückbesuch verlässt damit die Gruppe.',
      message:
        'Die Person behält ihre Rückbesuche, die Aufseher sehen sie nicht mehr. Ihre Vertretungen enden, und offene Übergaben und Einladungen entfallen.',
    },
    promote: {
      button: 'Zum Aufseher machen',
      title: '{{name}} zum Aufseher machen?',
      message: 'Dieses Mitglied kann dann die Rückbesuche aller lesen, mit dem ganzen Verlauf.',
    },
    demote: {
      button: 'Nicht mehr Aufseher',
      title: '{{name}} nicht mehr als Aufseher?',
      message: 'Dieses Mitglied bleibt in der Gruppe und sieht die Rückbesuche anderer nicht mehr.',
    },
  },
  leave: {
    button: 'Gruppe verlassen',
    title: 'Gruppe verlassen?',
    message:
      'Du behältst deine Rückbesuche, und niemand sonst sieht sie. Deine Vertretungen enden, offene Übergaben und Einladungen entfallen.',
    transferFirst_one: 'Du hast {{count}} Rückbesuch. Soll jemand von hier ihn weiterführen?',
    transferFirst_other: 'Du hast {{count}} Rückbesuche. Soll jemand von hier sie weiterführen?',
    unfinished_one: '{{count}} Übergabe ist noch offen. Wenn du jetzt gehst, wird sie abgebrochen.',
    unfinished_other: '{{count}} Übergaben sind noch offen. Wenn du jetzt gehst, werden sie abgebrochen.',
    last: 'Du bist das einzige Mitglied, also endet die Gruppe. Deine Rückbesuche behältst du.',
    handOver: 'Übergeben und gehen',
  },
  successor: {
    label: 'Wer übernimmt die Gruppe?',
    hint: 'Dieses Mitglied wird Admin und Aufseher und kann die Rückbesuche aller lesen.',
    required: 'Wähle zuerst, wer übernimmt.',
  },
} as const;
