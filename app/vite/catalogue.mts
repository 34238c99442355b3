import path from 'node:path';
import {runnerImport} from 'vite';
import type * as Catalogues from '../../scripts/languages/catalogues.ts';

/** The words that a browser needs before the app runs, and those that it fetches. */
export const {en, translations} = (
  await runnerImport<typeof Catalogues>(path.join(import.meta.dirname, '../../scripts/languages/catalogues.ts'))
).module;
