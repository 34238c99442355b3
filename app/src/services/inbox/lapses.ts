import {addDays, dayOf, DORMANT_AFTER_DAYS, INACTIVE_AFTER_DAYS, quietSince, statusOn} from '@rvt/rules';
import type {Day, ReturnVisit} from '@rvt/rules';
import type {Account, RvRecord} from '../../types';
import {isMine, isOverseer} from '../../utils/people';
import type {InboxItem, Lapse} from './item';

/** The lapse of which this user is told: their own people's, and the group's inactive ones if they oversee it. */
export function toldLapse(rv: ReturnVisit, account: Account, today: Day): Lapse | undefined {
  const status = statusOn(rv, today);
  const lapsed = status === 'dormant' || status === 'inactive';
  return lapsed && (isMine(rv, account.me.id) || (status === 'inactive' && isOverseer(account))) ? status : undefined;
}

export function lapseItems(record: RvRecord, account: Account, today: Day): InboxItem[] {
  const status = toldLapse(record.rv, account, today);
  if (!status) {
    return [];
  }
  const alert = record.alerts.find(({kind}) => kind === status);
  const at = addDays(dayOf(quietSince(record.rv)), status === 'dormant' ? DORMANT_AFTER_DAYS : INACTIVE_AFTER_DAYS);
  const key = `${status}:${record.rv.id}:${at}`;
  return [{kind: 'lapse', status, key, bundle: status, section: 'news', at, unread: true, record, alert}];
}
