import {t} from '../../i18n';
import type {en} from '../../i18n/en';

export const IMPORT_LIMITS = {megabytes: 50, unzippedMegabytes: 100, rows: 200_000, columns: 200} as const;
export const MEGABYTE = 2 ** 20;

/** A file that cannot be imported at all. Only `sentence` may hold the user's text, so the error is safe to report. */
export class Refusal extends Error {
  override name = 'Refusal';
  readonly sentence: string;

  constructor(
    readonly reason: keyof typeof en.files.refusal,
    values: Record<string, string | number> = {},
  ) {
    super(reason);
    this.sentence = t(`files.refusal.${reason}`, {...IMPORT_LIMITS, ...values} as typeof IMPORT_LIMITS &
      Record<'limit' | 'name' | 'row', string>);
  }
}

export function checkSize(bytes: number): void {
  if (bytes > IMPORT_LIMITS.megabytes * MEGABYTE) {
    throw new Refusal('tooBig');
  }
}

export function checkCells(rows: number, columns: number): void {
  if (rows > IMPORT_LIMITS.rows || columns > IMPORT_LIMITS.columns) {
    throw new Refusal('tooManyCells');
  }
}
