/** The phone's language, region and zone, asked of the system each time, since all can change while the app runs. */
import {getCountry, getLocales, getTimeZone} from 'react-native-localize';
import {firstWeekdayIn} from '../../utils/firstWeekday';

export {uses24HourClock, usesMetricSystem} from 'react-native-localize';

/** Most wanted first. `Intl` on iOS names only a language that the app has declared. */
export const languageTags = (): string[] => getLocales().map(({languageTag}) => languageTag);

/** Two letters, such as `BR`. */
export const region = getCountry;

export const firstWeekday = (): number => firstWeekdayIn(region());

let lastZone: string | undefined;

export function timeZone(): string {
  const zone = getTimeZone();
  if (zone !== lastZone) {
    lastZone = zone;
    // Hermes on iOS accepts some names, such as Asia/Kolkata, only once it has looked up the phone's zone itself.
    new Intl.DateTimeFormat();
  }
  return zone;
}
