/** Plain values, and the records that only the server writes. Those that a phone writes are in entities/. */

/** A calendar date with no zone: `YYYY-MM-DD`. */
export type Day = string;
/** The clock at a door, with no zone: a Day, plus `THH:mm` where a time was given. */
export type WallClock = string;
/** A UTC instant, as `Date.toISOString` writes it. */
export type Instant = string;

export const INTEREST_LEVELS = [25, 50, 75, 100] as const;
export type Interest = (typeof INTEREST_LEVELS)[number];
export const DEFAULT_INTEREST: Interest = 50;

export const PROGRESS_STAGES = ['initial', 'interested', 'regular_discussion', 'study_offered', 'bible_study'] as const;
export type ProgressStage = (typeof PROGRESS_STAGES)[number];

export const STATUSES = ['active', 'dormant', 'inactive', 'archived'] as const;
export type Status = (typeof STATUSES)[number];

export const OUTCOMES = ['met', 'not_home', 'declined'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const TRANSFER_KINDS = ['temporary', 'permanent'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];
export type TransferState =
  'proposed' | 'accepted' | 'introduced' | 'completed' | 'declined' | 'cancelled' | 'returned';

export const TRANSFER_ACTIONS = ['approve', 'accept', 'decline', 'cancel', 'return'] as const;
export type TransferAction = (typeof TRANSFER_ACTIONS)[number];

export const MEMBER_ACTIONS = ['approve', 'decline', 'remove', 'promote', 'demote'] as const;
export type MemberAction = (typeof MEMBER_ACTIONS)[number];

export type AlertKind = 'dormant' | 'inactive' | 'transfer_due' | 'suggestion';

export type Role = 'publisher' | 'overseer';
export type Membership = 'pending' | 'active' | 'removed';

/** Weekday 0 is Sunday. Minutes count from midnight, and the end is exclusive. */
export interface TimeRange {
  weekday: number;
  startMin: number;
  endMin: number;
}

export interface Group {
  id: string;
  name: string;
  /** The admin's alone; null for everyone else. */
  joinCode: string | null;
  /** The admin: the founder, or whoever the group was handed to. */
  createdBy: string;
  areas: string[];
  /** From a restore until the admin confirms the members, everyone sees only their own RVs. */
  paused: boolean;
  createdAt: Instant;
}

export interface Member {
  id: string;
  displayName: string;
  role: Role;
  membership: Membership;
  /** For overseers, whose dashboard lists uncovered areas; null for everyone else. */
  homeArea: string | null;
  /** For the admin, while this person asks to join; otherwise null. */
  email: string | null;
}

/** Ids and names are null once that account is deleted. */
interface Addressed {
  id: string;
  rvId: string;
  fromId: string | null;
  fromName: string | null;
  toId: string | null;
  toName: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Transfer extends Addressed {
  kind: TransferKind;
  /** A loan's last day. */
  endsAt: Day | null;
  /** A suggestion's reason is null for its recipient. */
  reason: string | null;
  state: TransferState;
  suggestedBy: string | null;
  /** Null only on a suggestion that the owner has not approved. */
  ownerApprovedAt: Instant | null;
  /** The day of acceptance on the owner's clock: the earliest date for the introduction. */
  acceptedOn: Day | null;
  /** Shared by the transfers that were proposed together. Null for one that was proposed alone. */
  proposalId: string | null;
}

/** `ended`: the RV was archived or handed over, its sender's loan ended, or one of the two left the group. */
export type InvitationEnding = 'withdrawn' | 'moved' | 'expired' | 'ended';

export interface PartnerRequest extends Addressed {
  proposedAt: WallClock | null;
  message: string | null;
  state: 'pending' | 'accepted' | 'declined' | 'cancelled';
  /** Why it was cancelled. */
  ending: InvitationEnding | null;
  /** The time of the invitation that this one replaced. */
  movedFrom: WallClock | null;
}

export type StandingNews =
  'approved' | 'turned_down' | 'removed' | 'group_ended' | 'made_overseer' | 'stood_down' | 'made_admin';
export type TransferNews = 'handed_over' | 'you_ended_loan' | 'other_ended_loan' | 'loan_cut_short';
export type DeletionNews =
  'transfer_deleted' | 'suggestion_deleted' | 'invitation_deleted' | 'deleted_as_asked' | 'not_deleted';

/** What happened to a user, where no other record of theirs says so. It holds nothing about any householder. */
export interface News {
  id: string;
  userId: string;
  /** The last four are no Inbox items themselves. They keep another there, or carry its read mark. */
  kind: StandingNews | TransferNews | DeletionNews | 'asked_to_join' | 'withdrawn' | 'note' | 'seen';
  /** With news of the user's own standing. */
  groupName: string | null;
  /** The other person in it. Null once that account is deleted. */
  otherId: string | null;
  /** The transfer, invitation or note that it tells of. */
  subjectId: string | null;
  /** With `seen`: the key of an Inbox item that was read on one of the user's phones. */
  card: string | null;
  readAt: Instant | null;
  createdAt: Instant;
}
