export const outside = {
  mail: {
    subject: 'Votre code de connexion à «\u00a0Mes visites\u00a0»',
    text: 'Votre code de connexion est {{code}}.\n\nIl sert une seule fois, pendant {{minutes}} minutes.\nSi vous ne l’avez pas demandé, ignorez cet e-mail.\n',
  },
  permission: {
    NSFaceIDUsageDescription: 'Face ID ouvre l’appli à la place de votre PIN.',
    NSLocalNetworkUsageDescription:
      'Vos nouvelles visites se synchronisent avec le serveur de votre groupe, qui est sur ce réseau.',
    NSLocationWhenInUseUsageDescription:
      'Votre position n’est lue qu’à votre demande, pour placer un repère ou afficher d’abord les nouvelles visites les plus proches.',
    NSPhotoLibraryUsageDescription: 'Cette appli n’utilise jamais vos photos.',
  },
} as const;
