import chunk from 'lodash/chunk';
import pLimit from 'p-limit';
import type {Keychain, KeyValueStorage} from '../../types/platform';
import {Failure} from '../failure';

/** The native store binds one SQL variable per key, and Android before 12 allows 999. */
const KEYS_PER_CALL = 900;

export type Values = ReadonlyMap<string, unknown>;

/** JSON values by key. A write or removal of up to 900 keys is all or nothing; a longer one lands in order. */
export interface Disk {
  keys: () => Promise<string[]>;
  /** Leaves out the keys that hold nothing. */
  read: (keys: string[]) => Promise<Values>;
  get: <Value>(key: string) => Promise<Value | undefined>;
  write: (values: Record<string, unknown>) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
}

/** The library's own error is dropped, because a parser's message quotes the text that it could not read. */
const orStorageFailure = <Result>(work: Promise<Result>): Promise<Result> =>
  work.catch(() => Promise.reject(new Failure('storage')));

/** The platform does not order concurrent calls, so they take turns. A tap's turn can come between two chunks. */
function createTurns(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const limit = pLimit(1);
  return work => orStorageFailure(limit(work));
}

export function createDisk(storage: KeyValueStorage): Disk {
  const inTurn = createTurns();

  async function inChunks(keys: string[], work: (some: string[]) => Promise<void>): Promise<void> {
    for (const some of chunk(keys, KEYS_PER_CALL)) {
      await inTurn(() => work(some));
    }
  }

  async function read(keys: string[]): Promise<Values> {
    const values = new Map<string, unknown>();
    await inChunks(keys, async some => {
      for (const [key, text] of Object.entries(await storage.getMany(some))) {
        if (text !== null) {
          values.set(key, JSON.parse(text));
        }
      }
    });
    return values;
  }

  return {
    keys: () => inTurn(() => storage.getAllKeys()),
    read,
    get: async <Value>(key: string) => (await read([key])).get(key) as Value | undefined,
    write: values =>
      inChunks(Object.keys(values), some =>
        storage.setMany(Object.fromEntries(some.map(key => [key, JSON.stringify(values[key])]))),
      ),
    remove: keys => inChunks(keys, some => storage.removeMany(some)),
  };
}

export function guardKeychain(keychain: Keychain): Keychain {
  const inTurn = createTurns();
  return {
    read: () => inTurn(keychain.read),
    write: secret => inTurn(() => keychain.write(secret)),
    clear: () => inTurn(keychain.clear),
  };
}
