/** Keeps the phone's reminders equal to the calls that this user has booked. */
import {holderAt, localInstant, localTime, plannedVisit, remindersFor} from '@rvt/rules';
import type {BookedCall, Reminder} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import {t} from '../../i18n';
import type {Preferences, Session} from '../../types/services';
import {formatTime} from '../../utils/dates';
import {reportError} from './crashReports';
import {pushChannel} from './push';
import {REMINDER_PREFIX, type TimedNotice} from './pushTypes';

export const REMINDERS_SETTING = 'reminders';

/** A call is its holder's on the day, so reminders change hands at a loan's end with no sync. */
function bookedCalls({store, userId}: Session): BookedCall[] {
  return [...store.getState().records.values()].flatMap(record => {
    const {rv} = record;
    const when = plannedVisit(record);
    const holder = when && rv.loanEndsAt ? holderAt(rv, localInstant(when).toISOString()) : rv.holderId;
    return when !== null && holder === userId ? [{rvId: rv.id, when}] : [];
  });
}

function noticeOf(reminder: Reminder): TimedNotice {
  const at = localInstant(reminder.at).getTime();
  const [rvId, title] =
    reminder.kind === 'call'
      ? [reminder.call.rvId, t('door.reminders.call', {time: formatTime(reminder.call.when)})]
      : ['', t('door.reminders.morning', {count: reminder.count})];
  return {id: `${REMINDER_PREFIX}${at}/${rvId}`, at, title, body: t('door.reminders.open')};
}

/** Null for a notification that is no reminder. A morning's reminder names no RV. */
export const readReminder = (noticeId: string): {rvId?: string} | null =>
  noticeId.startsWith(REMINDER_PREFIX) ? {rvId: noticeId.split('/')[2]} : null;

const inTurn = pLimit(1);
let lastSet: TimedNotice[] | undefined;

/** Calls run in turn, so the last one's reminders are those that stand. */
function setReminders(wanted: () => Promise<TimedNotice[]>): Promise<void> {
  return inTurn(async () => {
    const notices = await wanted();
    if (!isEqual(notices, lastSet)) {
      lastSet = undefined;
      await pushChannel?.setReminders(notices, t('door.reminders.category'));
      lastSet = notices;
    }
  }).catch(reportError);
}

export const clearReminders = (): Promise<void> => setReminders(async () => []);

/** `ask` is called when there is something to be reminded of. A sync in the background has no screen to ask on. */
export const refreshReminders = (session: Session, phone: Preferences, ask?: () => Promise<void>): Promise<void> =>
  setReminders(async () => {
    const calls = phone.getState()[REMINDERS_SETTING] === false ? [] : bookedCalls(session);
    const reminders = remindersFor(calls, localTime(new Date()));
    if (reminders.length > 0) {
      await ask?.();
    }
    return (await pushChannel?.isAllowed()) ? reminders.map(noticeOf) : [];
  });
