/** Times of day in a cell of best times: "09:30-11:00", "2-4pm", "10am". */
import {DAY_BLOCKS, type TimeRange} from '@rvt/rules';

export type Span = Omit<TimeRange, 'weekday'>;

const CLOCK = /(\d\d?)(?:[:.](\d\d))?(?: ?([ap])\.?m\b)?/.source;
const CLOCKS = new RegExp(`^${CLOCK}(?: ?- ?${CLOCK})?$`);

const HALF_DAY = 720;
/** With no am or pm, an earlier hour that stands alone may mean the evening. */
const FIRST_SURE_MINUTE = 9 * 60;

function minuteOf(hours: string, minutes = '0', half?: string): number {
  const exists = Number(hours) <= (half ? 12 : 24) && Number(minutes) < 60;
  const minute = exists ? Number(hours) * 60 + Number(minutes) : NaN;
  return half ? (minute % HALF_DAY) + (half === 'p' ? HALF_DAY : 0) : minute;
}

/** A time alone lasts for its part of the day or, `onwards`, through the evening. */
export function spanOf(text: string, onwards: boolean): Span | undefined {
  const [, hours = '', minutes, half, endHours, endMinutes, endHalf] = CLOCKS.exec(text) ?? [];
  let startMin = minuteOf(hours, minutes, half ?? endHalf);
  let endMin: number | undefined;
  if (endHours) {
    endMin = endHalf || (minutes && endMinutes) ? minuteOf(endHours, endMinutes, endHalf) : undefined;
    // "10-2pm"
    startMin -= endMin && !half && endHalf === 'p' && startMin >= endMin ? HALF_DAY : 0;
  } else if (half || (minutes && startMin >= FIRST_SURE_MINUTE)) {
    endMin = (onwards ? DAY_BLOCKS.at(-1) : DAY_BLOCKS.find(block => startMin < block.endMin))?.endMin;
  }
  return endMin && startMin < endMin && endMin <= 2 * HALF_DAY ? {startMin, endMin} : undefined;
}
