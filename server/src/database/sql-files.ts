import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {MIGRATIONS_DIR, SCHEMA_DIR} from '../package-files.ts';

export interface SqlFile {
  name: string;
  sql: string;
}

/** The folders of schema/ in the order that they apply, each by file name. The last holds access.sql. */
const SCHEMA_FOLDERS = ['base', 'generated', 'features', '.'];

/** These held only logic, which now stands in schema/. Ledgers and backups still list them. */
const EMPTIED_MIGRATIONS = [
  '035_turns',
  '200_wire_shapes',
  '210_pull',
  '220_changes',
  '230_push',
  '300_membership',
  '310_transfer_steps',
  '320_partners',
  '330_accounts',
  '340_daily_job',
];

const read = (folder: string): SqlFile[] =>
  readdirSync(folder)
    .filter(file => file.endsWith('.sql'))
    .sort()
    .map(file => ({name: path.basename(file, '.sql'), sql: readFileSync(path.join(folder, file), 'utf8')}));

/** The history of the tables, by number. A released file never changes: restoring a backup relies on that. */
export const migrationFiles = (): SqlFile[] =>
  [...read(MIGRATIONS_DIR), ...EMPTIED_MIGRATIONS.map(name => ({name, sql: ''}))].sort(
    (a, b) => parseInt(a.name, 10) - parseInt(b.name, 10),
  );

/** Today's functions, views, triggers, policies and grants. */
export const schemaFiles = (): SqlFile[] => SCHEMA_FOLDERS.flatMap(folder => read(path.join(SCHEMA_DIR, folder)));
