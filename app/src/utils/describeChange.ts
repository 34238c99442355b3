import {formatPin, writableFields, type Change, type Day, type Entity, type NameOf} from '@rvt/rules';
import type {Outcome, ProgressStage, TimeRange} from '@rvt/rules';
import {t} from '../i18n';
import type {Snapshot} from '../types';
import {formatDay} from './dates';
import {languageName} from './languages';
import {pinAt} from './pins';
import {describeTimes} from './week';
import {formatList} from './words';

/** Opening the Inbox queues a read mark for each alert, which nobody thinks of as a change of theirs. */
export const changesMade = ({queue}: Snapshot): Change[] => queue.filter(({entity}) => entity !== 'alert');

export const nameChange = ({entity, op}: Pick<Change, 'entity' | 'op'>): string =>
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

/** How each kind of value reads. Ids, and what the phone sets by itself, would tell the user nothing. */
const WORDING = {
  text: (text: string) => text,
  wallClock: formatDay,
  flag: () => t('rv.ticked'),
  language: (code: string) => languageName(code),
  languages: (codes: string[]) => formatList(codes.map(languageName)),
  timeRanges: (ranges: TimeRange[]) => describeTimes(ranges).join('; '),
  interest: (level: number) => t('list.percent', {level}),
  stage: (stage: ProgressStage) => t(`common.stage.${stage}`),
  outcome: (outcome: Outcome) => t(`rv.outcome.${outcome}`),
};

type Worded<E extends Entity> = NameOf<E, {setBy: 'phone'; kind: keyof typeof WORDING}> | 'pin';

/** A declared field that the catalogue has no label for is a type error here. */
export const labelOf = (entity: Entity, name: string): string =>
  entity === 'user'
    ? t(`account.field.${name as Worded<'user'>}`)
    : t(`rv.field.${name as Worded<Exclude<Entity, 'user'>>}`);

/** What the user entered in a change, as a label and a value for each field. */
export function enteredIn(
  {entity, fields}: Pick<Change, 'entity' | 'fields'>,
  today: Day,
): [label: string, value: string][] {
  const given = fields as Record<string, never>;
  const declared = writableFields(entity, 'update');
  const entries = declared.map(({name, kind}) => {
    if (kind === 'latitude') {
      const lng = declared.find(half => half.kind === 'longitude')!.name;
      const pin = pinAt(given[name] ?? null, given[lng] ?? null);
      return [labelOf(entity, 'pin'), pin && formatPin(pin)];
    }
    const word = (WORDING as Partial<Record<string, (value: never, today: Day) => string>>)[kind!];
    return word && given[name] ? [labelOf(entity, name), word(given[name], today)] : [];
  });
  return entries.filter((entry): entry is [string, string] => Boolean(entry[1]));
}
