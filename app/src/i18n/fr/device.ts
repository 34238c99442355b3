export const device = {
  pin: {
    label: 'Repère sur la carte',
    none: 'Pas encore de repère',
    remove: 'Retirer le repère',
    locate: 'Utiliser ma position',
    denied: 'L’appli n’a pas accès à votre position. Autorisez-la dans les réglages, ou saisissez les coordonnées.',
    unavailable:
      'Votre position est introuvable. Vérifiez que la localisation est activée, ou saisissez les coordonnées.',
    rough: 'Votre position n’est connue qu’à {{metres}} mètres près. Vérifiez le repère.',
    type: 'Saisir les coordonnées',
    coordinates: 'Coordonnées',
    hint: 'La latitude, puis la longitude, comme 51.5074, -0.1278. Vous pouvez aussi coller le lien d’une appli de cartes.',
    set: 'Placer le repère',
    problem: {
      unreadable: 'Ce ne sont pas des coordonnées. Donnez deux nombres, comme 51.5074, -0.1278.',
      tooLong: 'C’est trop long pour des coordonnées ou un lien de carte.',
      linkWithoutPlace:
        'Ce lien n’a pas de coordonnées. Ouvrez-le dans l’appli de cartes et copiez-y les deux nombres.',
      routeWithoutEnd:
        'Ce lien donne un itinéraire, sans son arrivée. Partagez le lieu lui-même depuis l’appli de cartes.',
      oneNumber: 'Il n’y a qu’un nombre. Il faut une latitude et une longitude.',
      unclearSplit: 'On ne voit pas où finit la latitude. Mettez un point-virgule avant la longitude\u00a0: 51,5; 3,2.',
      unclearO:
        'O désigne l’est dans certaines langues et l’ouest dans d’autres. Écrivez E pour l’est ou W pour l’ouest.',
      signAndLetter:
        'Le signe moins indique le sud ou l’ouest, mais la lettre dit nord ou est. Gardez un seul des deux.',
      swapped: 'Une latitude va jusqu’à 90. Les deux nombres sont-ils inversés\u00a0?',
      outOfRange: 'Une latitude va de -90 à 90, et une longitude de -180 à 180.',
    },
  },
  map: {
    show: 'Voir la carte',
    hide: 'Masquer la carte',
    privacy: 'La carte vient de Mapbox, qui voit alors quelles rues vous regardez.',
    pick: 'Touchez la carte pour placer le repère.',
    failed: 'La carte n’est pas entièrement chargée. Il faut une connexion.',
  },
  notifications: {
    title: 'Notifications',
    on: 'Ce téléphone vous signale les nouveautés de l’onglet Messages quand l’appli se synchronise. Il n’affiche jamais le nom d’une personne visitée.',
    off: 'Ce téléphone peut vous rappeler les visites prévues et signaler les nouveautés de l’onglet Messages. Il n’affiche jamais le nom d’une personne visitée.',
    refused:
      'Les notifications sont désactivées dans les réglages du téléphone. Tout s’affiche quand même dans l’onglet Messages.',
    turnOn: 'Activer les notifications',
    openSettings: 'Ouvrir les réglages',
    open: 'Voyez l’onglet Messages de l’appli.',
    about: {
      transfer: 'Du nouveau sur un transfert',
      partner: 'Du nouveau sur une invitation',
      lapse: 'Des nouvelles visites demandent votre attention',
      news: 'Du nouveau dans votre groupe',
      note: 'Une note de votre responsable',
      join: 'Quelqu’un demande à rejoindre votre groupe',
    },
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Tout ce que vous aviez enregistré est toujours sur ce téléphone.',
    back: 'Retour à mes visites',
  },
} as const;
