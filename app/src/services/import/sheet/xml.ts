import range from 'lodash/range';
import {Parser, type Decode} from 'saxen';
import {eachPaced} from '../../pacer';

const CHARACTERS_AT_ONCE = 16_384;

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace prefix. `path` holds the open elements, the outermost first. */
interface Visitor {
  open?: (name: string, attributes: Attributes, path: string[]) => void;
  text?: (text: string, path: string[]) => void;
  close?: (name: string) => void;
}

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** The parser's own decoding would cut an emoji, written as &#128512;, down to 16 bits. */
const decoded = (raw: string, decode: Decode): string =>
  raw.includes('&')
    ? decode(raw.replace(/&#(x[\da-f]{5,}|[1-9]\d{4,});/gi, (_, code) => String.fromCodePoint(Number(`0${code}`))))
    : raw;

/** Parses in slices, so that the screen draws meanwhile. Rejects XML that is malformed or cut short. */
export async function walkXml(xml: string, {open, text, close}: Visitor): Promise<void> {
  const path: string[] = [];
  const parser = new Parser();
  parser.on('openTag', (name, rawAttributes, decode) => {
    // Mended in place, since a sheet has a tag for every cell and few of them need it.
    const attributes = rawAttributes();
    for (const key in attributes) {
      const value = attributes[key]!;
      if (key.includes(':') || value.includes('&')) {
        attributes[localName(key)] = decoded(value, decode);
      }
    }
    const local = localName(name);
    open?.(local, attributes, path);
    path.push(local);
  });
  parser.on('text', (raw, decode) => text?.(decoded(raw, decode), path));
  parser.on('cdata', raw => text?.(raw, path));
  parser.on('closeTag', () => {
    const name = path.pop()!;
    close?.(name);
  });
  await eachPaced(range(0, xml.length, CHARACTERS_AT_ONCE), at => parser.write(xml.slice(at, at + CHARACTERS_AT_ONCE)));
  parser.end();
}

/** The attributes of each child of the elements named `parent`. */
export async function childrenOf(xml: string, parent: string): Promise<Attributes[]> {
  const children: Attributes[] = [];
  await walkXml(xml, {open: (_, attributes, path) => path.at(-1) === parent && children.push(attributes)});
  return children;
}
