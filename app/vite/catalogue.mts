import path from 'node:path';
import {runnerImport} from 'vite';
import type {en as English} from '../src/i18n/en/index.ts';

/** The words that a browser needs before the app runs. */
export const {en} = (
  await runnerImport<{en: typeof English}>(path.join(import.meta.dirname, '../src/i18n/en/index.ts'))
).module;
