export const install = {
  description: 'Deine Rückbesuche, privat und auch offline dabei.',
  notNow: 'Nicht jetzt',
  row: 'Auf diesem Handy installieren',
  homeScreen: {
    title: 'Zuerst auf den Home-Bildschirm legen',
    why: 'Safari löscht deine Rückbesuche vielleicht nach einer Woche. Auf dem Home-Bildschirm bleiben sie.',
    share: '1. Tippe auf „Teilen“. Das kann unter der Taste ⋯ stehen.',
    add: '2. Wähle „Zum Home-Bildschirm“.',
    open: '3. Öffne „Rückbesuche“ von dort.',
    joinCode: '4. Notiere diesen Gruppencode, du brauchst ihn dort: {{code}}',
  },
  browser: {
    tooOld:
      '„Rückbesuche“ läuft in diesem Browser nicht. Aktualisiere ihn oder dein Handy und versuche es noch einmal.',
    insecure: '„Rückbesuche“ braucht eine sichere Adresse, die mit https:// beginnt. Frag den Betreiber des Servers.',
    noScript: '„Rückbesuche“ braucht JavaScript. Schalte es im Browser ein und lade die Seite neu.',
  },
} as const;
