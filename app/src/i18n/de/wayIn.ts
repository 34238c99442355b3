export const wayIn = {
  invited: 'Dieser Link führt zu einer Gruppe auf {{host}}.',
  inGroup: {
    title: 'Du hast schon eine Gruppe',
    message: 'Um einer anderen beizutreten, verlasse zuerst deine. Das geht im Profil unter „Gruppe“.',
  },
  otherServer: {
    title: 'Dieser Beitrittslink gilt für einen anderen Server',
    message: 'Um der Gruppe auf {{host}} beizutreten, melde dich hier ab und öffne den Link noch einmal.',
  },
  asked: 'Deine Anfrage ist gesendet. Rückbesuche kannst du schon jetzt anlegen.',
  card: {
    title: 'Mitglied hinzufügen',
    hint: 'Lass die Person das mit der Kamera scannen oder sende ihr den Link. Dabei ist sie erst, wenn du sie aufnimmst.',
    qr: 'QR-Code des Beitrittslinks',
    share: 'Teilen',
    copy: 'Link kopieren',
    copied: 'Kopiert',
    message: 'Komm in unsere Gruppe in der App „Rückbesuche“: {{link}}',
  },
  alone: {
    start: 'Ohne Konto starten',
    header: 'Nur auf diesem Handy',
    title: 'Du hast kein Konto',
    risk: 'Geht das Handy verloren oder wird die App entfernt, sind auch deine Rückbesuche weg. Melde dich an, um eine Kopie auf einem Server zu haben und mit einer Gruppe zu arbeiten.',
    safari:
      'Safari löscht deine Rückbesuche vielleicht, wenn du diese Seite eine Woche nicht öffnest. Melde dich an, damit sie sicher sind.',
    signIn: 'Anmelden',
    erase: 'Alle Rückbesuche löschen',
    eraseTitle: 'Alles löschen',
    eraseQuestion: 'Alles löschen?',
    eraseMessage: 'Deine Rückbesuche werden endgültig gelöscht. Es gibt keine Kopie, außer du hast sie exportiert.',
    eraseAction: 'Endgültig löschen',
  },
  joining: {
    title_one: 'Deinen Rückbesuch in dieses Konto übernehmen?',
    title_other: 'Deine {{count}} Rückbesuche in dieses Konto übernehmen?',
    private: 'Alles auf diesem Handy kommt in das Konto von {{email}}. Kein Aufseher sieht es.',
    invited:
      'Alles auf diesem Handy kommt in das Konto von {{email}}. Wenn du der Gruppe beitrittst, sehen es deren Aufseher.',
    pending:
      'Alles auf diesem Handy kommt in das Konto von {{email}}. Dieses Konto hat bei einer Gruppe angefragt. Nach der Aufnahme sehen es deren Aufseher.',
    seen_one:
      'Alles auf diesem Handy kommt in das Konto von {{email}}. Der Aufseher deiner Gruppe sieht es: {{names}}.',
    seen_other:
      'Alles auf diesem Handy kommt in das Konto von {{email}}. Die Aufseher deiner Gruppe sehen es: {{names}}.',
    yes: 'Ja, anmelden',
    no: 'Nein',
  },
  draft: 'Was du geschrieben hattest',
} as const;
