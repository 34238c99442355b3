/** How a change says what its author had seen, so that the server can keep what they had not. */
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {byEntity, typedFields, writableNames, type CrossedText, type Entity} from './entities/index.ts';

export interface Crossable {
  id: string;
  crossed?: CrossedText[] | null;
}

const TYPED_NAMES = byEntity(entity => typedFields(entity).map(({name}) => name));
const WRITTEN_NAMES = byEntity(entity => writableNames(entity, 'update'));

/** Stands for one text in one field of one record, without repeating it. */
export const fingerprintOf = (rowId: string, field: string, text: string): string =>
  bytesToHex(sha256(utf8ToBytes(`${rowId.toLowerCase()} ${field} ${text}`))).slice(0, 16);

/** The typed fields among some values, empty or not. */
export const typedNamesIn = (entity: Entity, values: object): string[] =>
  TYPED_NAMES[entity].filter(name => name in values);

function fingerprintsIn(id: string, values: object, names: string[]): [name: string, fingerprint: string][] {
  return names.flatMap(name => {
    const value = values[name as keyof object] as unknown;
    return value ? [[name, fingerprintOf(id, name, typeof value === 'string' ? value : JSON.stringify(value))]] : [];
  });
}

/** The `saw` of an update: the texts that stood, for its author, in the fields that it writes. */
export const replacedIn = (entity: Entity, id: string, before: object, fields: object): string[] =>
  fingerprintsIn(id, before, typedNamesIn(entity, fields)).map(([, fingerprint]) => fingerprint);

/** The `saw` of a delete, for one of the records that it takes. The server asks only after the id and the texts. */
export const allSeenIn = (entity: Entity, row: Crossable): string[] => [
  row.id,
  ...fingerprintsIn(row.id, row, WRITTEN_NAMES[entity]).map(([, fingerprint]) => fingerprint),
  ...(row.crossed ?? []).map(({field, text}) => fingerprintOf(row.id, field, text)),
];

/** The names of the filled fields whose values the author of a delete had not seen. */
export const unseenIn = (entity: Entity, row: Crossable, saw: ReadonlySet<string>): string[] =>
  fingerprintsIn(row.id, row, WRITTEN_NAMES[entity]).flatMap(([name, fingerprint]) =>
    saw.has(fingerprint) ? [] : name,
  );

/** A record without the crossed texts that a change settles. */
export function settled<Row extends Crossable>(row: Row, saw: readonly string[] | undefined): Row {
  if (!row.crossed || !saw) {
    return row;
  }
  const left = row.crossed.filter(({field, text}) => !saw.includes(fingerprintOf(row.id, field, text)));
  return {...row, crossed: left.length > 0 ? left : null};
}
