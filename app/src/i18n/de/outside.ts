export const outside = {
  mail: {
    subject: 'Dein Anmeldecode für „Rückbesuche“',
    text: 'Dein Anmeldecode ist {{code}}.\n\nEr gilt einmal, für {{minutes}} Minuten.\nWenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n',
  },
  permission: {
    NSFaceIDUsageDescription: 'Face ID öffnet die App anstelle deiner PIN.',
    NSLocalNetworkUsageDescription:
      'Deine Rückbesuche werden mit dem Server deiner Gruppe in diesem Netzwerk abgeglichen.',
    NSLocationWhenInUseUsageDescription:
      'Dein Standort wird nur auf deinen Wunsch gelesen, um einen Ort zu markieren oder nahe Rückbesuche zuerst zu zeigen.',
    NSPhotoLibraryUsageDescription: 'Diese App nutzt deine Fotos nie.',
  },
} as const;
