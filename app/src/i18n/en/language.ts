export const language = {
  title: 'App language',
  system: 'Automatic',
  unchecked: 'All but English are machine translations that no native speaker has checked.',
  restart: 'Close the app and open it again to turn its layout round.',
  unavailable: 'That language is not on this phone yet. Try again when you have a connection.',
} as const;
