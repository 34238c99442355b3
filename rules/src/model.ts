/** The records as they cross the wire and rest on the phone. */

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

export const MEMBER_ACTIONS = ['approve', 'remove', 'promote', 'demote'] as const;
export type MemberAction = (typeof MEMBER_ACTIONS)[number];

export type Role = 'publisher' | 'overseer';
export type Membership = 'pending' | 'active' | 'removed';

/** Weekday 0 is Sunday. Minutes count from midnight, and the end is exclusive. */
export interface TimeRange {
  weekday: number;
  startMin: number;
  endMin: number;
}

export interface User {
  id: string;
  email: string;
  /** Empty until the profile is set up. */
  displayName: string;
  homeArea: string;
  homeLat: number | null;
  homeLng: number | null;
  languages: string[];
  timeZone: string;
  groupId: string | null;
  role: Role;
  /** Null for someone who has never joined a group, or who left by choice. */
  membership: Membership | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Group {
  id: string;
  name: string;
  /** The admin's alone; null for everyone else. */
  joinCode: string | null;
  /** The admin: the founder, or whoever the group was handed to. */
  createdBy: string;
  areas: string[];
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

export interface AvailabilitySlot extends TimeRange {
  id: string;
  userId: string;
}

export interface ReturnVisit {
  id: string;
  ownerId: string;
  holderId: string;
  groupId: string | null;
  /** When the running loan stops giving the holder sight, whether or not the job has run. */
  loanEndsAt: Instant | null;
  alias: string;
  locationText: string;
  area: string | null;
  lat: number | null;
  lng: number | null;
  contact: string | null;
  language: string;
  bestTimes: TimeRange[];
  interest: Interest;
  progressStage: ProgressStage;
  status: Status;
  notes: string;
  lastVisitAt: WallClock | null;
  lastMetAt: WallClock | null;
  nextVisitAt: WallClock | null;
  /** The day of `createdAt` on the owner's clock, so that every phone counts from the same day. */
  createdOn: Day;
  createdAt: Instant;
  /** The latest of its fields' stamps. */
  updatedAt: Instant;
  /** Drawn anew by any write to this RV or to a record under it. */
  revision: number;
}

export interface Visit {
  id: string;
  rvId: string;
  /** Null once that account is deleted. */
  publisherId: string | null;
  partnerId: string | null;
  visitedAt: WallClock;
  topic: string | null;
  outcome: Outcome;
  isIntroduction: boolean;
  notes: string | null;
  createdAt: Instant;
  updatedAt: Instant;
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
}

export interface PartnerRequest extends Addressed {
  proposedAt: WallClock | null;
  message: string | null;
  state: 'pending' | 'accepted' | 'declined' | 'cancelled';
}

export interface Alert {
  id: string;
  userId: string;
  rvId: string;
  kind: 'dormant' | 'inactive' | 'transfer_due' | 'suggestion';
  /** Holds no householder text; the app words the alert from its kind. */
  message: string;
  readAt: Instant | null;
  createdAt: Instant;
}

export interface InterventionNote {
  id: string;
  rvId: string;
  overseerId: string | null;
  text: string;
  createdAt: Instant;
}
