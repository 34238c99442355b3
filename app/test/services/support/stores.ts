/** Phones with a store that some release left behind. */
import {readFileSync} from 'node:fs';
import {Phone, noAnswer} from './phone';

export const STORED_SERVER_URL = 'https://visits.example.org';

export const storeFile = (name: string, version: string) =>
  new URL(`../fixtures/${name}-${version}.json`, import.meta.url);

export const storeOf = (name: string, version: string) => JSON.parse(readFileSync(storeFile(name, version), 'utf8'));

export const phoneWith = (server, {storage, keychain}, network = noAnswer) =>
  Object.assign(new Phone({...server, url: STORED_SERVER_URL}), {
    stored: new Map(Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)])),
    secret: keychain && JSON.stringify(keychain),
    network,
  });

export const byAlias = ({snapshot}) =>
  Object.fromEntries([...snapshot.records.values()].map(record => [record.rv.alias, record]));
