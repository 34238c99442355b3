/** The built command, like this file, lies one folder below `migrations/` and `schema/`, and two below `package.json`. */
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const beside = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const SCHEMA_DIR = beside('../schema');
export const WEB_DIR = beside('../web');
export const VERSION: string = JSON.parse(readFileSync(beside('../../package.json'), 'utf8')).version;
