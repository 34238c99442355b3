import {dueState, plannedVisit, type Day, type Planned} from '@rvt/rules';
import {t} from '../i18n';
import {formatWhen} from './dates';

/** "Next: tomorrow", "Due today", "Overdue since Sat 2 Jan" or "No next visit". */
export function describeNextVisit(record: Planned, today: Day): string {
  const planned = plannedVisit(record);
  return t(`list.card.due.${dueState(record, today)}`, {when: planned ? formatWhen(planned, today) : ''});
}
