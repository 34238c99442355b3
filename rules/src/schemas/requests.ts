/** The bodies of the calls that need the network. */
import Joi from 'joi';
import {asciiDigits} from '../digits.ts';
import {LIMITS, TEXT_LIMITS} from '../limits.ts';
import {TRANSFER_KINDS} from '../model.ts';
import type {InvalidReason} from './check.ts';
import {day, filledText, optionalText, uuid, wallClock} from './values.ts';

/** What pasting brings along unseen: direction marks, zero-width spaces, soft hyphens. */
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
/** Joi lets these pass in an address, since they are not ASCII. */
const UNPRINTABLE = /[\p{Cc}\p{Z}\p{Surrogate}]/u;

/** One spelling for an address, whatever keyboard or clipboard it came from. */
export const tidyEmail = (typed: string): string =>
  typed.replace(INVISIBLE, '').normalize('NFKC').trim().toLowerCase().normalize('NFKC');

/** People type these by hand, so their case and spacing are tidied. Nothing else is ever repaired. */
const typed = Joi.string().prefs({convert: true}).trim();

export const emailAddress = typed
  .max(TEXT_LIMITS.email)
  .custom((value: string, helpers) => {
    const email = tidyEmail(value);
    return UNPRINTABLE.test(email) ? helpers.error('email') : email;
  })
  .email({tlds: false});

const email = emailAddress.required();

const typedCode = (format: RegExp, reason: InvalidReason): Joi.StringSchema =>
  typed
    .replace(INVISIBLE, '')
    .replace(/[\s\u2010-\u2015-]/g, '')
    .custom((value: string) => asciiDigits(value.normalize('NFKC')).toUpperCase())
    .pattern(format, reason);

const joinCode = typedCode(/^[A-Z\d]{8}$/, 'join_code');

export const codeRequest = Joi.object({email, joinCode: joinCode.empty(['', null])});

export const verifyRequest = Joi.object({email, code: typedCode(/^\d{6}$/, 'code').required()});

export const groupRequest = Joi.object({name: filledText(TEXT_LIMITS.groupName).required()});

export const joinRequest = Joi.object({joinCode: joinCode.required()});

const areas = Joi.array().max(LIMITS.areasPerGroup).items(filledText(TEXT_LIMITS.area));

export const areasRequest = Joi.object({areas: areas.required()});

export const areasChange = Joi.object({add: areas, remove: areas});

const addressed = Joi.object({rvId: uuid.required(), toId: uuid.required()});
const message = optionalText(TEXT_LIMITS.message).allow(null);

const terms = {
  kind: Joi.string()
    .valid(...TRANSFER_KINDS)
    .required(),
  endsAt: Joi.when('kind', {
    is: 'temporary',
    then: day.required(),
    otherwise: Joi.allow(null).custom((_, helpers) => helpers.error('end_date')),
  }),
  reason: message,
};
const several = Joi.array()
  .min(1)
  .max(LIMITS.transfersAtOnce)
  .items(uuid)
  .unique((a: string, b: string) => a.toLowerCase() === b.toLowerCase())
  .required();

export const transferRequest = addressed.keys(terms);

export const transfersRequest = Joi.object({toId: uuid.required(), rvIds: several, ...terms});

export const transfersStep = Joi.object({ids: several});

export const partnerRequest = addressed.keys({proposedAt: wallClock.allow(null), message});

export const moveRequest = Joi.object({proposedAt: wallClock.required(), message});
