export const calendar = {
  previous: {week: 'Previous week', month: 'Previous month', year: 'Previous year'},
  next: {week: 'Next week', month: 'Next month', year: 'Next year'},
} as const;
