import {daysBetween, holderAt, quietSince, type Day, type ReturnVisit} from '@rvt/rules';
import {t} from '../../i18n';
import type {Account} from '../../types';
import {nameOf} from '../../utils/people';

export function describeLapse(rv: ReturnVisit, account: Account, today: Day): string {
  const holderId = holderAt(rv, new Date().toISOString());
  const words = {count: daysBetween(quietSince(rv), today), name: nameOf(account, holderId)};
  return t(`inbox.lapse.${holderId === account.me.id ? 'mine' : 'theirs'}`, words);
}
