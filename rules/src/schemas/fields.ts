/** The fields that a phone may write, for each entity and operation. */
import Joi from 'joi';
import {LIMITS, TEXT_LIMITS} from '../limits.ts';
import {INTEREST_LEVELS, OUTCOMES, PROGRESS_STAGES} from '../model.ts';
import type {Entity, Op} from '../protocol.ts';
import {filledText, instant, language, latitude, longitude, optionalText, timeZone, uuid, wallClock} from './values.ts';

const minute = Joi.number().integer().min(0).max(1440);

const requiring = (fields: Joi.ObjectSchema, ...names: string[]): Joi.ObjectSchema =>
  fields.fork(names, field => field.required());

const rangeFields = Joi.object({
  weekday: Joi.number().integer().min(0).max(6),
  startMin: minute,
  endMin: minute.greater(Joi.ref('startMin', {adjust: start => start ?? 0})),
});

const timeRange = requiring(rangeFields, 'weekday', 'startMin', 'endMin');

export const timeRanges = Joi.array().max(LIMITS.timeRanges).items(timeRange);

/** A pin is one field: both halves come together, as numbers or as nulls. */
const withPin = (fields: Joi.ObjectSchema, lat: string, lng: string): Joi.ObjectSchema =>
  fields
    .keys({[lat]: latitude.allow(null), [lng]: longitude.allow(null)})
    .custom((value: Record<string, unknown>, helpers) =>
      typeof value[lat] === typeof value[lng]
        ? value
        : helpers.error('pin.half', {field: typeof value[lat] === 'number' ? lng : lat}),
    );

export const returnVisitFields = withPin(
  Joi.object({
    alias: filledText(TEXT_LIMITS.alias),
    locationText: filledText(TEXT_LIMITS.locationText),
    area: optionalText(TEXT_LIMITS.area).allow(null),
    contact: optionalText(TEXT_LIMITS.contact).allow(null),
    language,
    bestTimes: timeRanges,
    interest: Joi.number().valid(...INTEREST_LEVELS),
    progressStage: Joi.string().valid(...PROGRESS_STAGES),
    notes: optionalText(TEXT_LIMITS.notes),
    nextVisitAt: wallClock.allow(null),
    archived: Joi.boolean(),
  }),
  'lat',
  'lng',
);

export const visitFields = Joi.object({
  visitedAt: wallClock,
  outcome: Joi.string().valid(...OUTCOMES),
  partnerId: uuid.allow(null),
  topic: optionalText(TEXT_LIMITS.topic).allow(null),
  notes: optionalText(TEXT_LIMITS.notes).allow(null),
  isIntroduction: Joi.boolean(),
});

export const userFields = withPin(
  Joi.object({
    displayName: filledText(TEXT_LIMITS.displayName),
    homeArea: optionalText(TEXT_LIMITS.area),
    languages: Joi.array().max(LIMITS.languagesPerUser).items(language),
    timeZone,
  }),
  'homeLat',
  'homeLng',
);

export const noteFields = Joi.object({text: filledText(TEXT_LIMITS.notes)});

const under = (fields: Joi.ObjectSchema): Joi.ObjectSchema => fields.keys({rvId: uuid.required()});
const noFields = Joi.object({});

/** An operation that is absent here is one that no phone may ask for. */
export const FIELD_SCHEMAS: Record<Entity, Partial<Record<Op, Joi.ObjectSchema>>> = {
  returnVisit: {
    create: requiring(returnVisitFields, 'alias', 'locationText'),
    update: returnVisitFields,
    delete: noFields,
  },
  visit: {create: under(requiring(visitFields, 'visitedAt', 'outcome')), update: visitFields, delete: noFields},
  user: {update: userFields},
  availabilitySlot: {create: timeRange, update: rangeFields, delete: noFields},
  alert: {update: Joi.object({readAt: instant.allow(null)})},
  interventionNote: {create: under(requiring(noteFields, 'text')), update: noteFields, delete: noFields},
};
