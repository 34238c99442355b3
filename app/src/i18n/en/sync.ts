export const sync = {
  synced: 'Synced',
  syncing: 'Syncing',
  offline: 'Offline',
  failed: 'Not synced',
  pending: 'pending',
  pendingCount: '{{count}} pending',
  notSavedCount: '{{count}} not saved',
  retrying: 'Sync failed, retrying',
  serverLacks: 'The server is missing some of your records. Tap to see.',
} as const;
