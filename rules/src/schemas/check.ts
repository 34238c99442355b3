import type Joi from 'joi';
import {PROBLEMS} from '../problems.ts';
import type {Problem} from '../protocol.ts';
import {problem} from '../wording.ts';

/** What a rule of ours passes to `helpers.error`, or names its pattern. */
export type InvalidReason = keyof typeof PROBLEMS.invalid;

const JOI_REASONS: Record<string, InvalidReason> = {
  'any.required': 'required',
  'string.empty': 'required',
  'string.max': 'too_long',
  'array.max': 'too_many',
  'string.email': 'email',
  'object.unknown': 'unknown_field',
};

const prepared = new WeakMap<Joi.Schema, Joi.Schema>();

/** Joi checks preferences each time they are passed, so each schema gets them once. */
function withPreferences(schema: Joi.Schema): Joi.Schema {
  let ready = prepared.get(schema);
  if (!ready) {
    ready = schema.prefs({convert: false, errors: {wrap: {label: false}}});
    prepared.set(schema, ready);
  }
  return ready;
}

/** Joi's other rules, such as a wrong type, are broken only by a program, and keep joi's own words. */
function toProblem({message, path, type, context = {}}: Joi.ValidationErrorItem): Problem {
  const {label, limit, name} = context;
  const field = (path[0] ?? context.field)?.toString();
  const reason: string = type === 'string.pattern.name' ? name : (JOI_REASONS[type] ?? type);
  return reason in PROBLEMS.invalid
    ? problem(`invalid.${reason as InvalidReason}`, {field, label, ...(limit && {limit})})
    : {code: 'invalid', message, field};
}

/** Checks input strictly: `"50"` is not 50. A form asks for `every` problem, and a route for the first. */
export function check<T>(schema: Joi.Schema<T>, input: unknown, every = false): {value: T; problems: Problem[]} {
  const {value, error} = withPreferences(schema).validate(input, every ? {abortEarly: false} : undefined);
  return {value, problems: error?.details.map(toProblem) ?? []};
}
