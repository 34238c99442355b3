/**
 * Every record that a phone may write, declared once. Types, schemas, blank rows, the wording of "Not saved" and
 * server/schema/generated/ follow from this. Run `npm run generate` after a change.
 */
import {TEXT_LIMITS} from '../limits.ts';
import {DEFAULT_INTEREST, type AlertKind, type Day, type Instant} from '../model.ts';
import type {Membership, Role, Status, WallClock} from '../model.ts';
import {crossed} from './crossed.ts';
import {
  byServer,
  fixed,
  fixedOrNull,
  guarded,
  instantByServer,
  nullable,
  optional,
  required,
  type Declaration,
} from './field.ts';
import * as is from './kinds.ts';

export const ENTITIES = {
  returnVisit: {
    table: 'return_visits',
    ops: ['create', 'update', 'delete'],
    fields: {
      alias: required(is.filledText(TEXT_LIMITS.alias)),
      locationText: required(is.filledText(TEXT_LIMITS.locationText)),
      area: nullable(is.text(TEXT_LIMITS.area)),
      lat: nullable(is.latitude),
      lng: nullable(is.longitude),
      contact: nullable(is.text(TEXT_LIMITS.contact)),
      language: optional(is.language, 'en'),
      bestTimes: optional(is.timeRanges, []),
      interest: optional(is.interest, DEFAULT_INTEREST),
      progressStage: optional(is.stage, 'initial'),
      notes: optional(is.text(TEXT_LIMITS.notes), ''),
      nextVisitAt: nullable(is.wallClock),
      nextTopic: nullable(is.text(TEXT_LIMITS.topic)),
      /** Read back as `status`. */
      archived: guarded(optional(is.flag, false)),
      crossed,
      ownerId: byServer<string>(),
      holderId: byServer<string>(),
      groupId: byServer<string | null>(null),
      /** When the running loan stops giving the holder sight, whether or not the job has run. */
      loanEndsAt: instantByServer<Instant | null>(null),
      status: byServer<Status>('active'),
      lastVisitAt: byServer<WallClock | null>(null),
      lastMetAt: byServer<WallClock | null>(null),
      /** When `nextVisitAt` was last written, which tells a visit that kept the plan from one that led to it. */
      plannedAt: instantByServer<Instant | null>(null),
      /** The day of `createdAt` on the owner's clock, so that every phone counts from the same day. */
      createdOn: byServer<Day>(),
      createdAt: instantByServer(),
      /** The latest of its fields' stamps. */
      updatedAt: instantByServer(),
      /** Drawn anew by any write to this RV or to a record under it. */
      revision: byServer<number>(),
    },
  },
  visit: {
    table: 'visits',
    ops: ['create', 'update', 'delete'],
    fields: {
      rvId: fixed(is.id),
      visitedAt: required(is.wallClock),
      outcome: required(is.outcome),
      partnerId: nullable(is.id),
      topic: nullable(is.text(TEXT_LIMITS.topic)),
      notes: nullable(is.text(TEXT_LIMITS.notes)),
      isIntroduction: optional(is.flag, false),
      isStudy: optional(is.flag, false),
      crossed,
      /** Set by an owner who puts back another's visit after a restore: whose it was, and so who may claim it. */
      claimantId: fixedOrNull(is.id),
      /** Null once that account is deleted, and until a visit that was put back is claimed. */
      publisherId: byServer<string | null>(),
      createdAt: instantByServer(),
      updatedAt: instantByServer(),
    },
  },
  user: {
    table: 'users',
    ops: ['update'],
    fields: {
      /** Empty until the profile is set up. */
      displayName: optional(is.filledText(TEXT_LIMITS.displayName), ''),
      homeArea: optional(is.text(TEXT_LIMITS.area), ''),
      homeLat: nullable(is.latitude),
      homeLng: nullable(is.longitude),
      languages: optional(is.languages, []),
      timeZone: optional(is.timeZone, 'UTC'),
      crossed,
      email: byServer<string>(),
      groupId: byServer<string | null>(null),
      role: byServer<Role>('publisher'),
      /** Null for someone who has never joined a group, or who left by choice. */
      membership: byServer<Membership | null>(null),
      /** Their last request to join was not accepted, so they were never a member of that group. */
      turnedDown: byServer<boolean>(false),
      createdAt: instantByServer(),
      updatedAt: instantByServer(),
    },
  },
  availabilitySlot: {
    table: 'availability_slots',
    ops: ['create', 'update', 'delete'],
    fields: {
      weekday: required(is.weekday),
      startMin: required(is.startMin),
      endMin: required(is.endMin),
      userId: byServer<string>(),
    },
  },
  alert: {
    table: 'alerts',
    ops: ['update'],
    fields: {
      readAt: nullable(is.instant),
      userId: byServer<string>(),
      rvId: byServer<string>(),
      kind: byServer<AlertKind>(),
      /** Holds no householder text; the app words the alert from its kind. */
      message: byServer<string>(),
      createdAt: instantByServer(),
    },
  },
  interventionNote: {
    table: 'intervention_notes',
    ops: ['create', 'update', 'delete'],
    fields: {
      rvId: fixed(is.id),
      text: required(is.filledText(TEXT_LIMITS.notes)),
      /** It asks the owner to delete the RV, and waits in their Inbox until they do. */
      asksToDelete: optional(is.flag, false),
      crossed,
      overseerId: byServer<string | null>(),
      createdAt: instantByServer(),
    },
  },
} satisfies Record<string, Declaration>;
