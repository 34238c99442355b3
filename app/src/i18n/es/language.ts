export const language = {
  title: 'Idioma de la app',
  system: 'Automático',
  unchecked: 'Salvo el inglés, son traducciones automáticas que ningún hablante nativo ha revisado.',
  restart: 'Cierre la app y ábrala de nuevo para cambiar el sentido de la pantalla.',
  unavailable: 'Ese idioma aún no está en este teléfono. Inténtelo cuando tenga conexión.',
} as const;
