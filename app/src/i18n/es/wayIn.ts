export const wayIn = {
  invited: 'Este enlace es de un grupo en {{host}}.',
  inGroup: {
    title: 'Ya tiene un grupo',
    message: 'Para unirse a otro, deje primero el suyo. Puede hacerlo en Perfil, en Grupo.',
  },
  otherServer: {
    title: 'Este enlace es de otro servidor',
    message: 'Para unirse al grupo en {{host}}, cierre sesión aquí y abra el enlace de nuevo.',
  },
  asked: 'Su solicitud está enviada. Puede añadir revisitas mientras espera.',
  card: {
    title: 'Añadir un miembro',
    hint: 'Pídale que apunte aquí su cámara, o envíele el enlace. No entra hasta que usted lo apruebe.',
    qr: 'Código QR del enlace para unirse',
    share: 'Compartir',
    copy: 'Copiar enlace',
    copied: 'Copiado',
    message: 'Únase a nuestro grupo en Revisitas: {{link}}',
  },
  alone: {
    start: 'Empezar sin cuenta',
    header: 'Solo en este teléfono',
    title: 'No tiene cuenta',
    risk: 'Si pierde este teléfono o quita la app, pierde sus revisitas. Entre con una cuenta para tener una copia en un servidor y colaborar con un grupo.',
    signIn: 'Entrar',
    erase: 'Borrar todas mis revisitas',
    eraseTitle: 'Borrar todo',
    eraseQuestion: '¿Borrar todo?',
    eraseMessage: 'Sus revisitas se eliminarán para siempre. No hay otra copia, salvo que las haya exportado.',
    eraseAction: 'Borrar para siempre',
    safari:
      'Safari puede borrar sus revisitas si pasa una semana sin abrir esta página. Entre con una cuenta para protegerlas.',
  },
  joining: {
    title_one: '¿Añadir su revisita a esta cuenta?',
    title_other: '¿Añadir sus {{count}} revisitas a esta cuenta?',
    private: 'Todo lo de este teléfono pasa a la cuenta de {{email}}. Ningún superin\u00adtendente lo verá.',
    pending:
      'Todo lo de este teléfono pasa a la cuenta de {{email}}. Esa cuenta pidió unirse a un grupo, cuyos superin\u00adtendentes lo verán cuando se apruebe.',
    seen_one:
      'Todo lo de este teléfono pasa a la cuenta de {{email}}. Lo verá el superin\u00adtendente de su grupo: {{names}}.',
    seen_other:
      'Todo lo de este teléfono pasa a la cuenta de {{email}}. Lo verán los superin\u00adtendentes de su grupo: {{names}}.',
    yes: 'Sí, entrar',
    no: 'No',
    invited:
      'Todo lo de este teléfono pasa a la cuenta de {{email}}. Cuando se una al grupo, sus superin\u00adtendentes lo verán.',
  },
  draft: 'Lo que había escrito',
} as const;
