export const install = {
  description: 'Sus revisitas, privadas y a mano sin conexión.',
  notNow: 'Ahora no',
  row: 'Instalar en este teléfono',
  homeScreen: {
    title: 'Primero, añádala a su pantalla de inicio',
    why: 'Safari puede borrar sus revisitas al cabo de una semana. La pantalla de inicio las conserva.',
    share: '1. Toque Compartir. Puede estar en el botón ⋯.',
    add: '2. Elija “Agregar a Inicio” o “Añadir a pantalla de inicio”.',
    open: '3. Abra Revisitas desde allí.',
    joinCode: '4. Anote este código del grupo, porque allí lo necesitará: {{code}}',
  },
  browser: {
    tooOld: 'Revisitas no funciona en este navegador. Actualícelo, o actualice el teléfono, e inténtelo de nuevo.',
    insecure: 'Revisitas necesita una dirección segura, que empiece por https://. Pregunte al encargado del servidor.',
    noScript: 'Revisitas necesita JavaScript. Actívelo en los ajustes del navegador y vuelva a cargar la página.',
  },
} as const;
