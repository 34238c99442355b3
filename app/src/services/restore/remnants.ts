/** As much of the phone's copy as a restored server may need. No screen reads it. */
import {fingerprintOf, hasEnded, type AvailabilitySlot, type Instant, type Crossable} from '@rvt/rules';
import pick from 'lodash/pick';
import type {About, RvRecord} from '../../types';
import type {KnownGroup, Trail} from '../../types/restore';
import {UNKNOWN_REVISION} from '../store/records';
import type {Replica} from '../store/replica';
import {NO_TRAIL, rvRowOf} from './trail';

export type Row = Crossable & {createdAt: Instant; updatedAt?: Instant} & Record<string, unknown>;

/** How a phone's copy stands to the backup. */
export interface Gap {
  /** Null when the server has no restore to account for being another. */
  backupAt: Instant | null;
  /** The last pull came after the backup. Otherwise the server is only missing what the phone wrote since. */
  ahead: boolean;
}

interface Dated {
  /** The last pull, on the server's clock. */
  pulledAt: Instant | null;
  /** The server has acknowledged a change to it since then. */
  written: boolean;
  /** Set once the server turns out to be another. */
  gap?: Gap;
}

export interface Remnant extends Dated {
  owned: boolean;
  /** For "Not saved". Never kept of an RV that the user only oversaw. */
  about?: About;
  rv: Row;
  visits: Row[];
  notes: Row[];
  /** The ids of the transfers of an own RV that were declined, cancelled or returned. */
  ended: string[];
  trail: Trail;
}

export interface AccountRemnant extends Dated {
  me: Row;
  availabilitySlots: AvailabilitySlot[];
}

/** Of another's RV, only what this user wrote: null when that is nothing. */
export function remnantOf(record: RvRecord, {account: {me}, progress}: Replica): Remnant | null {
  const {rv, trail = NO_TRAIL} = record;
  const owned = rv.ownerId === me.id;
  const visits = record.visits.filter(({publisherId}) => owned || publisherId === me.id);
  const notes = record.interventionNotes.filter(({overseerId}) => overseerId === me.id);
  const written = Object.keys(trail.written);
  const crossed = rv.crossed?.filter(({field, text}) => trail.typed?.includes(fingerprintOf(rv.id, field, text)));
  if (!owned && visits.length + notes.length + written.length + (crossed?.length ?? 0) === 0) {
    return null;
  }
  const row = rvRowOf(record);
  return {
    pulledAt: progress.pulledAt ?? null,
    written: rv.revision === UNKNOWN_REVISION,
    owned,
    about: owned || rv.holderId === me.id ? {alias: rv.alias, own: owned} : undefined,
    rv: owned ? row : {...pick(row, written), ...pick(rv, 'id', 'createdAt', 'updatedAt'), crossed},
    visits,
    notes,
    ended: owned ? record.transfers.filter(hasEnded).map(({id}) => id) : [],
    trail,
  };
}

export function accountRemnantOf({account: {me, availabilitySlots}, progress}: Replica): AccountRemnant {
  const written = progress.accountRevision === UNKNOWN_REVISION;
  const updatedAt = (written && progress.lastStamp) || me.updatedAt;
  return {pulledAt: written ? null : (progress.pulledAt ?? null), written, me: {...me, updatedAt}, availabilitySlots};
}

export function knownGroupOf({account: {me, group, members}}: Replica): KnownGroup | null | undefined {
  if (!group || me.membership !== 'active') {
    return me.membership === 'active' ? undefined : null;
  }
  const known = members.filter(
    ({id, membership}) => membership === 'active' && (me.id === group.createdBy || id === group.createdBy),
  );
  return {
    ...pick(group, 'id', 'createdBy'),
    members: known.map(member => pick(member, 'id', 'displayName', 'role')),
  };
}
