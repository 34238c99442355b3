/** Turns a change as a phone sent it into one that `app.push` can write. */
import {
  check,
  columnOf,
  FIELD_SCHEMAS,
  problem,
  values,
  type Change,
  type Entity,
  type Instant,
  type Op,
  type Problem,
} from '@rvt/rules';
import Joi from 'joi';
import type {Seen} from './seen.ts';

/** The type `app.change`. Its fields are named as columns. */
export interface StampedChange extends Seen {
  change_id: string;
  op: Op;
  entity: Entity;
  id: string;
  fields: Record<string, unknown>;
  stamp: Instant;
}

const changeSchema = Joi.object<Change>({
  changeId: values.uuid.required(),
  op: Joi.string().valid('create', 'update', 'delete').required(),
  entity: Joi.string()
    .valid(...Object.keys(FIELD_SCHEMAS))
    .required(),
  id: values.uuid.required(),
  fields: Joi.object().default({}),
  updatedAt: values.instant.required(),
  notBefore: values.instant,
  saw: Joi.array().items(values.fingerprint),
})
  .required()
  .label('A change');

/** Moved by the phone's clock error, raised to what it is known to follow, and never in the future. */
function stampOf({updatedAt, notBefore}: Change, sentAt: Instant, now: number): Instant {
  const corrected = Date.parse(updatedAt) + now - Date.parse(sentAt);
  return new Date(Math.min(now, Math.max(0, corrected, notBefore ? Date.parse(notBefore) : 0))).toISOString();
}

/** The zone's present offset as POSIX writes it, with the sign reversed. */
function fallbackZoneFor(timeZone: string): string {
  const offset = new Date().toLocaleString('en', {timeZone, timeZoneName: 'longOffset'}).replace(/.*GMT/, 'GMT');
  return offset.replace(/[+-]/, sign => (sign === '+' ? '-' : '+'));
}

function asColumns(fields: Record<string, unknown>): Record<string, unknown> {
  const columns = Object.fromEntries(Object.entries(fields).map(([name, value]) => [columnOf(name), value]));
  return typeof fields.timeZone === 'string' ? {...columns, fallback_zone: fallbackZoneFor(fields.timeZone)} : columns;
}

export function readChange(
  input: unknown,
  sentAt: Instant,
  now: number,
  seenBy: (change: Change) => Seen,
): StampedChange | Problem {
  const {value: change, problems} = check(changeSchema, input);
  let [refusal] = problems;
  if (!refusal) {
    const schema = FIELD_SCHEMAS[change.entity][change.op];
    if (!schema) {
      return problem('invalid.op', {field: 'op', op: change.op});
    }
    [refusal] = check(schema, change.fields).problems;
  }
  if (refusal) {
    return refusal;
  }
  const {changeId, op, entity, id, fields} = change;
  const stamp = stampOf(change, sentAt, now);
  return {
    change_id: changeId.toLowerCase(),
    op,
    entity,
    id: id.toLowerCase(),
    fields: asColumns(fields),
    stamp,
    ...seenBy(change),
  };
}
