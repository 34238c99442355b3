/** What a phone remembers of its imports. It holds ids and fingerprints, never a householder's text. */
import type {Instant} from '@rvt/rules';
import type {Observable} from './index';

/** What one write of an import made. A `print` is of the content as it was written. */
export interface ImportBatch {
  key: string;
  runId: string;
  people: {id: string; origin: string; print: string}[];
  /** Added to people who were already here. */
  visits: {id: string; rvId: string; print: string}[];
}

export interface ImportRun {
  id: string;
  at: Instant;
  finished: boolean;
  people: number;
  visits: number;
}

export interface ImportProgress {
  work: 'saving' | 'undoing';
  done: number;
  total: number;
}

export interface ImportHistory {
  batches: readonly ImportBatch[];
  /** The one that can be undone. */
  last: ImportRun | null;
  /** Work goes on when its screen is left. */
  progress: ImportProgress | null;
}

export interface ImportLog extends Observable<ImportHistory> {
  save: (last: ImportRun | null, batch?: ImportBatch) => Promise<void>;
  forget: (batches: ImportBatch[]) => Promise<void>;
  show: (progress: ImportProgress | null) => void;
}
