export const sync = {
  synced: '已同步',
  syncing: '同步中',
  receiving: '加载中 {{done}}/{{total}}',
  offline: '离线',
  failed: '未同步',
  pending: '待发送',
  pendingCount_other: '{{count}}项待发送',
  notSavedCount_other: '{{count}}项未保存',
  retrying: '同步失败，正在重试',
  storageFull: {
    banner: '手机空间已满，请腾出空间。',
    state: '手机空间已满，无法同步。请腾出空间。已保存的内容没有丢失。',
  },
  behind: {
    app: {
      header: '请更新应用',
      banner: '应用需要更新才能同步。',
      state: '应用的版本比服务器旧，请更新应用。在此之前，你的修改会保存在这部手机上。',
    },
    server: {
      header: '服务器需更新',
      banner: '服务器需要更新才能同步。',
      state: '服务器的版本比应用旧，请负责人更新。在此之前，你的修改会保存在这部手机上。',
    },
  },
  title: '同步',
  now: '立即同步',
  state: {
    synced: '这部手机上的内容都已存到服务器。',
    syncing: '正在跟服务器同步。',
    offline: '现在没有网络。修改保存在手机上，联网后会发出。',
    failed: '服务器没有回应。修改保存在手机上，应用会继续尝试。',
    incomplete: '有些内容不在服务器上，请看下面。',
  },
  lastWorked: '上次同步',
  never: '从未',
  waiting: '待发送的修改',
  change: {
    returnVisit: {
      create: '新的续访',
      update: '修改续访',
      delete: '删除续访',
    },
    visit: {
      create: '记录探访',
      update: '修改探访',
      delete: '删除探访',
    },
    interventionNote: {
      create: '添加留言',
      update: '修改留言',
      delete: '删除留言',
    },
    user: '修改你的资料',
    availabilitySlot: '修改空闲时间',
    alert: '已读提醒',
  },
  otherTab: {
    title: '应用已在另一个标签页打开',
    message: '请在那里继续，或关掉它，应用就会在这里打开。',
  },
} as const;
