/**
 * The changes that give a restored server what a remnant has and it lacks. Each field goes with the stamp that it had,
 * as near as the phone can tell, so the usual merge keeps whatever is newer, and keeps the text that loses.
 */
import {fingerprintOf, writableNames, type Change, type Entity, type Instant} from '@rvt/rules';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import type {Account, RvRecord} from '../../types';
import type {AccountRemnant, Remnant, Row} from './remnants';
import {rvRowOf} from './trail';

export type Repair = Omit<Change, 'changeId'>;

/** The server takes it for someone whom it does not know. */
const NOBODY = '00000000-0000-0000-0000-000000000000';
/** How long a change may have waited on the phone, and so have missed a backup that is later than its stamp. */
const WAITED_MS = 14 * 24 * 60 * 60_000;
const PINS = [
  ['lat', 'lng'],
  ['homeLat', 'homeLng'],
];

interface Comparison {
  entity: Entity;
  ours: Row;
  theirs: Row | undefined;
  /** Undefined for a field that the server cannot lack. */
  stampOf: (name: string) => Instant | undefined;
  replaced: string[];
}

const repair = (
  {entity, ours}: Comparison,
  op: Change['op'],
  fields: object,
  at: Instant,
  saw: string[] = [],
): Repair => ({op, entity, id: ours.id, fields, updatedAt: at, notBefore: at, saw}) as Repair;

const lastWritten = ({createdAt, updatedAt}: Row): Instant => updatedAt ?? createdAt;

function updates(row: Comparison): Repair[] {
  const {entity, ours, theirs, stampOf, replaced} = row;
  // A date that was planned anew is owed again, though it reads the same.
  const isReplanned = (name: string): boolean =>
    name === 'nextVisitAt' && !!ours[name] && (ours.plannedAt as Instant) > (theirs!.plannedAt as Instant);
  // With no row to compare, a field that has not changed since it was made needs nothing beyond the create.
  const differs = (name: string): boolean =>
    theirs
      ? !isEqual(ours[name], theirs[name]) || isReplanned(name)
      : stampOf(name)! > ours.createdAt && (name !== 'archived' || !!ours[name]);
  const names = writableNames(entity, 'update').filter(name => name in ours && stampOf(name) && differs(name));
  // Archiving can be refused for reasons of its own, and must not take the rest along.
  const sets = groupBy(names, name => `${stampOf(name)} ${name === 'archived'}`);
  const unsettled = (ours.crossed ?? []).map(({field, text}) => fingerprintOf(ours.id, field, text));
  const saw = replaced.filter(fingerprint => !unsettled.includes(fingerprint));
  return sortBy(Object.keys(sets)).map(key => {
    const set = sets[key]!;
    const fields = pick(ours, [...set, ...PINS.filter(pin => pin.some(half => set.includes(half))).flat()]);
    return repair(row, 'update', fields, stampOf(set[0]!)!, saw);
  });
}

/** Stamped just before it was, a text that had lost loses again, and so is kept. */
const crossedTexts = (row: Comparison): Repair[] =>
  (row.ours.crossed ?? [])
    .filter(({field, text}) => !row.theirs?.crossed?.some(kept => kept.field === field && kept.text === text))
    .map(({field, text, at}) => repair(row, 'update', {[field]: text}, new Date(Date.parse(at) - 1).toISOString()));

const creation = (row: Comparison, more = {}): Repair =>
  repair(row, 'create', {...pick(row.ours, writableNames(row.entity, 'create')), ...more}, row.ours.createdAt);

const earlier = (stamp: Instant, limit: Instant | null): Instant => (limit && limit < stamp ? limit : stamp);

/** `restored` is undefined for an RV that the server lacks, or does not show to this user. */
export function repairsOf(remnant: Remnant, restored: RvRecord | undefined, {me, group, members}: Account): Repair[] {
  const {owned, rv, trail, pulledAt, gap} = remnant;
  const {replaced} = trail;
  // Where the server cannot be asked, what is well older than the backup is taken to be in it.
  const isNews = (stamp: Instant): boolean =>
    owned || !!restored || !gap!.backupAt || Date.parse(stamp) > Date.parse(gap!.backupAt) - WAITED_MS;

  const rvRow: Comparison = {
    entity: 'returnVisit',
    ours: rv,
    theirs: restored && rvRowOf(restored),
    replaced,
    stampOf(name) {
      const pulled = gap!.ahead || !restored ? earlier(lastWritten(rv), pulledAt) : undefined;
      const known = trail.written[name] ?? pulled;
      const stamp = known && name === 'nextVisitAt' ? ((rv.plannedAt as Instant | null) ?? known) : known;
      return stamp && isNews(stamp) ? stamp : undefined;
    },
  };
  const under = (entity: Entity, ours: Row, rows: Row[] = []): Comparison => ({
    entity,
    ours,
    theirs: rows.find(({id}) => id === ours.id),
    replaced,
    // A note does not say when it was corrected.
    stampOf: () => ours.updatedAt ?? pulledAt ?? ours.createdAt,
  });
  const whole = (row: Comparison, isLacking: boolean, more?: object): Repair[] => [
    ...(isLacking ? [creation(row, more)] : []),
    ...updates(row),
    ...crossedTexts(row),
  ];

  function visitRepairs(visit: Row): Repair[] {
    // During a pause the members are withheld, and the server leaves out a partner whom it does not know.
    const hasPartner = group?.paused || members.some(({id}) => id === visit.partnerId);
    const known = restored?.visits.find(({id}) => id === visit.id);
    const partnerId = hasPartner ? visit.partnerId : (known?.partnerId ?? null);
    const row = under('visit', {...visit, partnerId}, restored?.visits);
    if (visit.publisherId === me.id) {
      // A create that meets the owner's copy is refused, and the visit is then claimed.
      return whole(row, known?.publisherId !== me.id, {claimantId: null});
    }
    return known ? [] : [creation(row, {claimantId: visit.publisherId ?? visit.claimantId ?? NOBODY})];
  }

  const noteRepairs = (note: Row): Repair[] => {
    const row = under('interventionNote', note, restored?.interventionNotes);
    return row.theirs ? whole(row, false) : [creation(row), ...crossedTexts(row)];
  };

  return [
    ...whole(rvRow, owned && !restored),
    ...sortBy(remnant.visits, 'createdAt')
      .filter(visit => isNews(lastWritten(visit)))
      .flatMap(visitRepairs),
    ...remnant.notes.filter(note => isNews(note.createdAt)).flatMap(noteRepairs),
  ];
}

export function accountRepairsOf({me, availabilitySlots, pulledAt}: AccountRemnant, restored: Account): Repair[] {
  const stamp = earlier(lastWritten(me), pulledAt);
  const profile: Comparison = {
    entity: 'user',
    ours: me,
    theirs: restored.me,
    replaced: [],
    // The phone sends its zone by itself, and a profile that was never set up has nothing to give.
    stampOf: name => (name === 'timeZone' || !me.displayName ? undefined : stamp),
  };
  const lacking = availabilitySlots.filter(slot => !restored.availabilitySlots.some(({id}) => id === slot.id));
  return [
    ...updates(profile),
    ...crossedTexts(profile),
    ...lacking.map(slot => creation({...profile, entity: 'availabilitySlot', ours: {...slot, createdAt: stamp}})),
  ];
}
