/** xlsx. Its libraries load only when such a file is chosen. */
import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {unzipSync, zipSync, type Unzipped} from 'fflate';
import {format} from 'numfmt';
import readXlsxFile from 'read-excel-file/universal';
import {nextTurn} from '../../pacer';
import {IMPORT_LIMITS, MEGABYTE, Refusal, checkCells} from '../refusal';
import type {Source} from '../types';

const SHEET = /worksheets\/[^/]+\.xml$/;
const FILLED_CELL = /<(?:\w+:)?c [^>]*?\br="([A-Z]+)(\d+)"[^>]*(?<!\/)>/g;
const NUMBER_CELL = /(<c [^>]*?\bs="(\d+)"[^>]*>)<v>(\d+)<\/v>/g;
/** Digits and punctuation alone, such as 00000 000000 or "+"0, which is how a phone number keeps its first sign. */
const DIGIT_PATTERN = /^(?=.*(00|0#|\+))[^a-z%.,;]+$/i;
const MINUTE_MS = 60_000;

/** The directory states every size, and no part is inflated past its stated size. */
function unzip(bytes: Uint8Array): Unzipped {
  let total = 0;
  unzipSync(bytes, {filter: ({size, originalSize}) => ((total += Math.max(size, originalSize)), false)});
  if (total > IMPORT_LIMITS.unzippedMegabytes * MEGABYTE) {
    throw new Refusal('tooBigUnzipped', {megabytes: IMPORT_LIMITS.unzippedMegabytes});
  }
  return unzipSync(bytes, {filter: ({name}) => /\.(xml|rels)$/.test(name)});
}

const attribute = (tag: string, name: string): string | undefined => new RegExp(`\\b${name}="([^"]*)"`).exec(tag)?.[1];

/** For each cell style, its number format if that is a pattern of digits. */
function digitPatterns(styles: string): (string | undefined)[] {
  const codes = new Map(
    (styles.match(/<numFmt [^>]*>/g) ?? []).map(tag => [
      attribute(tag, 'numFmtId'),
      attribute(tag, 'formatCode')?.replaceAll('&quot;', '"'),
    ]),
  );
  const cellStyles = /<cellXfs.*<\/cellXfs>/s.exec(styles)?.[0].match(/<xf [^>]*>/g) ?? [];
  return cellStyles.map(tag => DIGIT_PATTERN.exec(codes.get(attribute(tag, 'numFmtId')) ?? '')?.[0]);
}

/** The reader fills in every cell up to the farthest, and gives a number without the zeros that its format shows. */
function prepareSheet(xml: string, patterns: (string | undefined)[]): string {
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    checkCells(
      Number(row),
      [...letters!].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return patterns.some(Boolean)
    ? xml.replace(NUMBER_CELL, (cell, tag: string, style: number, digits: string) =>
        patterns[style] && !/\bt="[^n]/.test(tag)
          ? `${tag.replace(' t="n"', '').replace('>', ' t="str">')}<v>${format(patterns[style], Number(digits))}</v>`
          : cell,
      )
    : xml;
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) {
    const [day, time] = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS).toISOString().split(/T|:00\.000Z/);
    // A time with no date is kept as a time on the calendar's first day.
    return day! < '1900' ? time! : time === '00:00' ? day! : `${day} ${time}`;
  }
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : String(cell ?? '');
}

async function read(bytes: Uint8Array): Promise<Source> {
  const parts = unzip(bytes);
  const patterns = digitPatterns(utf8toString(parts['xl/styles.xml'] ?? new Uint8Array()));
  for (const name of Object.keys(parts).filter(part => SHEET.test(part))) {
    await nextTurn();
    parts[name] = utf8fromString(prepareSheet(utf8toString(parts[name]!), patterns));
  }
  await nextTurn();
  // The reader would inflate a large part in a worker, and phones have none. So it gets the parts stored as they are.
  const sheets = await readXlsxFile(zipSync(parts, {level: 0}).buffer, {trim: false});
  await nextTurn();
  return {
    kind: 'sheets',
    sheets: sheets.map(({sheet, data}) => ({name: sheet, rows: data.map(row => row.map(textOf))})),
    hasComments: Object.keys(parts).some(name => /comment[^/]*\.xml$/i.test(name)),
  };
}

export const readWorkbook = (bytes: Uint8Array): Promise<Source> =>
  read(bytes).catch((error: unknown) =>
    Promise.reject(error instanceof Refusal ? error : new Refusal('brokenWorkbook')),
  );
