import type {Day, Fields, Instant} from '@rvt/rules';

export type RvFields = Partial<Fields['returnVisit']>;
export type VisitFields = Partial<Fields['visit']> & Pick<Fields['visit'], 'visitedAt' | 'outcome'>;

/** Text that has no field of its own, and goes on in the notes. */
export interface Extra {
  label: string;
  text: string;
}

/** As a reader found them: the values are valid, but a text may be blank or of any length. */
export interface FoundVisit {
  fields: VisitFields;
  extras: Extra[];
  createdAt?: Instant;
}

export interface FoundPerson {
  /** The file's own id for them, if it has one. */
  id?: string;
  /** Where the user can find them in the file. */
  row?: number;
  fields: RvFields;
  extras: Extra[];
  createdAt?: Instant;
  /** The file shows that the next visit is still to be made, even if they were met earlier on its day. */
  stillOwed?: boolean;
  visits: FoundVisit[];
}

export interface Problem {
  row?: number;
  name?: string;
  cause: string;
  /** A title or a total: worth a mention, but no fault of the file. */
  harmless?: boolean;
}

export interface Found {
  people: FoundPerson[];
  /** How many people the user had deleted in the other app. */
  deleted?: number;
  problems: Problem[];
}

/** What a reader needs to know of the phone. */
export interface Setting {
  now: Instant;
  today: Day;
  /** For people whose language the file does not give. */
  language: string;
  /** Those whom the server would accept as a visit's partner. */
  partnerIds: ReadonlySet<string>;
}

export interface Sheet {
  name: string;
  rows: string[][];
}

/** A file, known by its content and parsed, but not yet understood. */
export type Source =
  | {kind: 'own' | 'witnessWork'; data: Record<string, unknown>}
  | {kind: 'sheets'; sheets: Sheet[]; hasComments?: boolean};
