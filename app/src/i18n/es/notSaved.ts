export const notSaved = {
  title: 'Sin guardar',
  hint: 'El servidor no aceptó esto. Su texto sigue aquí hasta que lo descarte.',
  label: '{{label}}: ',
  line: '{{label}}: {{value}}',
  copy: 'Copiar este texto',
  asNew: 'Guardar como revisita nueva',
  asNewTitle: '¿Añadir de nuevo a {{alias}}?',
  asNewMessage: 'Lo que escribió aquí será una revisita nueva. Puede añadir la dirección después.',
  noAddress: 'Aún sin dirección',
  dismiss: 'Descartar',
  dismissTitle: '¿Descartar este cambio?',
  dismissMessage: 'Lo que escribió se pierde para siempre.',
} as const;
