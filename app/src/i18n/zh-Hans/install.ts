export const install = {
  description: '你的续访，不会公开，离线也能用。',
  notNow: '以后再说',
  row: '安装到这部手机',
  homeScreen: {
    title: '请先添加到主屏幕',
    why: 'Safari 可能在一周后清除你的续访。添加到主屏幕就能保留。',
    share: '1. 点“共享”，它可能在 ⋯ 按钮里。',
    add: '2. 选择“添加到主屏幕”。',
    open: '3. 从主屏幕打开“续访”。',
    joinCode: '4. 记下加入码，稍后要用：{{code}}',
  },
  browser: {
    tooOld: '这个浏览器无法运行“续访”。请更新浏览器或手机系统后再试。',
    insecure: '“续访”需要以 https:// 开头的安全地址。请询问服务器负责人。',
    noScript: '“续访”需要 JavaScript。请在浏览器设置中开启，再重新加载。',
  },
} as const;
