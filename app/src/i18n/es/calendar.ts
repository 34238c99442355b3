export const calendar = {
  previous: {week: 'Semana anterior', month: 'Mes anterior', year: 'Año anterior'},
  next: {week: 'Semana siguiente', month: 'Mes siguiente', year: 'Año siguiente'},
} as const;
