/** How a user's text goes into a cell and comes out again. Export and Import must agree on it. */

/** What a typed cell loses without changing its meaning. */
export const tidy = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00a0', ' ')
    .replace(/\0|[\u200b\ufeff]/g, '')
    .normalize('NFC')
    .trim();

const FORMULA = /^[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE =
  /^(true|false|#\S+|[\d($£€.][\d\s.,:/%()$£€e+-]*([ap]m?)?|[\d\s/-]*(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*[\d\s.,/-]*\d|\d+[\s/-]*(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)[a-z]*)$/i;
const LONGEST_VALUE = 40;

/** Whether a spreadsheet would run or convert it, or `tidy` would change it. Apostrophes before it change nothing. */
function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || (bare.length <= LONGEST_VALUE && NUMBER_OR_DATE.test(bare)) || tidy(bare) !== bare;
}

/** A leading apostrophe is how spreadsheets mark text. */
export const toCell = (text: string): string => (needsGuard(text) ? `'${text}` : text);

/** `="0123"` is the other way in which programs keep a leading zero. */
export function fromCell(padded: string): string {
  const cell = padded.trimStart();
  return cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : tidy(cell).replace(/^="([^"]*)"$/, '$1');
}
