/** xlsx. Its libraries load only when such a file is chosen. */
import {utf8toString} from '@exodus/bytes/utf8.js';
import {unzipSync} from 'fflate';
import {nextTurn} from '../../pacer';
import {IMPORT_LIMITS, MEGABYTE, Refusal} from '../refusal';
import type {Sheet, Source} from '../types';
import {rowsIn, sharedStringsIn} from './cells';
import {numberStylesIn} from './numberStyles';
import {childrenOf} from './xml';

/** The directory states every size, and no part is inflated past its stated size. */
function partNamesIn(bytes: Uint8Array): Set<string> {
  const names = new Set<string>();
  let total = 0;
  unzipSync(bytes, {
    filter({name, size, originalSize}) {
      names.add(name);
      total += Math.max(size, originalSize);
      return false;
    },
  });
  if (total > IMPORT_LIMITS.unzippedMegabytes * MEGABYTE) {
    throw new Refusal('tooBigUnzipped', {megabytes: IMPORT_LIMITS.unzippedMegabytes});
  }
  return names;
}

const pathOf = (target: string): string => (target.startsWith('/') ? target.slice(1) : `xl/${target}`);

async function read(bytes: Uint8Array): Promise<Source> {
  const unread = partNamesIn(bytes);
  const hasComments = [...unread].some(name => /comment[^/]*\.xml$/i.test(name));

  /** Each part is read once, or a file could get round the size limit by naming one many times. */
  async function part(path: string): Promise<string> {
    if (!unread.delete(path)) {
      throw new Refusal('brokenWorkbook');
    }
    await nextTurn();
    const inflated = unzipSync(bytes, {filter: ({name}) => name === path})[path]!;
    await nextTurn();
    return utf8toString(inflated).trim();
  }

  const links = await childrenOf(await part('xl/_rels/workbook.xml.rels'), 'Relationships');
  async function optionalPart(kind: string): Promise<string> {
    const path = pathOf(links.find(({Type}) => Type?.endsWith(`/${kind}`))?.Target ?? `${kind}.xml`);
    return unread.has(path) ? part(path) : '<none/>';
  }

  const book = await part('xl/workbook.xml');
  const from1904 = (await childrenOf(book, 'workbook')).some(({date1904}) => date1904 === '1' || date1904 === 'true');
  const lookups = {
    strings: await sharedStringsIn(await optionalPart('sharedStrings')),
    styles: await numberStylesIn(await optionalPart('styles'), from1904 ? 1904 : 1900),
  };
  const sheets: Sheet[] = [];
  for (const {name = '', id} of await childrenOf(book, 'sheets')) {
    const {Type, Target} = links.find(({Id}) => Id === id)!;
    if (Type!.endsWith('/worksheet')) {
      sheets.push({name, rows: await rowsIn(await part(pathOf(Target!)), lookups)});
    }
  }
  return {kind: 'sheets', sheets, hasComments};
}

export const readWorkbook = (bytes: Uint8Array): Promise<Source> =>
  read(bytes).catch((error: unknown) =>
    Promise.reject(error instanceof Refusal ? error : new Refusal('brokenWorkbook')),
  );
