/** What the services show to the screens. */
import type {
  Alert,
  AvailabilitySlot,
  Change,
  ChangeTo,
  CrossedText,
  Entity,
  Group,
  Instant,
  InterventionNote,
  Member,
  News,
  PartnerRequest,
  Problem,
  ReturnVisit,
  Transfer,
  User,
  Visit,
} from '@rvt/rules';
import type {RestoreNews, Trail} from './restore';

/** `pending` is true while a change to the record waits to sync. */
export type Marked<Row> = Row & {pending: boolean};

/**
 * One RV and its history: the server's last word with the queued changes laid over it. Lists run newest first.
 * `rv.status` is as of the last sync, so a badge comes from `statusOn(rv, today)`.
 */
export interface RvRecord {
  rv: ReturnVisit;
  visits: Marked<Visit>[];
  transfers: Transfer[];
  partnerRequests: PartnerRequest[];
  alerts: Alert[];
  interventionNotes: Marked<InterventionNote>[];
  /** A change to the RV, or to a visit or note under it, waits to sync. */
  pending: boolean;
  trail?: Trail;
}

export interface Account {
  me: User;
  group: Group | null;
  members: Member[];
  availabilitySlots: AvailabilitySlot[];
  /** Newest first. */
  news: News[];
  /** Addressed to this user, about RVs that they cannot see. */
  transfers: Transfer[];
  partnerRequests: PartnerRequest[];
}

/** Whom a change was about, and whether the RV was then the user's own. */
export interface About {
  alias: string;
  own: boolean;
}

/** A change that the server refused, kept with the user's own text until they dismiss it. */
export interface RefusedChange {
  change: Change;
  problem: Problem;
  rvId: string | null;
  about?: About;
}

/** Immutable. A part, or a record, keeps its identity until it changes. */
export interface Snapshot {
  account: Account;
  records: ReadonlyMap<string, RvRecord>;
  queue: readonly Change[];
  notSaved: readonly RefusedChange[];
  restore: RestoreNews;
}

/** A change as a screen asks for it. The store gives it its id and its stamps. */
export type Edit = {[E in Entity]: Pick<ChangeTo<E>, 'op' | 'entity' | 'id' | 'fields'>}[Entity] & {
  /** For creating a record that was first made elsewhere, and keeps its age. */
  createdAt?: Instant;
  /** The RV as its form last had it. It names the edit if the RV has left the phone meanwhile. */
  lastSeen?: ReturnVisit;
  /**
   * What the user saw: the values that their form began with, or the row or `RvRecord` that they chose to delete.
   * Without it, they saw what the store shows now.
   */
  before?: object;
  /** Crossed texts of this record that the user has kept, merged or let go. */
  settles?: CrossedText[];
};

export interface SyncStatus {
  /** `offline`: the phone has no connection. `failed`: it has one, and the last attempt did not work. */
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  /** With `failed`: the side that must be updated before anything can sync. */
  behind?: 'app' | 'server';
  lastSyncedAt: Instant | null;
  /** False until the first pull, when an empty list would be a lie. */
  hasPulled: boolean;
  /** Set while a pull is part-way: how many of the RVs in sight are up to date. */
  receiving?: {done: number; total: number};
  /** The last round failed because the phone could not store what it got. */
  storageFull?: boolean;
  /** The last round left the queue waiting, because the server's disk or this account is full. */
  noRoom?: 'disk' | 'account';
}

/** The shape that `useSyncExternalStore` reads. Both members work unbound. */
export interface Observable<State> {
  subscribe: (listener: () => void) => () => void;
  getState: () => State;
}
