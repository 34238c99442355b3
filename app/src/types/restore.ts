/** What the phone knows of a server that was restored from a backup. */
import type {Instant, Member} from '@rvt/rules';

/** What happened to an RV on this phone, without its text. It lets a lost edit be sent again as it was first made. */
export interface Trail {
  /** The stamp of each of the RV's fields that still holds what this phone wrote. */
  written: Record<string, Instant>;
  /** The fingerprints of the texts that this phone has seen replaced, latest last. */
  replaced: string[];
  /** The fingerprints of the texts that this phone typed into the RV's fields. */
  typed?: string[];
}

export interface Deletion {
  entity: 'returnVisit' | 'visit';
  id: string;
  rvId: string;
}

export type KnownMember = Pick<Member, 'id' | 'displayName' | 'role'>;

/** `members` is the admin alone, except on the admin's phone. */
export interface KnownGroup {
  id: string;
  createdBy: string;
  members: KnownMember[];
}

export interface RestoreNews {
  /** True until the user has put the news away. */
  unread: boolean;
  backupAt: Instant | null;
  /** The RVs of which something was sent again. */
  sentAgain: string[];
  /** What this user had deleted, and is there again. */
  back: Deletion[];
  /** The group as it was before the restore: null for none, and undefined on a phone that cannot say. */
  knew?: KnownGroup | null;
  /** The phone holds something that it has yet to compare with the server. */
  unsettled: boolean;
}
