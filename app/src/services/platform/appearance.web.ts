export function setSystemScheme(scheme: 'light' | 'dark' | 'system'): void {
  document.documentElement.style.colorScheme = scheme === 'system' ? '' : scheme;
  // The status bar of an installed app takes the first of these colours whose media query holds.
  for (const colour of document.querySelectorAll<HTMLMetaElement>('meta[name=theme-color]')) {
    const own = colour.dataset.scheme;
    colour.media = scheme === 'system' ? `(prefers-color-scheme: ${own})` : scheme === own ? 'all' : 'not all';
  }
}
