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
