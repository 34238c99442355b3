/** What writing an import and taking it back have in common. */
import type {ImportProgress} from '../../types/imports';
import type {Session} from '../../types/services';

export type Target = Pick<Session, 'store' | 'importLog' | 'preferences' | 'userId'>;

/** Few enough to be one transaction on the disk, so that a kill leaves no person half written. */
export const EDITS_PER_WRITE = 880;

/** One at a time, so a second tap does nothing. */
export async function showing<Result>(
  {importLog}: Target,
  work: ImportProgress['work'],
  run: (report: (done: number, total: number) => void) => Promise<Result>,
): Promise<Result | undefined> {
  if (importLog.getState().progress) {
    return undefined;
  }
  importLog.show({work, done: 0, total: 0});
  try {
    return await run((done, total) => importLog.show({work, done, total}));
  } finally {
    importLog.show(null);
  }
}
