export const sync = {
  synced: 'Aktuell',
  syncing: 'Abgleich…',
  receiving: 'Lädt {{done}} von {{total}}',
  offline: 'Offline',
  failed: 'Fehler',
  pending: 'wartet',
  pendingCount_one: '{{count}} wartet',
  pendingCount_other: '{{count}} warten',
  notSavedCount_one: '{{count}} nicht gespeichert',
  notSavedCount_other: '{{count}} nicht gespeichert',
  retrying: 'Abgleich gestört, neuer Versuch',
  storageFull: {
    banner: 'Der Speicher ist voll. Schaffe Platz.',
    state:
      'Der Speicher des Handys ist voll, deshalb geht kein Abgleich. Schaffe Platz. Nichts Gespeichertes ist verloren.',
  },
  behind: {
    app: {
      header: 'App aktualisieren',
      banner: 'Die App braucht vor dem Abgleich ein Update.',
      state:
        'Die App ist älter als der Server. Aktualisiere die App. Bis dahin warten deine Änderungen sicher auf diesem Handy.',
    },
    server: {
      header: 'Server veraltet',
      banner: 'Der Server braucht vor dem Abgleich ein Update.',
      state:
        'Der Server ist älter als die App. Bitte den Betreiber, ihn zu aktualisieren. Bis dahin warten deine Änderungen sicher auf diesem Handy.',
    },
  },
  title: 'Abgleich',
  now: 'Jetzt abgleichen',
  state: {
    synced: 'Alles auf diesem Handy ist auf dem Server gespeichert.',
    syncing: 'Der Abgleich mit dem Server läuft.',
    offline:
      'Du bist offline. Deine Änderungen sind auf diesem Handy sicher und werden gesendet, sobald du Verbindung hast.',
    failed:
      'Der Server antwortet nicht. Deine Änderungen sind auf diesem Handy sicher, und die App versucht es weiter.',
    incomplete: 'Einiges ist nicht auf dem Server. Siehe unten.',
  },
  lastWorked: 'Letzter Abgleich',
  never: 'Nie',
  waiting: 'Wartende Änderungen',
  change: {
    returnVisit: {
      create: 'Neuer Rückbesuch',
      update: 'Rückbesuch geändert',
      delete: 'Rückbesuch gelöscht',
    },
    visit: {
      create: 'Besuch eingetragen',
      update: 'Besuch geändert',
      delete: 'Besuch gelöscht',
    },
    interventionNote: {
      create: 'Neue Notiz',
      update: 'Notiz geändert',
      delete: 'Notiz gelöscht',
    },
    user: 'Deine Angaben geändert',
    availabilitySlot: 'Freie Zeiten geändert',
    alert: 'Hinweis gelesen',
  },
  otherTab: {
    title: 'Die App ist schon in einem anderen Tab offen',
    message: 'Mach dort weiter oder schließe den Tab. Dann öffnet sie sich hier.',
  },
} as const;
