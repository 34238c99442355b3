/** Words that the server and the phone's system show. `npm run generate` hands them over. */
export const outside = {
  mail: {
    subject: 'Your sign-in code for Return Visits',
    text: 'Your sign-in code is {{code}}.\n\nIt works once, for {{minutes}} minutes.\nIf you did not ask for it, you can ignore this email.\n',
  },
  permission: {
    NSFaceIDUsageDescription: 'Face ID opens the app in place of your PIN.',
    NSLocalNetworkUsageDescription: 'Your return visits sync with your group’s server, which is on this network.',
    NSLocationWhenInUseUsageDescription:
      'Your location is read only when you ask, to place a pin or to put the nearest return visits first.',
    NSPhotoLibraryUsageDescription: 'This app never uses your photos.',
  },
} as const;
