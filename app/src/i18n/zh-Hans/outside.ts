export const outside = {
  mail: {
    subject: '“续访”登录验证码',
    text: '你的登录验证码是 {{code}}。\n\n只能用一次，{{minutes}}分钟内有效。\n如果不是你申请的，请忽略这封邮件。\n',
  },
  permission: {
    NSFaceIDUsageDescription: '用 Face ID 代替应用密码打开应用。',
    NSLocalNetworkUsageDescription: '你的续访会跟这个网络上的小组服务器同步。',
    NSLocationWhenInUseUsageDescription: '只在你要求时读取位置，用来标记地点或把最近的续访排在前面。',
    NSPhotoLibraryUsageDescription: '本应用不会使用你的照片。',
  },
} as const;
