/** From CLDR 48, since Hermes has no `Intl.Locale`. Every other region starts its week on Monday. */
const REGIONS_BY_FIRST_DAY = {
  0: 'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  5: 'MV',
  6: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY',
};

/** Sunday is 0. */
export const firstWeekdayIn = (region: string): number =>
  Number(Object.entries(REGIONS_BY_FIRST_DAY).find(([, regions]) => regions.split(' ').includes(region))?.[0] ?? 1);
