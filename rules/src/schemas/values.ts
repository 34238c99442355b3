/** Single values, shared by the app's forms and the server's routes. */
import Joi from 'joi';
import {isDay, isWallClock} from '../days.ts';
import type {InvalidReason} from './check.ts';

const UNSTORABLE = /\0|\p{Surrogate}/u;
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;
const INSTANT = /^(.{16})(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** A string that passes `test`, or fails for `reason`. */
const checked = (reason: InvalidReason, test: (value: string) => boolean): Joi.StringSchema =>
  Joi.string().custom((value: string, helpers) => (test(value) ? value : helpers.error(reason)));

/** A character is at most two UTF-16 units, so a huge string is refused without being split. */
const isLongerThan = (value: string, limit: number): boolean => value.length > 2 * limit || [...value].length > limit;

const text = (limit: number): Joi.StringSchema =>
  checked('unstorable', value => !UNSTORABLE.test(value))
    .custom((value: string, helpers) => (isLongerThan(value, limit) ? helpers.error('too_long', {limit}) : value))
    .description(`Up to ${limit} characters`);

export const filledText = (limit: number): Joi.StringSchema =>
  text(limit).custom((value: string, helpers) => (VISIBLE.test(value) ? value : helpers.error('required')));

export const optionalText = (limit: number): Joi.StringSchema => text(limit).allow('');

export const uuid = checked('uuid', value => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(value)).description(
  'UUID',
);

export const fingerprint = checked('fingerprint', value => /^[\da-f-]{16,36}$/.test(value));

export const day = checked('day', isDay).description('YYYY-MM-DD');

export const wallClock = checked('wall_clock', isWallClock).description('YYYY-MM-DD or YYYY-MM-DDTHH:mm');

export const instant = checked('instant', value => isWallClock(INSTANT.exec(value)?.[1] ?? '')).description(
  'ISO 8601, with a zone',
);

export const language = checked('language', value => /^[a-z]{2,3}(-[A-Za-z\d]{2,8}){0,2}$/.test(value)).description(
  'BCP 47 code',
);

export const timeZone = checked('time_zone', value => {
  try {
    // Offsets such as +05:00 are not IANA names, and PostgreSQL reads their sign the other way round.
    return /^[A-Za-z]/.test(value) && Boolean(new Intl.DateTimeFormat('en', {timeZone: value}));
  } catch {
    return false;
  }
}).description('IANA name');

export const latitude = Joi.number().min(-90).max(90);
export const longitude = Joi.number().min(-180).max(180);
