/** The kinds of value that a phone may write. */
import Joi from 'joi';
import {LIMITS} from '../limits.ts';
import {INTEREST_LEVELS, OUTCOMES, PROGRESS_STAGES} from '../model.ts';
import type {Instant, Interest, Outcome, ProgressStage, TimeRange, WallClock} from '../model.ts';
import * as values from '../schemas/values.ts';
import type {Value} from './field.ts';

/** Typed text, which is never to be lost. */
export const text = (limit: number): Value<string, 'text'> => ({
  kind: 'text',
  limit,
  schema: values.optionalText(limit),
});
export const filledText = (limit: number): Value<string, 'text'> => ({
  ...text(limit),
  schema: values.filledText(limit),
});

const of =
  <T>() =>
  <Kind extends string>(kind: Kind, schema: Joi.Schema): Value<T, Kind> => ({kind, schema});

export const id = of<string>()('id', values.uuid);
export const flag = of<boolean>()('flag', Joi.boolean());
export const instant = of<Instant>()('instant', values.instant);
export const wallClock = of<WallClock>()('wallClock', values.wallClock);
export const timeZone = of<string>()('timeZone', values.timeZone);
export const latitude = of<number>()('latitude', values.latitude);
export const longitude = of<number>()('longitude', values.longitude);
export const language = of<string>()('language', values.language);
export const languages = of<string[]>()('languages', Joi.array().max(LIMITS.languagesPerUser).items(values.language));
export const interest = of<Interest>()('interest', Joi.number().valid(...INTEREST_LEVELS));
export const stage = of<ProgressStage>()('stage', Joi.string().valid(...PROGRESS_STAGES));
export const outcome = of<Outcome>()('outcome', Joi.string().valid(...OUTCOMES));

const minute = Joi.number().integer().min(0).max(1440);
export const weekday = of<number>()('weekday', Joi.number().integer().min(0).max(6));
export const startMin = of<number>()('startMin', minute);
export const endMin = of<number>()('endMin', minute.greater(Joi.ref('startMin', {adjust: start => start ?? 0})));

const timeRange = Joi.object({
  weekday: weekday.schema.required(),
  startMin: startMin.schema.required(),
  endMin: endMin.schema.required(),
});
export const timeRanges = of<TimeRange[]>()('timeRanges', Joi.array().max(LIMITS.timeRanges).items(timeRange));
