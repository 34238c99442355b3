const baseOf = (tag: string): string => tag.replace(/[-_].*/, '').toLowerCase();

/** The first of the `wanted` languages that is on offer, under any regional code. */
export function bestLanguage(wanted: readonly string[], offered: readonly string[]): string {
  const matches = wanted.map(
    tag =>
      offered.find(offer => `${tag}-`.toLowerCase().startsWith(`${offer}-`.toLowerCase())) ??
      offered.find(offer => baseOf(offer) === baseOf(tag)),
  );
  return matches.find(Boolean) ?? 'en';
}
