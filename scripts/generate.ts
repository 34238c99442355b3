// Rewrites server/schema/generated/ from the entities' declarations.
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {GENERATED_SQL} from '../server/src/sync/generate.ts';

const folder = path.join(import.meta.dirname, '../server/schema/generated');

rmSync(folder, {recursive: true, force: true});
mkdirSync(folder);
for (const [name, sql] of Object.entries(GENERATED_SQL)) {
  writeFileSync(path.join(folder, name), sql);
}
