/** Each account's keys share a prefix, so that one user of a phone can never load another's records or queue. */
import isEqual from 'lodash/isEqual';
import mapKeys from 'lodash/mapKeys';
import {Failure} from '../failure';
import type {Disk, Values} from './disk';

/** A folder exists while it has this key. Removing it is what signs out, and the rest is swept up after. */
export const ACCOUNT_KEY = 'account';
export const OWNER_KEY = 'owner';

/** The same user is the same email on the same server: a restored server may give them another id. */
export interface Owner {
  serverUrl: string;
  email: string;
}

/** A name ends in a space, which no other part of a key holds. */
export const folderOf = (key: string): string => key.slice(0, key.lastIndexOf(' ') + 1);

/** The name of the owner's folder, which is made if need be. It is random, so it says nothing and never has to change. */
export async function folderFor(disk: Disk, owner: Owner, newId: () => string): Promise<string> {
  const owners = await disk.read((await disk.keys()).filter(key => key.endsWith(` ${OWNER_KEY}`)));
  const [found] = [...owners].find(([, stored]) => isEqual(stored, owner)) ?? [];
  const key = found ?? `${newId().slice(-12)} ${OWNER_KEY}`;
  if (!found) {
    await disk.write({[key]: owner});
  }
  return folderOf(key);
}

export interface Folder extends Pick<Disk, 'write' | 'remove'> {
  /** What it held when it was opened. */
  contents: Values;
  /** Refuses every later write, and resolves once the earlier ones have ended. */
  close: () => Promise<void>;
}

export async function openFolder(disk: Disk, name: string): Promise<Folder> {
  const stored = await disk.read((await disk.keys()).filter(key => key.startsWith(name)));
  const underWay = new Set<Promise<void>>();
  let closed = false;

  function whileOpen(work: () => Promise<void>): Promise<void> {
    if (closed) {
      return Promise.reject(new Failure('storage'));
    }
    const working = work().finally(() => underWay.delete(working));
    underWay.add(working);
    return working;
  }

  return {
    contents: new Map([...stored].map(([key, value]) => [key.slice(name.length), value])),
    write: values => whileOpen(() => disk.write(mapKeys(values, (_, key) => name + key))),
    remove: keys => whileOpen(() => disk.remove(keys.map(key => name + key))),
    async close() {
      closed = true;
      await Promise.allSettled(underWay);
    },
  };
}

/** The values whose keys start with `prefix`. */
export const valuesUnder = <Value>(folder: Folder, prefix: string): Value[] =>
  [...folder.contents].filter(([key]) => key.startsWith(prefix)).map(([, value]) => value as Value);

/** Finishes any sign-out, one that a kill cut short included. */
export async function sweepFolders(disk: Disk): Promise<void> {
  const keys = await disk.keys();
  const present = new Set(keys);
  await disk.remove(keys.filter(key => key.includes(' ') && !present.has(folderOf(key) + ACCOUNT_KEY)));
}
