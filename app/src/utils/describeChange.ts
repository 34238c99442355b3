import {formatPin, type Change, type Day, type Fields} from '@rvt/rules';
import {t} from '../i18n';
import type {Snapshot} from '../types';
import {formatDay} from './dates';
import {languageName} from './languages';
import {pinAt} from './pins';
import {describeTimes} from './week';

/** Opening the Inbox queues a read mark for each alert, which nobody thinks of as a change of theirs. */
export const changesMade = ({queue}: Snapshot): Change[] => queue.filter(({entity}) => entity !== 'alert');

export const nameChange = ({entity, op}: Change): string =>
  entity === 'returnVisit' || entity === 'visit' || entity === 'interventionNote'
    ? t(`sync.change.${entity}.${op}`)
    : t(`sync.change.${entity}`);

/** Whom a change is about, while the phone still holds their record. */
export function aliasIn({id, fields}: Change, records: Snapshot['records']): string | undefined {
  const record =
    records.get('rvId' in fields ? (fields.rvId ?? id) : id) ??
    [...records.values()].find(({visits}) => visits.some(visit => visit.id === id));
  return record?.rv.alias;
}

const RV_TEXTS = ['alias', 'locationText', 'area', 'contact', 'topic', 'notes', 'text'] as const;
const RV_DAYS = ['visitedAt', 'nextVisitAt'] as const;
const OWN_TEXTS = ['displayName', 'homeArea'] as const;

/** What the user entered in a change, as a label and a value for each field. */
export function enteredIn(change: Change, today: Day): [label: string, value: string][] {
  const fields: Partial<Fields['returnVisit'] & Fields['visit'] & Fields['interventionNote'] & Fields['user']> =
    change.fields as object;
  const {outcome, interest, progressStage, language, bestTimes} = fields;
  const pin = pinAt(fields.lat ?? null, fields.lng ?? null);
  const entries = [
    ...RV_DAYS.map(name => [t(`rv.field.${name}`), fields[name] && formatDay(fields[name], today)]),
    [t('rv.field.outcome'), outcome && t(`rv.outcome.${outcome}`)],
    ...RV_TEXTS.map(name => [t(`rv.field.${name}`), fields[name]]),
    [t('rv.field.pin'), pin && formatPin(pin)],
    [t('rv.field.language'), language && languageName(language)],
    [t('rv.field.bestTimes'), bestTimes && describeTimes(bestTimes).join('; ')],
    [t('rv.field.interest'), interest && `${interest}%`],
    [t('rv.field.progressStage'), progressStage && t(`common.stage.${progressStage}`)],
    ...OWN_TEXTS.map(name => [t(`account.field.${name}`), fields[name]]),
  ];
  return entries.filter((entry): entry is [string, string] => Boolean(entry[1]));
}
