import {createHash} from 'node:crypto';

/** Text that compresses worse than prose does: words of random letters. The same key gives the same text. */
export const noiseOf = (key: string, length: number): string =>
  Array.from(createHash('shake256', {outputLength: length}).update(key).digest(), byte =>
    byte % 32 < 26 ? String.fromCharCode(97 + (byte % 32)) : ' ',
  )
    .join('')
    .trim();
