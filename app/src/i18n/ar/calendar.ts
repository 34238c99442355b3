export const calendar = {
  previous: {
    week: 'الأسبوع السابق',
    month: 'الشهر السابق',
    year: 'السنة السابقة',
  },
  next: {
    week: 'الأسبوع التالي',
    month: 'الشهر التالي',
    year: 'السنة التالية',
  },
} as const;
