export const restore = {
  header: 'Restauré',
  banner: {
    news: 'Le serveur a été restauré. Touchez pour voir.',
    confirm: 'Le serveur a été restauré. Touchez pour confirmer les membres du groupe.',
  },
  state: 'En attente de la confirmation des membres du groupe.',
  title: 'Le serveur a été restauré',
  backup: 'Il est revenu à une sauvegarde. Ce téléphone lui envoie ce qui manque.',
  backupAt: 'Date de la sauvegarde',
  paused: 'Tant que {{name}} n’a pas confirmé les membres, chacun ne voit que ses propres nouvelles visites.',
  waiting:
    'Ce que vous avez écrit sur les nouvelles visites des autres est en sécurité sur ce téléphone, et partira ensuite.',
  otherAdmin: 'Avant la restauration, l’administrateur était {{name}}. Prévenez la personne qui gère le serveur.',
  wasAdmin: 'Avant la restauration, vous étiez l’administrateur. Prévenez la personne qui gère le serveur.',
  lostGroup:
    'Dans la sauvegarde, vous n’êtes pas dans votre groupe. Demandez un nouveau code du groupe à l’administrateur.',
  leftGroup: 'Vous n’étiez plus dans «\u00a0{{name}}\u00a0». Avec la sauvegarde, vous y êtes de nouveau.',
  redo: 'Les transferts et invitations faits depuis la sauvegarde sont à refaire.',
  sentAgain: 'Renvoyé depuis ce téléphone',
  done: 'OK',
  member: 'Un membre',
  nobody: 'Auteur inconnu',
  back: {
    title: 'Supprimées, mais revenues',
    message: 'Vous les aviez supprimées. La restauration les a ramenées.',
    visit: 'Visite\u00a0: {{day}}',
    delete_single: 'La supprimer de nouveau',
    delete_one: 'Supprimer les {{count}} de nouveau',
    delete_other: 'Supprimer les {{count}} de nouveau',
    keep_one: 'La garder',
    keep_other: 'Les garder',
  },
  confirm: {
    title: 'Confirmez les membres',
    message:
      'Le serveur a été restauré, et la liste des membres n’est peut-être plus à jour. Tant que vous ne la confirmez pas, chacun ne voit que ses propres nouvelles visites.',
    same: 'Ils correspondent à la dernière liste de ce téléphone.',
    unknown: 'Ce téléphone n’a pas de liste plus ancienne. Vérifiez chaque membre et son rôle ci-dessous.',
    differs: 'La dernière liste de ce téléphone était différente\u00a0:',
    wasOut: 'N’était pas dans le groupe',
    wasPublisher: 'N’était pas responsable',
    wasOverseer: 'Était responsable',
    wasIn: 'Était membre. Donnez-lui le nouveau code du groupe.',
    button: 'Confirmer les membres',
    askTitle: 'Confirmer ces membres\u00a0?',
    askMessage:
      'Les responsables et ceux qui ont reçu un prêt pourront de nouveau lire les nouvelles visites des autres.',
    askDespite:
      'Certains diffèrent encore de la dernière liste de ce téléphone. Les responsables et ceux qui ont reçu un prêt pourront de nouveau lire les nouvelles visites des autres.',
  },
} as const;
