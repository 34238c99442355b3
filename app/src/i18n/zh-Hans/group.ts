export const group = {
  title: '小组',
  join: '加入小组',
  create: '创建小组',
  none: {
    title: '你还没有小组',
    message: '续访只有你能看到。加入小组后可以转交续访、找同伴。',
  },
  removed: {
    title: '你已被移出小组',
    message: '你的续访仍归你，监督不再能看到。',
  },
  turnedDown: {
    title: '你的申请未获批准',
    message: '可以再次申请，或自己继续使用。',
  },
  pending: {
    title: '等待批准',
    message: '{{name}}的管理员已收到申请。批准前别人看不到你的续访，你可以先自己使用。',
    withdraw: '撤回申请',
  },
  alone: {
    title: '还没有人可以邀请',
    message: '小组里需要有其他成员。',
    open: '打开小组',
  },
  form: {
    name: '小组名称',
    createNotice: '你会成为小组的管理员和监督，负责批准成员加入，并能查看所有成员的续访。',
    createSubmit: '创建小组',
    code: '加入码',
    codeHint: '八位字母和数字，由管理员提供。',
    joinNotice:
      '批准后，小组监督能查看你所有的续访。其他成员能看到你的名字和你是否适合做同伴。管理员会在申请中看到你的邮箱，监督能看到你的居住区域。',
    joinSubmit: '申请加入',
    askedTitle: '申请已发出',
    askedMessage: '管理员批准后你就加入了。可以在“我的”里的“小组”查看。',
  },
  role: {
    admin: '管理员兼监督',
    overseer: '监督',
    publisher: '传道员',
  },
  sight: {
    overseer: '你是监督，能查看所有成员的续访。',
    publisher: '监督能查看你的续访，其他成员不能。',
  },
  members: '成员（{{count}}）',
  you: '{{name}}（你）',
  namesake: {
    name: '{{name}}（{{number}}）',
    hint: '同名的成员会编号，新加入的排在后面。',
    yours: '有成员跟你同名，所以小组看到的是{{name}}。可以在“我的”里改名字。',
  },
  chooseMember: '选择一个人',
  asks: '{{name}}申请加入',
  code: {
    title: '加入码',
    renew: '更换加入码',
    renewTitle: '更换加入码？',
    renewMessage: '现在的加入码会失效。成员和已申请的人不受影响。',
  },
  act: {
    approve: {
      button: '批准',
      title: '批准{{name}}？',
      message: '对方会看到成员的名字，监督会看到对方的续访。',
    },
    decline: {
      button: '拒绝',
      title: '拒绝{{name}}？',
      message: '对方不会加入小组，但可以再次申请。',
    },
    remove: {
      button: '移出小组',
      title: '移出{{name}}？',
      takes_other: '{{count}}个续访会随对方离开小组。',
      takesNone: '没有进行中的续访会随对方离开小组。',
      message: '对方保留自己的续访，监督不再能看到。相关的代管会结束，未完成的转交和邀请会取消。',
    },
    promote: {
      button: '设为监督',
      title: '把{{name}}设为监督？',
      message: '对方将能查看所有成员的续访和全部记录。',
    },
    demote: {
      button: '取消监督角色',
      title: '取消{{name}}的监督角色？',
      message: '对方留在小组，但不再能看到其他成员的续访。',
    },
  },
  leave: {
    button: '离开小组',
    title: '离开小组？',
    message: '你保留自己的续访，别人不再能看到。相关的代管会结束，未完成的转交和邀请会取消。',
    transferFirst_other: '你有{{count}}个续访。要请小组里的人接手吗？',
    unfinished_other: '有{{count}}项转交还没完成，现在离开就会取消。',
    last: '你是唯一的成员，小组会解散。续访仍归你。',
    handOver: '交接并离开',
  },
  successor: {
    label: '谁来接手小组？',
    hint: '对方会成为管理员和监督，能查看所有成员的续访。',
    required: '请先选择接手的人。',
  },
} as const;
