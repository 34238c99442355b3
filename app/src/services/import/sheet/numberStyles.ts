/** A workbook keeps dates and phone numbers as plain numbers. Only the cell's style tells them apart. */
import {format, isDateFormat} from 'numfmt';
import {childrenOf} from './xml';

/** Formats that a file names by number alone. Those from 27 to 36 and from 50 up are East Asian and Thai. */
const BUILT_IN_DATE = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8]|7[1-9]|8[01])$/;
/** Digits and punctuation alone, such as 00000 000000 or "+"0, which is how a phone number keeps its first sign. */
const DIGIT_PATTERN = /^(?=.*(00|0#|\+))[^a-z%.,;]+$/i;
const DAY_ZERO = {1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1)};
const MINUTE_MS = 60_000;
const DAY_MINUTES = 1440;

export type NumberStyle = (value: number) => string;

export const plainNumber: NumberStyle = value => String(Number(value.toPrecision(15)));

export const isoDateText = (iso: string): string => iso.slice(0, 16).replace('T00:00', '').replace('T', ' ');

function dateText(days: number, dayZero: number): string {
  const iso = new Date(dayZero + Math.round(days * DAY_MINUTES) * MINUTE_MS).toISOString();
  // A time with no date is kept as a time on the calendar's first day.
  return days < 2 ? iso.slice(11, 16) : isoDateText(iso);
}

/** For each cell style, how it shows a number. */
export async function numberStylesIn(xml: string, calendar: keyof typeof DAY_ZERO): Promise<NumberStyle[]> {
  const codes = new Map((await childrenOf(xml, 'numFmts')).map(({numFmtId, formatCode}) => [numFmtId, formatCode]));
  return (await childrenOf(xml, 'cellXfs')).map(({numFmtId = ''}): NumberStyle => {
    const code = codes.get(numFmtId);
    if (code ? isDateFormat(code) : BUILT_IN_DATE.test(numFmtId)) {
      return days => dateText(days, DAY_ZERO[calendar]);
    }
    return code && DIGIT_PATTERN.test(code)
      ? value => (Number.isInteger(value) && value >= 0 ? format(code, value) : plainNumber(value))
      : plainNumber;
  });
}
