export function setSystemScheme(scheme: 'light' | 'dark' | 'system'): void {
  document.documentElement.style.colorScheme = scheme === 'system' ? '' : scheme;
}
