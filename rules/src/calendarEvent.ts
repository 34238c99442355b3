import {addMinutes} from './clock.ts';
import {addDays, dayOf} from './days.ts';
import type {Instant} from './model.ts';
import {REMINDER_LEAD_MIN, type BookedCall} from './reminders.ts';

const CALL_MIN = 30;

const compact = (time: string): string => time.replace(/[-:]/g, '');

/**
 * A booked call as an iCalendar file (RFC 5545). `title` is the app's own few words, and nothing of the record goes
 * in. The time has no zone, so every calendar shows it as it was agreed at the door.
 */
export function calendarEvent({rvId, when}: BookedCall, title: string, now: Instant): string {
  const text = title.replace(/[\\;,]/g, '\\$&');
  const timing =
    when === dayOf(when)
      ? [`DTSTART;VALUE=DATE:${compact(when)}`, `DTEND;VALUE=DATE:${compact(addDays(when, 1))}`]
      : [
          `DTSTART:${compact(when)}00`,
          `DTEND:${compact(addMinutes(when, CALL_MIN))}00`,
          ...[
            'BEGIN:VALARM',
            'ACTION:DISPLAY',
            `DESCRIPTION:${text}`,
            `TRIGGER:-PT${REMINDER_LEAD_MIN}M`,
            'END:VALARM',
          ],
        ];
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Return Visit Tracker//EN',
    'BEGIN:VEVENT',
    `UID:${compact(when)}-${rvId}`,
    `DTSTAMP:${compact(now.slice(0, 19))}Z`,
    `SUMMARY:${text}`,
    'CLASS:PRIVATE',
    ...timing,
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
