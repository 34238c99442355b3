export const sync = {
  synced: 'À jour',
  syncing: 'Synchro…',
  receiving: 'Chargement\u00a0: {{done}} sur {{total}}',
  offline: 'Hors ligne',
  failed: 'Pas à jour',
  pending: 'en attente',
  pendingCount_one: '{{count}} en attente',
  pendingCount_other: '{{count}} en attente',
  notSavedCount_one: '{{count}} non enregistré',
  notSavedCount_other: '{{count}} non enregistrés',
  retrying: 'Échec de la synchro, nouvel essai',
  storageFull: {
    banner: 'Ce téléphone est plein. Libérez de la place.',
    state:
      'Ce téléphone est plein et ne peut pas se synchroniser. Libérez de la place. Rien de ce que vous avez enregistré n’est perdu.',
  },
  behind: {
    app: {
      header: 'Appli à mettre à jour',
      banner: 'Il faut mettre l’appli à jour pour la synchroniser.',
      state:
        'Cette appli est plus ancienne que le serveur. Mettez-la à jour. D’ici là, vos changements sont en sécurité sur ce téléphone.',
    },
    server: {
      header: 'Serveur trop ancien',
      banner: 'Il faut mettre le serveur à jour pour synchroniser l’appli.',
      state:
        'Le serveur est plus ancien que cette appli. Demandez à la personne qui le gère de le mettre à jour. D’ici là, vos changements sont en sécurité sur ce téléphone.',
    },
  },
  title: 'Synchro',
  now: 'Synchroniser',
  state: {
    synced: 'Tout ce qui est sur ce téléphone est enregistré sur le serveur.',
    syncing: 'Synchronisation avec le serveur.',
    offline:
      'Vous êtes hors ligne. Vos changements sont en sécurité sur ce téléphone, et partiront au retour du réseau.',
    failed:
      'Le serveur n’a pas répondu. Vos changements sont en sécurité sur ce téléphone, et l’appli continue d’essayer.',
    incomplete: 'Certains éléments ne sont pas sur le serveur. Voir ci-dessous.',
  },
  lastWorked: 'Dernière synchro',
  never: 'Jamais',
  waiting: 'Changements en attente',
  otherTab: {
    title: 'L’appli est déjà ouverte dans un autre onglet',
    message: 'Continuez là-bas, ou fermez cet autre onglet et l’appli s’ouvrira ici.',
  },
  change: {
    returnVisit: {
      create: 'Nouvelle visite ajoutée',
      update: 'Nouvelle visite modifiée',
      delete: 'Nouvelle visite supprimée',
    },
    visit: {create: 'Visite notée', update: 'Visite modifiée', delete: 'Visite supprimée'},
    interventionNote: {create: 'Note ajoutée', update: 'Note modifiée', delete: 'Note supprimée'},
    user: 'Informations modifiées',
    availabilitySlot: 'Moments libres modifiés',
    alert: 'Alerte lue',
  },
} as const;
