/** Turns a change as a phone sent it into one that `app.push` can write. */
import {
  check,
  columnOf,
  ENTITY_NAMES,
  FIELD_SCHEMAS,
  fieldsOf,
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
  names: string[];
  stamp: Instant;
}

/** When a batch came, and how far behind the phone's clock then was. In milliseconds. */
interface Arrival {
  now: number;
  clockError: number;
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
function stampOf({updatedAt, notBefore}: Change, {now, clockError}: Arrival): Instant {
  const corrected = Date.parse(updatedAt) + clockError;
  return new Date(Math.min(now, Math.max(0, corrected, notBefore ? Date.parse(notBefore) : 0))).toISOString();
}

/** The zone's present offset as POSIX writes it, with the sign reversed. */
function fallbackZoneFor(timeZone: string): string {
  const offset = new Date().toLocaleString('en', {timeZone, timeZoneName: 'longOffset'}).replace(/.*GMT/, 'GMT');
  return offset.replace(/[+-]/, sign => (sign === '+' ? '-' : '+'));
}

const COLUMNS = new Map(ENTITY_NAMES.flatMap(fieldsOf).map(({name}) => [name, columnOf(name)]));

function asColumns(fields: Record<string, unknown>): Record<string, unknown> {
  const columns: Record<string, unknown> = {};
  for (const name in fields) {
    columns[COLUMNS.get(name)!] = fields[name];
  }
  if (typeof fields.timeZone === 'string') {
    columns.fallback_zone = fallbackZoneFor(fields.timeZone);
  }
  return columns;
}

export function readChange(
  input: unknown,
  arrival: Arrival,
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
  const columns = asColumns(fields);
  return {
    change_id: changeId.toLowerCase(),
    op,
    entity,
    id: id.toLowerCase(),
    fields: columns,
    names: Object.keys(columns),
    stamp: stampOf(change, arrival),
    ...seenBy(change),
  };
}
