import {firstWeekdayIn} from '../../utils/firstWeekday';

export const languageTags = (): string[] => [...navigator.languages];

/** Its code alone, such as `pt`. */
export const deviceLanguage = (): string => navigator.language.replace(/-.*/, '');

/** A browser tells no region, so it is the likeliest one for its language. */
export const region = (): string => new Intl.Locale(navigator.language).maximize().region ?? 'US';

export const firstWeekday = (): number => firstWeekdayIn(region());

export const usesMetricSystem = (): boolean => !['US', 'LR', 'MM'].includes(region());

export const timeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
