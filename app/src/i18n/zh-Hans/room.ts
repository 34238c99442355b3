export const room = {
  backupsFailing: '服务器的每日备份失败，请告诉服务器负责人。',
  disk: {
    banner: '服务器已满，你的修改暂存在手机上。',
    state: '服务器空间已满，请负责人腾出空间。在此之前，你的修改会保存在这部手机上。',
  },
  account: {
    banner: '账号已满，你的修改暂存在手机上。',
    state: '账号已满，请删除一些旧续访。在此之前，你的修改会保存在这部手机上。',
  },
} as const;
