export const room = {
  backupsFailing: 'The server’s daily backup is failing. Tell whoever runs the server.',
  disk: {
    banner: 'The server is full. Your changes wait on this phone.',
    state:
      'The server’s disk is full. Ask whoever runs it to make room. Until then your changes wait safely on this phone.',
  },
  account: {
    banner: 'Your account is full. Your changes wait on this phone.',
    state: 'Your account is full. Delete some old return visits. Until then your changes wait safely on this phone.',
  },
} as const;
