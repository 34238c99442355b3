export const sync = {
  synced: 'Synced',
  syncing: 'Syncing',
  receiving: 'Loading {{done}} of {{total}}',
  offline: 'Offline',
  failed: 'Not synced',
  pending: 'pending',
  pendingCount: '{{count}} pending',
  notSavedCount: '{{count}} not saved',
  retrying: 'Sync failed, retrying',
  storageFull: {
    banner: 'This phone’s storage is full. Free some space.',
    state: 'This phone’s storage is full, so it cannot sync. Free some space. Nothing that you saved has been lost.',
  },
  behind: {
    app: {
      header: 'Update the app',
      banner: 'This app needs an update before it can sync.',
      state: 'This app is older than the server. Update the app. Until then your changes wait safely on this phone.',
    },
    server: {
      header: 'Server out of date',
      banner: 'The server needs an update before this app can sync.',
      state:
        'The server is older than this app. Ask whoever runs it to update it. Until then your changes wait safely on this phone.',
    },
  },
  title: 'Sync',
  now: 'Sync now',
  state: {
    synced: 'Everything on this phone is saved on the server.',
    syncing: 'Syncing with the server.',
    offline: 'You are offline. Your changes are safe on this phone, and are sent when you have a connection.',
    failed: 'The server did not answer. Your changes are safe on this phone, and the app keeps trying.',
    incomplete: 'Some things are not on the server. See below.',
  },
  lastWorked: 'Last synced',
  never: 'Never',
  waiting: 'Pending changes',
  change: {
    returnVisit: {create: 'New return visit', update: 'Change to a return visit', delete: 'Return visit deleted'},
    visit: {create: 'Visit logged', update: 'Visit changed', delete: 'Visit deleted'},
    interventionNote: {create: 'Note added', update: 'Note changed', delete: 'Note deleted'},
    user: 'Change to your details',
    availabilitySlot: 'Change to your availability',
    alert: 'Alert read',
  },
  otherTab: {
    title: 'The app is already open in another tab',
    message: 'Carry on there, or close that tab and the app will open here.',
  },
} as const;
