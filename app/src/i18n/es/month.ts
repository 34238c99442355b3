export const month = {
  choose: 'Elija un mes',
  chooseLabel: '{{month}}. Elegir otro mes',
  figure: {
    studies: 'Cursos bíblicos',
    met: 'Personas con quienes habló',
    added: 'Revisitas nuevas',
    notHome: 'No en casa',
  },
  meaning: {
    studies: 'Cada persona con quien estudió cuenta una vez. Marque “Fue un curso bíblico” al anotar la visita.',
    met: 'Cada persona con quien habló cuenta una vez.',
    added: 'Las personas que añadió en este mes.',
    notHome: 'Cada vez que no encontró a nadie en casa.',
  },
  total: '{{month}}: {{total}}',
  times_one: '{{count}} vez',
  times_other: '{{count}} veces',
  gone: 'Ya traspasadas o eliminadas',
  drop: {
    action: 'Dejar de contarlas',
    title: '¿Dejar de contarlas?',
    message: 'La cifra baja para siempre. Úselo si una revisita se añadió dos veces o por error.',
  },
  byMonth: 'Cursos bíblicos por mes',
  bar_one: '{{month}}: {{count}} curso bíblico',
  bar_other: '{{month}}: {{count}} cursos bíblicos',
  stages: 'Progreso actual',
} as const;
