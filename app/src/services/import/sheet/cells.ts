/** The cells of an xlsx sheet, as text. */
import {eachPaced} from '../../pacer';
import {checkCells} from '../refusal';
import {isoDateText, plainNumber, type NumberStyle} from './numberStyles';
import {walkXml, type Attributes} from './xml';

const LETTER_A = 65;

export interface Lookups {
  strings: string[];
  styles: NumberStyle[];
}

/** Not a formula, and not the reading aid that Japanese text carries. */
const isContent = (path: string[]): boolean => path.at(-1) === 'v' || (path.at(-1) === 't' && path.at(-2) !== 'rPh');

/** Excel writes a control character as _x000D_. */
const unescaped = (text: string): string =>
  text.replace(/_x([\da-fA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

export async function sharedStringsIn(xml: string): Promise<string[]> {
  const strings: string[] = [];
  let content = '';
  await walkXml(xml, {
    text: (text, path) => isContent(path) && (content += text),
    close(name) {
      if (name === 'si') {
        strings.push(unescaped(content));
        content = '';
      }
    },
  });
  return strings;
}

/** Undefined for content that its type rules out. */
function textOf(
  content: string,
  {t: type = 'n', s: style}: Attributes,
  {strings, styles}: Lookups,
): string | undefined {
  const number = Number(content);
  switch (type) {
    case 's':
      return strings[number];
    case 'n':
      return Number.isNaN(number) ? undefined : (styles[Number(style ?? 0)] ?? plainNumber)(number);
    case 'b':
      return String(number === 1);
    case 'd':
      return isoDateText(content);
    case 'e':
      return '';
    default:
      return unescaped(content);
  }
}

function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) >= LETTER_A; at++) {
    column = column * 26 + address.charCodeAt(at) - LETTER_A + 1;
  }
  return column;
}

/** Every row is as wide as the widest. A row or cell that states no address follows the one before it. */
export async function rowsIn(xml: string, lookups: Lookups): Promise<string[][]> {
  const filled: string[][] = [];
  let [row, column, width] = [0, 0, 0];
  let cell: Attributes = {};
  let content = '';
  await walkXml(xml, {
    open(name, attributes) {
      if (name === 'row') {
        row = Number(attributes.r ?? row + 1);
        column = 0;
      } else if (name === 'c') {
        column = attributes.r ? columnOf(attributes.r) : column + 1;
        cell = attributes;
        content = '';
      }
    },
    text: (text, path) => isContent(path) && (content += text),
    close(name) {
      const text = name === 'c' ? content && textOf(content, cell, lookups) : '';
      if (text !== '') {
        checkCells(row, column);
        if (text === undefined || !(row > 0 && column > 0) || filled[row - 1]?.[column - 1]) {
          throw new RangeError('Damaged cell');
        }
        (filled[row - 1] ??= [])[column - 1] = text;
        width = Math.max(width, column);
      }
    },
  });
  const rows: string[][] = [];
  const blank = Array<string>(width).fill('');
  await eachPaced(filled.keys(), index => rows.push(blank.map((_, at) => filled[index]?.[at] ?? '')));
  return rows;
}
