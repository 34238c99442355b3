/** What the phone and the server say to each other. */
import type {
  Alert,
  AvailabilitySlot,
  Entity,
  Fields,
  InterventionNote,
  Op,
  ReturnVisit,
  Rows,
  User,
  Visit,
} from './entities/index.ts';
import type {Day, Group, Instant, Member, News, PartnerRequest, Transfer, TransferKind, WallClock} from './model.ts';

/** Raised by any change that the other side would refuse, drop or miss. Release 1.0.0 is 1, and names none. */
export const PROTOCOL = 2;
export const PROTOCOL_HEADER = 'protocol-version';

export interface Problem {
  code: string;
  /** A plain sentence for the user. It never repeats what they typed. */
  message: string;
  field?: string;
  /** What fills the sentence's gaps. `reason` tells apart the refusals that share a code. */
  params?: Record<string, string | number | undefined>;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignIn extends Tokens {
  user: User;
  isNew: boolean;
}

/** `GET /config`: what the app needs to know before anyone signs in. */
export interface PublicConfig {
  /** In the demo, the address of its sample user. Null on a real server. */
  demoEmail: string | null;
  /** False where sign-in codes are printed in the server's terminal instead. */
  sendsMail: boolean;
  /** Whether a newcomer needs a join code. */
  byInvitation: boolean;
  sentryDsn: string | null;
  mapboxToken: string | null;
}

/**
 * `GET /sync`, read from one snapshot. An RV comes whole, with every record
 * under it that the caller may see, and replaces the phone's copy.
 */
export interface Pull {
  cursor: Instant;
  databaseId: string;
  /** `checksumOf` the account's revision and that of every RV in sight, sent or not. */
  checksum: number;
  /**
   * Set when the reply holds the account's lists whole: `members`, `availabilitySlots`, `news`, and the transfers and
   * partner requests addressed to the caller about RVs out of their sight. Null when none changed.
   */
  accountRevision: number | null;
  me: User;
  group: Group | null;
  members: Member[];
  availabilitySlots: AvailabilitySlot[];
  /** Newest first. */
  news: News[];
  returnVisits: ReturnVisit[];
  visits: Visit[];
  transfers: Transfer[];
  partnerRequests: PartnerRequest[];
  alerts: Alert[];
  interventionNotes: InterventionNote[];
}

export interface ChangeTo<E extends Entity> {
  changeId: string;
  op: Op;
  entity: E;
  id: string;
  fields: Partial<Fields[E]>;
  /** On the phone's clock. */
  updatedAt: Instant;
  /** On the server's clock: the latest stamp that this change is known to follow. */
  notBefore?: Instant;
  /** What its author had before them, as crossing.ts writes it. Text that is not in here outlives the change. */
  saw?: string[];
}
export type Change = {[E in Entity]: ChangeTo<E>}[Entity];

export interface Push {
  sentAt: Instant;
  changes: Change[];
}

export interface ChangeResult {
  changeId: string;
  status: 200 | 400 | 403 | 404 | 409;
  /** With 200: the stamp that the change was given. A resend gets the first one. */
  stamp?: Instant;
  /** With 200: the merged row, while it exists and the caller may see it. */
  row?: Rows[Entity];
  error?: Problem;
}

/** `GET /restores`. The database may lack what was written between the two times. */
export interface Restore {
  takenAt: Instant;
  restoredAt: Instant;
  /** The host said that the old server had stayed stopped since the backup. */
  moved: boolean;
}

export interface TransferProposal {
  rvId: string;
  toId: string;
  kind: TransferKind;
  endsAt?: Day | null;
  reason?: string | null;
}

export type TransfersProposal = Omit<TransferProposal, 'rvId'> & {rvIds: string[]};

export interface AreasChange {
  add?: string[];
  remove?: string[];
}

export interface InvitationMove {
  proposedAt: WallClock;
  message?: string | null;
}

export interface PartnerInvitation {
  rvId: string;
  toId: string;
  proposedAt?: WallClock | null;
  message?: string | null;
}

export interface Partner {
  userId: string;
  displayName: string;
  score: number;
  parts: {distance: number; overlap: number; language: number};
  availabilityKnown: boolean;
}
