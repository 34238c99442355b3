export const room = {
  backupsFailing: 'Die tägliche Sicherung des Servers schlägt fehl. Sag es dem Betreiber.',
  disk: {
    banner: 'Der Server ist voll. Deine Änderungen warten auf diesem Handy.',
    state:
      'Der Server ist voll. Bitte den Betreiber, Platz zu schaffen. Bis dahin warten deine Änderungen sicher auf diesem Handy.',
  },
  account: {
    banner: 'Dein Konto ist voll. Deine Änderungen warten auf diesem Handy.',
    state:
      'Dein Konto ist voll. Lösche einige alte Rückbesuche. Bis dahin warten deine Änderungen sicher auf diesem Handy.',
  },
} as const;
