/** Knows a file by its content. Its name and its type say too little. */
import {utf8toString} from '@exodus/bytes/utf8.js';
import {FORMAT} from '../export/ownFormat';
import {nextTurn} from '../pacer';
import {Refusal, checkSize} from './refusal';
import {readDelimited} from './sheet/delimited';
import type {Source} from './types';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];
/** The second half knows a backup that has something pasted before it, which must not pass for a spreadsheet. */
const JSON_START = /^\s*(\{|\[\s*[[\]{"])|^[^{]{0,500}\{\s*"\w+"\s*:/;
const OTHER_DOCUMENT = /^\s*(<[?!a-z]|%PDF|\{\\rtf|BEGIN:V)/i;

function orRefusal<Result>(work: () => Result, reason: Refusal['reason']): Result {
  try {
    return work();
  } catch {
    throw new Refusal(reason);
  }
}

function fromJson(text: string): Source {
  const data = orRefusal(() => JSON.parse(text), 'brokenJson');
  if (data.format === FORMAT) {
    return {kind: 'own', data};
  }
  if (data.contactStore) {
    return {kind: 'witnessWork', data};
  }
  throw new Refusal('unknown');
}

export async function sourceOfText(whole: string): Promise<Source> {
  checkSize(whole.length);
  const text = whole.replace(/^\ufeff+/, '');
  if (OTHER_DOCUMENT.test(text)) {
    throw new Refusal('unknown');
  }
  // UTF-16 with no byte-order mark passes for UTF-8.
  if (text.slice(0, 8).includes('\0')) {
    throw new Refusal('notUtf8');
  }
  await nextTurn();
  return JSON_START.test(text) ? fromJson(text) : {kind: 'sheets', sheets: [{name: '', rows: readDelimited(text)}]};
}

export async function sourceOfBytes(bytes: Uint8Array): Promise<Source> {
  checkSize(bytes.length);
  const startsWith = (signature: number[]): boolean => signature.every((byte, index) => bytes[index] === byte);
  if (startsWith(OLD_OFFICE)) {
    throw new Refusal('oldWorkbook');
  }
  return startsWith(ZIP)
    ? (await import('./sheet/workbook')).readWorkbook(bytes)
    : sourceOfText(orRefusal(() => utf8toString(bytes), 'notUtf8'));
}
