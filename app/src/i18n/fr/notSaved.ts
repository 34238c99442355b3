export const notSaved = {
  title: 'Non enregistré',
  hint: 'Le serveur n’a pas accepté ceci. Votre texte reste ici jusqu’à ce que vous l’écartiez.',
  label: '{{label}}\u00a0: ',
  line: '{{label}}\u00a0: {{value}}',
  copy: 'Copier ce texte',
  asNew: 'En faire une autre nouvelle visite',
  asNewTitle: 'Ajouter {{alias}} de nouveau\u00a0?',
  asNewMessage: 'Ce que vous avez saisi devient une autre nouvelle visite. Vous pourrez ajouter l’adresse ensuite.',
  noAddress: 'Pas encore d’adresse',
  dismiss: 'Écarter',
  dismissTitle: 'Écarter ce changement\u00a0?',
  dismissMessage: 'Ce que vous avez saisi sera perdu pour de bon.',
} as const;
