export const month = {
  choose: '选择月份',
  chooseLabel: '{{month}}。选择其他月份',
  figure: {
    studies: '圣经课程',
    met: '见到的人',
    added: '新的续访',
    notHome: '不在家',
  },
  meaning: {
    studies: '跟你学习的人，每人算一次。记录探访时请勾选“这次是圣经课程”。',
    met: '见到的人，每人算一次。',
    added: '这个月添加的人。',
    notHome: '每次没人在家都算一次。',
  },
  total: '{{month}}：{{total}}',
  times_other: '{{count}}次',
  gone: '已转交或删除',
  drop: {
    action: '不再计入',
    title: '不再计入这些？',
    message: '数字会永久减少。适用于重复或误加的续访。',
  },
  byMonth: '每月的圣经课程',
  bar_other: '{{month}}：{{count}}个圣经课程',
  stages: '目前进度',
} as const;
