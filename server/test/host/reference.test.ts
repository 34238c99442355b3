/** The manual's lists are complete. Each name is read from the code, so a new one fails here until it is described. */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROBLEMS} from '@rvt/rules';
import {HELP} from '../../src/commands/help.ts';
import {migrationFiles} from '../../src/database/sql-files.ts';
import {ROOT} from '../support/databases.ts';

const migrations = migrationFiles()
  .map(({sql}) => sql)
  .join('\n');

test.each([
  ['privacy.md', 'table', migrations.match(/(?<=CREATE TABLE )[\w.]+/g)!],
  ['api.md', 'error code', Object.keys(PROBLEMS)],
  ['api.md', 'kind of news', migrations.match(/(?<=TYPE app\.news_kind [^;]+')\w+(?=')/g)!],
  ['hosting.md', 'setting', HELP.match(/(?<=^ {2}([A-Z_]+, )?)[A-Z_]+/gm)!],
])('%s names every %s', (page, _, names) => {
  const text = readFileSync(path.join(ROOT, 'docs', page), 'utf8');
  expect(names.filter(name => !text.includes(`\`${name}\``))).toEqual([]);
});
