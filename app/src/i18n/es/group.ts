export const group = {
  title: 'Grupo',
  join: 'Unirme a un grupo',
  create: 'Crear un grupo',
  none: {
    title: 'No está en ningún grupo',
    message: 'Sus revisitas son solo suyas. En un grupo puede traspasarlas y buscar compañeros.',
  },
  removed: {
    title: 'Le quitaron del grupo',
    message: 'Conserva sus revisitas, y los superin\u00adtendentes ya no las ven.',
  },
  turnedDown: {title: 'No se aceptó su solicitud', message: 'Puede pedirlo de nuevo, o seguir por su cuenta.'},
  pending: {
    title: 'Esperando aprobación',
    message:
      'El administrador de {{name}} tiene su solicitud. Hasta que la apruebe, nadie más ve sus revisitas, y puede usar la app por su cuenta.',
    withdraw: 'Retirar solicitud',
  },
  alone: {
    title: 'Aún no hay a quién pedirlo',
    message: 'Para esto hace falta otro miembro en su grupo.',
    open: 'Abrir Grupo',
  },
  form: {
    name: 'Nombre del grupo',
    createNotice:
      'Será el administrador y superin\u00adtendente del grupo. Aprobará quién entra y podrá leer las revisitas de todos los miembros.',
    createSubmit: 'Crear grupo',
    code: 'Código del grupo',
    codeHint: 'Ocho letras y cifras, que le da el administrador.',
    joinNotice:
      'Cuando el administrador le apruebe, los superin\u00adtendentes del grupo podrán leer todas sus revisitas. Los demás miembros ven su nombre y cuánto encaja como compañero. El administrador ve su correo con la solicitud, y los superin\u00adtendentes ven la zona donde vive.',
    joinSubmit: 'Pedir unirme',
    askedTitle: 'Solicitud enviada',
    askedMessage: 'Estará en el grupo cuando el administrador lo apruebe. Puede verlo en Perfil, en Grupo.',
  },
  role: {admin: 'Administrador y superin\u00adtendente', overseer: 'Superin\u00adtendente', publisher: 'Publicador'},
  sight: {
    overseer: 'Como superin\u00adtendente, puede leer las revisitas de todos los miembros.',
    publisher: 'Los superin\u00adtendentes pueden leer sus revisitas. Los demás miembros, no.',
  },
  members: 'Miembros ({{count}})',
  you: '{{name}} (usted)',
  namesake: {
    name: '{{name}} ({{number}})',
    hint: 'Los miembros con el mismo nombre van numerados; el más nuevo, al final.',
    yours: 'Otro miembro se llama igual, así que el grupo le ve como {{name}}. Puede cambiar su nombre en Perfil.',
  },
  chooseMember: 'Elija a alguien',
  asks: '{{name}} pide unirse',
  code: {
    title: 'Código del grupo',
    renew: 'Código nuevo',
    renewTitle: '¿Crear un código nuevo?',
    renewMessage: 'El código actual dejará de servir. No afecta a los miembros ni a quienes ya pidieron unirse.',
  },
  act: {
    approve: {
      button: 'Aprobar',
      title: '¿Aprobar a {{name}}?',
      message:
        'Esta persona verá los nombres de los miembros, y los superin\u00adtendentes verán las revisitas que tenga.',
    },
    decline: {
      button: 'Rechazar',
      title: '¿Rechazar la solicitud de {{name}}?',
      message: 'Esta persona no entra en el grupo, y puede pedirlo de nuevo.',
    },
    remove: {
      button: 'Quitar del grupo',
      title: '¿Quitar a {{name}}?',
      takes_one: '{{count}} revisita sale del grupo con esta persona.',
      takes_other: '{{count}} revisitas salen del grupo con esta persona.',
      takesNone: 'Ninguna revisita en curso sale del grupo con esta persona.',
      message:
        'Esta persona conserva sus revisitas, y los superin\u00adtendentes dejan de verlas. Terminan sus préstamos y se cancelan sus traspasos e invitaciones abiertos.',
    },
    promote: {
      button: 'Hacer superin\u00adtendente',
      title: '¿Hacer superin\u00adtendente a {{name}}?',
      message: 'Esta persona podrá leer las revisitas de todos los miembros, con todo su historial.',
    },
    demote: {
      button: 'Quitar como superin\u00adtendente',
      title: '¿Quitar esta función a {{name}}?',
      message: 'Esta persona sigue en el grupo, y deja de ver las revisitas de los demás.',
    },
  },
  leave: {
    button: 'Dejar el grupo',
    title: '¿Dejar el grupo?',
    message:
      'Conserva sus revisitas, y nadie más las ve. Terminan sus préstamos y se cancelan sus traspasos e invitaciones abiertos.',
    transferFirst_one: 'Tiene {{count}} revisita. ¿Debería atenderla alguien de aquí?',
    transferFirst_other: 'Tiene {{count}} revisitas. ¿Debería atenderlas alguien de aquí?',
    unfinished_one: 'Hay {{count}} traspaso sin terminar. Si se va ahora, se cancela.',
    unfinished_other: 'Hay {{count}} traspasos sin terminar. Si se va ahora, se cancelan.',
    last: 'Usted es el único miembro, así que el grupo desaparece. Conserva sus revisitas.',
    handOver: 'Entregar y salir',
  },
  successor: {
    label: '¿Quién se encarga del grupo?',
    hint: 'Esa persona será administrador y superin\u00adtendente, y podrá leer las revisitas de todos los miembros.',
    required: 'Elija primero quién se encarga.',
  },
} as const;
