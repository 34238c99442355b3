import files from 'virtual:languages';
import {learnEnglish} from '.';
import type {Language} from './types';

/** The words of each language that has been used here, for a start with no network. */
async function fetchWords(tag: string, url: string): Promise<object> {
  const cache = await caches.open(`language-${tag}`);
  if (!(await cache.match(url))) {
    const older = await cache.keys();
    await cache.add(url).then(
      () => Promise.all(older.map(request => cache.delete(request))),
      // After an update with no network, the last release's words serve, and English fills their gaps.
      learnEnglish,
    );
  }
  const [kept] = await cache.matchAll();
  if (!kept) {
    throw new Error(`The words of ${tag} could not be fetched`);
  }
  return kept.json();
}

export const TRANSLATIONS: Record<string, Language> = Object.fromEntries(
  files.map(({tag, name, url}) => [tag, {name, load: () => fetchWords(tag, url)}]),
);
