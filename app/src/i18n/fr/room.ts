export const room = {
  backupsFailing: 'La sauvegarde quotidienne du serveur échoue. Prévenez la personne qui le gère.',
  disk: {
    banner: 'Le serveur est plein. Vos changements attendent sur ce téléphone.',
    state:
      'Le disque du serveur est plein. Demandez à la personne qui le gère de faire de la place. D’ici là, vos changements sont en sécurité sur ce téléphone.',
  },
  account: {
    banner: 'Votre compte est plein. Vos changements attendent sur ce téléphone.',
    state:
      'Votre compte est plein. Supprimez d’anciennes nouvelles visites. D’ici là, vos changements sont en sécurité sur ce téléphone.',
  },
} as const;
