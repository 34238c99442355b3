export const install = {
  description: 'Vos nouvelles visites, privées et disponibles hors connexion.',
  notNow: 'Plus tard',
  row: 'Installer sur ce téléphone',
  homeScreen: {
    title: 'Ajoutez-la d’abord à l’écran d’accueil',
    why: 'Safari peut effacer vos nouvelles visites après une semaine. L’écran d’accueil les conserve.',
    share: '1. Touchez Partager, peut-être sous le bouton ⋯.',
    add: '2. Choisissez «\u00a0Sur l’écran d’accueil\u00a0».',
    open: '3. Ouvrez «\u00a0Mes visites\u00a0» depuis cet écran.',
    joinCode: '4. Notez ce code du groupe, il vous sera demandé\u00a0: {{code}}',
  },
  browser: {
    tooOld:
      '«\u00a0Mes visites\u00a0» ne marche pas dans ce navigateur. Mettez à jour le navigateur ou le téléphone, puis réessayez.',
    insecure:
      '«\u00a0Mes visites\u00a0» a besoin d’une adresse sécurisée, qui commence par https://. Demandez à la personne qui gère le serveur.',
    noScript:
      '«\u00a0Mes visites\u00a0» a besoin de JavaScript. Activez-le dans les réglages du navigateur, puis rechargez la page.',
  },
} as const;
