import type Joi from 'joi';
import type {Problem} from '../protocol.ts';

/** None of these quotes the value, which may be a householder's text. */
const MESSAGES: Joi.LanguageMessages = {
  'any.required': '{{#label}} must be filled in.',
  'string.empty': '{{#label}} must be filled in.',
  'string.email': '{{#label}} must look like name@example.org.',
  'object.unknown': '{{#label}} is not a field that can be set.',
  'text.blank': '{{#label}} must be filled in.',
  'text.long': '{{#label}} can hold up to {{#limit}} characters.',
  'text.unstorable': '{{#label}} holds a character that cannot be stored.',
  'id.format': '{{#label}} must be a UUID.',
  'day.format': '{{#label}} must be a real date, written as YYYY-MM-DD.',
  'wallClock.format': '{{#label}} must be a real date, written as YYYY-MM-DD or YYYY-MM-DDTHH:mm.',
  'instant.format': '{{#label}} must be a real time with a zone, such as 2027-01-31T09:00:00Z.',
  'language.format': '{{#label}} must be a language code, such as en or pt-BR.',
  'timeZone.unknown': '{{#label}} must be an IANA time zone, such as Europe/London.',
  'pin.half': 'A pin needs both its latitude and its longitude.',
};

const prepared = new WeakMap<Joi.Schema, Joi.Schema>();

/** Joi compiles messages each time they are passed, so each schema gets them once. */
function withPreferences(schema: Joi.Schema): Joi.Schema {
  let ready = prepared.get(schema);
  if (!ready) {
    ready = schema.prefs({convert: false, messages: MESSAGES, errors: {wrap: {label: false}}});
    prepared.set(schema, ready);
  }
  return ready;
}

export interface FieldProblem extends Problem {
  /** Joi's name for the broken rule, from which a form words its own message. */
  rule: string;
  limit?: number;
}

/** Checks input strictly: `"50"` is not 50. A form asks for `every` problem, and a route for the first. */
export function check<T>(schema: Joi.Schema<T>, input: unknown, every = false): {value: T; problems: FieldProblem[]} {
  const {value, error} = withPreferences(schema).validate(input, every ? {abortEarly: false} : undefined);
  const problems = (error?.details ?? []).map(({message, path, type, context}) => ({
    code: 'invalid',
    message,
    field: (path[0] ?? context?.field)?.toString(),
    rule: type,
    limit: context?.limit,
  }));
  return {value, problems};
}
