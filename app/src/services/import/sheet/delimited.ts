/** CSV, TSV and pasted cells. */
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {Refusal, checkCells} from '../refusal';
import {findHeadings} from './headings';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_CHARACTERS = 50_000;
/** Excel's way to name the delimiter. */
const DECLARED = /^sep=(.)\r?\n/i;

/** The library's own guess is misled by a title, and by commas inside addresses. Known headings decide best. */
function delimiterOf(sample: string): string {
  const tries = DELIMITERS.map(delimiter => {
    const rows = Papa.parse<string[]>(sample, {delimiter, skipEmptyLines: 'greedy', preview: 50}).data;
    const [width, alike] = maxBy(Object.entries(countBy(rows, 'length')), ([, count]) => count) ?? ['1', 0];
    const headings = findHeadings(rows);
    // Under a single heading, a comma is part of the text.
    const split = Number(width) > 1 && rows[headings?.row ?? 0]!.length > 1;
    return {delimiter, score: (headings?.known ?? 0) * 100 + (split ? alike : 0)};
  });
  return maxBy(tries, 'score')!.delimiter;
}

/** A space before an opening quote would make the quotes part of the text, and let a comma split it. */
function withoutPadding(text: string, delimiter: string): string {
  const padded = `${delimiter} "`;
  return text.includes(padded)
    ? text.replace(new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'), '$1$2')
    : text;
}

export function readDelimited(whole: string): string[][] {
  const text = whole.replace(DECLARED, '\n');
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const delimiter = DECLARED.exec(whole)?.[1] ?? delimiterOf(sample);
  // Splitting at LF also reads a file in which CRLF and LF are mixed.
  const newline = Papa.parse(sample, {delimiter, preview: 1}).meta.linebreak === '\r' ? '\r' : '\n';
  const quoted = Papa.parse<string[]>(withoutPadding(text, delimiter), {delimiter, newline});
  const [error] = quoted.errors;
  // Cells are copied with their own quotation marks as they stand, unless they hold a line break.
  if (error && delimiter !== '\t') {
    throw new Refusal('quote', {row: (error.row ?? 0) + 1});
  }
  const rows = error ? Papa.parse<string[]>(requoted(text), {delimiter, newline}).data : quoted.data;
  for (const row of rows) {
    checkCells(rows.length, row.length);
    row.push(row.pop()!.replace(/\r$/, ''));
  }
  return rows;
}

/** Quotes properly each tab-separated cell that merely begins with a quotation mark. */
const requoted = (text: string): string =>
  text.replace(/("[^"]*(?:""[^"]*)*"(?=[\t\r\n]|$))|[^\t\r\n]+/g, (cell, wellQuoted) =>
    wellQuoted ? cell : `"${cell.replaceAll('"', '""')}"`,
  );
