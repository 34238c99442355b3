export const language = {
  title: 'Sprache der App',
  system: 'Automatisch',
  unchecked: 'Außer Englisch sind alle maschinell übersetzt und von keinem Mutter\u00adsprachler geprüft.',
  restart: 'Schließe die App und öffne sie neu, damit die Leserichtung wechselt.',
  unavailable: 'Diese Sprache ist noch nicht auf dem Handy. Versuche es wieder, wenn du Verbindung hast.',
} as const;
