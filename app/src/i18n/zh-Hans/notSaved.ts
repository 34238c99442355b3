export const notSaved = {
  title: '未保存',
  hint: '服务器没有接受这些内容。文字会留在这里，直到你舍弃。',
  label: '{{label}}：',
  line: '{{label}}：{{value}}',
  copy: '复制文字',
  asNew: '存为新的续访',
  asNewTitle: '重新添加{{alias}}？',
  asNewMessage: '这些内容会成为新的续访，地址可以之后补上。',
  noAddress: '还没有地址',
  dismiss: '舍弃',
  dismissTitle: '舍弃这项修改？',
  dismissMessage: '你输入的内容会永久消失。',
} as const;
