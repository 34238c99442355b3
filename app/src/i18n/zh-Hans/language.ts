export const language = {
  title: '应用语言',
  system: '自动',
  unchecked: '除英语外都是机器翻译，未经母语人士校对。',
  restart: '请关闭应用再打开，以切换排版方向。',
  unavailable: '这部手机还没有这种语言，请联网后再试。',
} as const;
