import {firstWeekdayIn} from '../../utils/firstWeekday';

export const languageTags = (): string[] => [...navigator.languages];

/** A browser tells no region, so it is the likeliest one for its language. */
export const region = (): string => new Intl.Locale(navigator.language).maximize().region ?? 'US';

export const firstWeekday = (): number => firstWeekdayIn(region());

export const usesMetricSystem = (): boolean => !['US', 'LR', 'MM'].includes(region());

export const uses24HourClock = (): boolean =>
  !new Intl.DateTimeFormat(navigator.language, {hour: 'numeric'}).resolvedOptions().hour12;

export const timeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
