import type {ImportBatch, ImportHistory, ImportLog, ImportRun} from '../../types/imports';
import {createCell} from '../observable';
import {valuesUnder, type Folder} from './folders';

const LAST_KEY = 'lastImport';
/** A key for each, since Android cannot read back a value of more than 2 MB. */
const BATCH_PREFIX = 'import/';

export const isImportKey = (key: string): boolean => key === LAST_KEY || key.startsWith(BATCH_PREFIX);

export function openImportLog(folder: Folder): ImportLog {
  const history = createCell<ImportHistory>({
    batches: valuesUnder<ImportBatch>(folder, BATCH_PREFIX),
    last: (folder.contents.get(LAST_KEY) as ImportRun | undefined) ?? null,
    progress: null,
  });
  const change = (part: Partial<ImportHistory>): void => history.set({...history.getState(), ...part});
  return {
    subscribe: history.subscribe,
    getState: history.getState,
    async save(last, batch) {
      await folder.write({[LAST_KEY]: last, ...(batch && {[BATCH_PREFIX + batch.key]: batch})});
      change({last, batches: history.getState().batches.concat(batch ?? [])});
    },
    async forget(batches) {
      await folder.remove(batches.map(({key}) => BATCH_PREFIX + key));
      change({batches: history.getState().batches.filter(batch => !batches.includes(batch))});
    },
    show: progress => change({progress}),
  };
}
