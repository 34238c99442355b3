export const wayIn = {
  invited: 'Ce lien mène à un groupe sur {{host}}.',
  inGroup: {
    title: 'Vous avez déjà un groupe',
    message: 'Pour en rejoindre un autre, quittez d’abord le vôtre, dans Profil, sous Groupe.',
  },
  otherServer: {
    title: 'Ce lien concerne un autre serveur',
    message: 'Pour rejoindre le groupe sur {{host}}, déconnectez-vous ici et rouvrez le lien.',
  },
  asked: 'Votre demande est envoyée. Vous pouvez ajouter des nouvelles visites en attendant.',
  card: {
    title: 'Ajouter un membre',
    hint: 'Faites-lui viser ce code avec son appareil photo, ou envoyez-lui le lien. Personne n’entre sans votre accord.',
    qr: 'Code QR du lien d’accès',
    share: 'Partager',
    copy: 'Copier le lien',
    copied: 'Copié',
    message: 'Rejoignez notre groupe dans «\u00a0Mes visites\u00a0»\u00a0: {{link}}',
  },
  alone: {
    start: 'Commencer sans compte',
    header: 'Sur ce téléphone seul',
    title: 'Vous n’avez pas de compte',
    risk: 'Si vous perdez ce téléphone ou retirez l’appli, vous perdez vos nouvelles visites. Connectez-vous pour en garder une copie sur un serveur et collaborer avec un groupe.',
    signIn: 'Se connecter',
    erase: 'Effacer toutes mes nouvelles visites',
    eraseTitle: 'Tout effacer',
    eraseQuestion: 'Tout effacer\u00a0?',
    eraseMessage:
      'Vos nouvelles visites seront supprimées pour de bon. Il n’y a pas d’autre copie, sauf si vous les avez exportées.',
    eraseAction: 'Effacer pour de bon',
    safari:
      'Safari peut effacer vos nouvelles visites si vous n’ouvrez pas cette page pendant une semaine. Connectez-vous pour les protéger.',
  },
  joining: {
    title_single: 'Ajouter votre nouvelle visite à ce compte\u00a0?',
    title_one: 'Ajouter vos {{count}} nouvelles visites à ce compte\u00a0?',
    title_other: 'Ajouter vos {{count}} nouvelles visites à ce compte\u00a0?',
    private: 'Tout ce qui est sur ce téléphone va dans le compte {{email}}. Aucun responsable ne le verra.',
    pending:
      'Tout ce qui est sur ce téléphone va dans le compte {{email}}. Ce compte a demandé à rejoindre un groupe, dont les responsables le verront après accord.',
    seen_one:
      'Tout ce qui est sur ce téléphone va dans le compte {{email}}. Le responsable de votre groupe le verra\u00a0: {{names}}.',
    seen_other:
      'Tout ce qui est sur ce téléphone va dans le compte {{email}}. Les responsables de votre groupe le verront\u00a0: {{names}}.',
    yes: 'Oui, me connecter',
    no: 'Non',
    invited:
      'Tout ce qui est sur ce téléphone va dans le compte {{email}}. Quand vous rejoindrez le groupe, ses responsables le verront.',
  },
  draft: 'Ce que vous aviez saisi',
} as const;
