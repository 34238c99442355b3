export const group = {
  title: 'Groupe',
  join: 'Rejoindre un groupe',
  create: 'Créer un groupe',
  none: {
    title: 'Vous n’êtes dans aucun groupe',
    message:
      'Vos nouvelles visites ne sont qu’à vous. Dans un groupe, vous pouvez les transférer et trouver des partenaires.',
  },
  removed: {
    title: 'On vous a fait sortir du groupe',
    message: 'Vous gardez vos nouvelles visites, et les responsables ne les voient plus.',
  },
  turnedDown: {
    title: 'Votre demande n’a pas été acceptée',
    message: 'Vous pouvez redemander, ou continuer sans groupe.',
  },
  pending: {
    title: 'En attente d’accord',
    message:
      'L’administrateur de «\u00a0{{name}}\u00a0» a reçu votre demande. En attendant son accord, personne d’autre ne voit vos nouvelles visites, et vous pouvez utiliser l’appli.',
    withdraw: 'Retirer la demande',
  },
  alone: {
    title: 'Personne à qui demander',
    message: 'Il faut pour cela un autre membre dans votre groupe.',
    open: 'Ouvrir Groupe',
  },
  form: {
    name: 'Nom du groupe',
    createNotice:
      'Vous devenez administrateur et responsable du groupe. Vous approuvez les arrivées et pouvez lire les nouvelles visites de tous les membres.',
    createSubmit: 'Créer le groupe',
    code: 'Code du groupe',
    codeHint: 'Huit lettres et chiffres, donnés par l’administrateur.',
    joinNotice:
      'Après l’accord de l’administrateur, les responsables du groupe pourront lire toutes vos nouvelles visites. Les autres membres voient votre nom, et à quel point vous convenez comme partenaire. L’administrateur voit votre adresse e-mail avec la demande, et les responsables voient le secteur de votre domicile.',
    joinSubmit: 'Envoyer la demande',
    askedTitle: 'Demande envoyée',
    askedMessage: 'Vous serez dans le groupe après l’accord de l’administrateur. Vérifiez dans Profil, sous Groupe.',
  },
  role: {admin: 'Administrateur et responsable', overseer: 'Responsable', publisher: 'Proclamateur'},
  sight: {
    overseer: 'En tant que responsable, vous pouvez lire les nouvelles visites de tous les membres.',
    publisher: 'Les responsables peuvent lire vos nouvelles visites. Les autres membres ne le peuvent pas.',
  },
  members: 'Membres ({{count}})',
  you: '{{name}} (vous)',
  namesake: {
    name: '{{name}} ({{number}})',
    hint: 'Les membres de même nom sont numérotés, le plus récent en dernier.',
    yours:
      'Un autre membre porte votre nom. Le groupe vous voit donc comme {{name}}. Vous pouvez changer de nom dans Profil.',
  },
  chooseMember: 'Choisissez quelqu’un',
  asks: '{{name}} demande à rejoindre le groupe',
  code: {
    title: 'Code du groupe',
    renew: 'Nouveau code',
    renewTitle: 'Créer un nouveau code\u00a0?',
    renewMessage: 'Le code actuel ne marchera plus. Rien ne change pour les membres ni pour ceux qui ont déjà demandé.',
  },
  act: {
    approve: {
      button: 'Approuver',
      title: 'Approuver {{name}}\u00a0?',
      message: 'Cette personne verra le nom des membres, et les responsables verront ses nouvelles visites.',
    },
    decline: {
      button: 'Refuser',
      title: 'Refuser {{name}}\u00a0?',
      message: 'Cette personne reste hors du groupe et peut redemander.',
    },
    remove: {
      button: 'Retirer du groupe',
      title: 'Retirer {{name}}\u00a0?',
      takes_one: '{{count}} nouvelle visite quitte le groupe avec cette personne.',
      takes_other: '{{count}} nouvelles visites quittent le groupe avec cette personne.',
      takesNone: 'Aucune nouvelle visite en cours ne quitte le groupe avec cette personne.',
      message:
        'Cette personne garde ses nouvelles visites, que les responsables ne verront plus. Ses prêts prennent fin, et ses transferts et invitations en cours sont annulés.',
    },
    promote: {
      button: 'Nommer responsable',
      title: 'Nommer {{name}} responsable\u00a0?',
      message: 'Cette personne pourra lire les nouvelles visites de tous les membres, avec tout leur historique.',
    },
    demote: {
      button: 'Retirer le rôle de responsable',
      title: 'Retirer ce rôle à {{name}}\u00a0?',
      message: 'Cette personne reste dans le groupe et ne voit plus les nouvelles visites des autres.',
    },
  },
  leave: {
    button: 'Quitter le groupe',
    title: 'Quitter le groupe\u00a0?',
    message:
      'Vous gardez vos nouvelles visites, et personne d’autre ne les voit. Vos prêts prennent fin, et vos transferts et invitations en cours sont annulés.',
    transferFirst_one: 'Vous avez {{count}} nouvelle visite. Quelqu’un d’ici doit-il la reprendre\u00a0?',
    transferFirst_other: 'Vous avez {{count}} nouvelles visites. Quelqu’un d’ici doit-il les reprendre\u00a0?',
    unfinished_one: '{{count}} transfert n’est pas terminé. Partir maintenant l’annule.',
    unfinished_other: '{{count}} transferts ne sont pas terminés. Partir maintenant les annule.',
    last: 'Vous êtes le seul membre, donc le groupe prend fin. Vous gardez vos nouvelles visites.',
    handOver: 'Passer la main et partir',
  },
  successor: {
    label: 'Qui reprend le groupe\u00a0?',
    hint: 'Cette personne devient administrateur et responsable, et peut lire les nouvelles visites de tous les membres.',
    required: 'Choisissez d’abord qui le reprend.',
  },
} as const;
