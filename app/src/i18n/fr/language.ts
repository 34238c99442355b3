export const language = {
  title: 'Langue de l’appli',
  system: 'Automatique',
  unchecked: 'Sauf l’anglais, ce sont des traductions automatiques qu’aucun locuteur natif n’a vérifiées.',
  restart: 'Fermez l’appli et rouvrez-la pour changer le sens de l’affichage.',
  unavailable: 'Cette langue n’est pas encore sur ce téléphone. Réessayez avec une connexion.',
} as const;
