import {DAY_BLOCKS, dayOf, weekdayOf, type Day, type PlanRow, type PlanSection, type ReturnVisit} from '@rvt/rules';
import {t} from '../../i18n';
import {usesMetricSystem} from '../../services/platform/locale';
import {formatDay, formatTime} from '../../utils/dates';
import {formatList, formatNumber} from '../../utils/words';
import type {Part} from '../display/DottedLine';

const KM_PER_MILE = 1.609344;

function formatDistance(km: number): string {
  const rounded = (distance: number): string => formatNumber(distance < 10 ? distance : Math.round(distance));
  if (!usesMetricSystem()) {
    return t('plan.distance.miles', {distance: rounded(Math.max(0.1, km / KM_PER_MILE))});
  }
  return km < 0.95
    ? t('plan.distance.metres', {distance: rounded(Math.max(10, Math.round(km * 100) * 10))})
    : t('plan.distance.km', {distance: rounded(km)});
}

/** Nothing for someone who is in all day. */
function usualTimes({bestTimes}: ReturnVisit, day: Day): string {
  const ranges = bestTimes.filter(({weekday}) => weekday === weekdayOf(day));
  const blocks = DAY_BLOCKS.filter(block =>
    ranges.some(range => range.startMin < block.endMin && block.startMin < range.endMin),
  );
  return blocks.length < DAY_BLOCKS.length ? formatList(blocks.map(({name}) => t(`rv.week.block.${name}`))) : '';
}

interface Setting {
  section: PlanSection;
  day: Day;
  today: Day;
  /** The plan is narrowed to one area, whose name would tell no two doors apart. */
  inOneArea: boolean;
}

/** When to call: the booked time, how long it has been owed, or the part of the day. */
function describeWhen({bookedFor}: PlanRow, rv: ReturnVisit, {section, day, today}: Setting): string {
  if (section === 'overdue' && bookedFor) {
    return t('plan.since', {day: formatDay(bookedFor, today)});
  }
  if (section === 'booked' && bookedFor && bookedFor !== dayOf(bookedFor)) {
    return formatTime(bookedFor);
  }
  return section === 'visited' ? '' : usualTimes(rv, day);
}

export function describeRow(row: PlanRow, rv: ReturnVisit, setting: Setting): Part[] {
  const parts: Part[] = [
    {text: describeWhen(row, rv, setting), stress: setting.section === 'overdue' ? 'warning' : 'text'},
    {text: (!setting.inOneArea && rv.area) || rv.locationText},
    {text: row.km === null ? '' : formatDistance(row.km)},
  ];
  return parts.filter(({text}) => text !== '');
}
