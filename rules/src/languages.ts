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

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from 0 to 9. */
function valueOf(digit: string): string {
  let below = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0)! - below - 1))) {
    below++;
  }
  return String(below % 10);
}

/** Turns the digits of any script into 0 to 9. */
export const asciiDigits = (text: string): string => text.replace(/(?!\d)\p{Nd}/gu, valueOf);
