/** A pull in pages, as the app makes it. */
import type {ReturnVisit} from './entities/index.ts';
import type {Pull} from './protocol.ts';

/** An RV and the lists under it, numbered by their place here in `app.read_page`. */
export const RECORD_LISTS = [
  'returnVisits',
  'visits',
  'transfers',
  'partnerRequests',
  'alerts',
  'interventionNotes',
] as const;
export type RecordLists = Pick<Pull, (typeof RECORD_LISTS)[number]>;

/** `room` is the bytes of JSON after which a page ends. */
export const PAGE_LIMITS = {room: 3_000_000, ids: 1_000} as const;

export type Version = Pick<ReturnVisit, 'id' | 'revision'>;

interface Part extends RecordLists {
  databaseId: string;
  /** Set when the page ends among the rows of its last RV. The next request names that RV first, and passes this. */
  resume: string | null;
}

/** `GET /sync?room=` and `POST /sync/repair`. */
export interface FirstPage extends Pull, Part {
  /** The RVs that belong to this pull and did not fit, highest priority first. */
  more: Version[];
  /** In a repair, the ranges that differ. The pull holds or names every RV in sight that lies in them. */
  ranges: number[] | null;
}

/** `POST /sync/page` */
export interface Page extends Part {
  /** How many of the ids are finished. One that the page lacks is out of sight. */
  done: number;
}

export const RANGES = 256;

/** By an id's last byte, since some kinds of UUID start with the time. */
export const rangeOf = (id: string): number => parseInt(id.slice(-2), 16);
