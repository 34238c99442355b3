/** Keeps each record's trail. It goes with its record. */
import {fingerprintOf, replacedIn, type Change, type Entity, type Instant, type Crossable} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';
import type {RvRecord} from '../../types';
import type {Trail} from '../../types/restore';

/** A text that drops off the end is merely kept on the record once more, if a backup brings it back. */
const MOST_REPLACED = 60;

export const NO_TRAIL: Trail = {written: {}, replaced: []};

export const rvRowOf = ({rv}: RvRecord): RvRecord['rv'] & Record<string, unknown> => ({
  ...rv,
  archived: rv.status === 'archived',
});

const withMore = (replaced: string[], more: readonly string[]): string[] =>
  more.length > 0 ? union(replaced, more).slice(-MOST_REPLACED) : replaced;

function goneFrom(entity: Entity, before: Crossable[], after: Crossable[]): string[] {
  const rows = new Map(after.map(row => [row.id, row as Crossable & Record<string, unknown>]));
  return before.flatMap(row => {
    const now = rows.get(row.id);
    if (!now) {
      return [];
    }
    const settled = (row.crossed ?? []).filter(kept => !now.crossed?.some(still => isEqual(still, kept)));
    const overwritten = replacedIn(
      entity,
      row.id,
      row,
      pickBy(row, (value, name) => now[name] !== value),
    );
    return [...overwritten, ...settled.map(({field, text}) => fingerprintOf(row.id, field, text))];
  });
}

/** A record from a pull, which takes over the trail of the copy that it replaces. */
export function followingOn(before: RvRecord | undefined, pulled: RvRecord): RvRecord {
  if (!before) {
    return pulled;
  }
  const {written, replaced} = before.trail ?? NO_TRAIL;
  const gone =
    before.rv.revision === pulled.rv.revision
      ? []
      : [
          ...goneFrom('returnVisit', [before.rv], [pulled.rv]),
          ...goneFrom('visit', before.visits, pulled.visits),
          ...goneFrom('interventionNote', before.interventionNotes, pulled.interventionNotes),
        ];
  if (!before.trail && gone.length === 0) {
    return pulled;
  }
  const [was, is] = [rvRowOf(before), rvRowOf(pulled)];
  const standing = pickBy(written, (_, name) => isEqual(was[name], is[name]));
  return {...pulled, trail: {...before.trail, written: standing, replaced: withMore(replaced, gone)}};
}

/** A record that has taken in an acknowledged change. */
export function leavingTrail(record: RvRecord, {op, entity, id, fields, saw = []}: Change, stamp: Instant): RvRecord {
  if (op !== 'update') {
    return record;
  }
  const {written, replaced, typed = []} = record.trail ?? NO_TRAIL;
  const own = entity === 'returnVisit' ? fields : {};
  const stamps = mapValues(own as object, () => stamp);
  const trail: Trail = {
    written: Object.assign({}, written, stamps),
    replaced: withMore(replaced, saw),
    typed: withMore(typed, replacedIn(entity, id, own, own)),
  };
  return Object.assign({}, record, {trail});
}
