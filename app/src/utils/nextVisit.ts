import {dayOf, dueState, plannedVisit, type Day, type Planned} from '@rvt/rules';
import {t} from '../i18n';
import {formatWhen} from './dates';

/** "Next: tomorrow", "Due today", "Overdue since Sat 2 Jan" or "No next visit". */
export function describeNextVisit(record: Planned, today: Day): string {
  const planned = plannedVisit(record);
  const due = dueState(record, today);
  const when = planned ? formatWhen(due === 'overdue' ? dayOf(planned) : planned, today) : '';
  return t(`list.card.due.${due}`, {when});
}
