// Rewrites server/schema/generated/ from the entities' declarations, and the files that follow the catalogues.
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {GENERATED_SQL} from '../server/src/sync/generate.ts';
import {GENERATED_WORDS} from './languages/generated.ts';

const folder = path.join(import.meta.dirname, '../server/schema/generated');

rmSync(folder, {recursive: true, force: true});
mkdirSync(folder);
for (const [name, sql] of Object.entries(GENERATED_SQL)) {
  writeFileSync(path.join(folder, name), sql);
}

for (const [name, text] of Object.entries(GENERATED_WORDS)) {
  const file = path.join(import.meta.dirname, '..', name);
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, text);
}
