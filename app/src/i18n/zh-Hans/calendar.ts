export const calendar = {
  previous: {
    week: '上一周',
    month: '上个月',
    year: '上一年',
  },
  next: {
    week: '下一周',
    month: '下个月',
    year: '下一年',
  },
} as const;
