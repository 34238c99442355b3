export const install = {
  description: 'Your return visits, private and with you offline.',
  notNow: 'Not now',
  row: 'Install on this phone',
  homeScreen: {
    title: 'First, add it to your Home Screen',
    why: 'Safari may erase your return visits after a week. The Home Screen keeps them.',
    share: '1. Tap Share. It may be under the ⋯ button.',
    add: '2. Choose “Add to Home Screen”.',
    open: '3. Open Return Visits from there.',
    joinCode: '4. Note this join code, since you will need it there: {{code}}',
  },
  browser: {
    tooOld: 'This browser cannot run Return Visits. Update it, or your phone’s software, and try again.',
    insecure: 'Return Visits needs a secure address, one that starts with https://. Ask whoever runs the server.',
    noScript: 'Return Visits needs JavaScript. Turn it on in your browser’s settings, and load this page again.',
  },
} as const;
