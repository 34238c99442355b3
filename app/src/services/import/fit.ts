/** Makes what a reader found fit the fields. No text is lost: it goes on in the notes, and then in further visits. */
import {TEXT_LIMITS, addDays, dayOf, formatPin, localDay, typedFields, type Instant} from '@rvt/rules';
import {t, tPlain} from '../../i18n';
import {formatDay} from '../../utils/dates';
import {pinAt} from '../../utils/pins';
import {instantOf} from './instants';
import {extrasIn} from './json';
import type {Extra, FoundPerson, FoundVisit, Problem, RvFields, Setting, VisitFields} from './types';

export interface FittedVisit {
  fields: VisitFields;
  createdAt: Instant;
  /** Visits that only carry the rest of this one's notes. */
  further: FittedVisit[];
}

export interface FittedPerson {
  id?: string;
  fields: RvFields & {alias: string; locationText: string};
  hasAddress: boolean;
  stillOwed?: boolean;
  createdAt: Instant;
  visits: FittedVisit[];
  /** Visits that only carry the rest of the person's notes. */
  further: FittedVisit[];
}

export interface Remarks {
  problems: Problem[];
  /** How often each kind of text went on in the notes. */
  kept: Map<string, number>;
}

const VISIBLE = /[^\0\s\u200b-\u200f\u2060]/;
/** Room for the word that marks a note as continued. */
const FURTHER_LENGTH = TEXT_LIMITS.notes - 50;

const storable = (text: string): string => text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\ufffd');

/** The start of a text, ending between words where it can. */
function startOf(text: string, limit: number): string {
  const start = text.length <= limit ? text : [...text.slice(0, 2 * limit)].slice(0, limit).join('');
  const lastSpace = Math.max(start.lastIndexOf(' '), start.lastIndexOf('\n'));
  return start !== text && lastSpace > start.length * 0.75 ? start.slice(0, lastSpace + 1) : start;
}

function piecesOf(notes: string): string[] {
  const pieces = [startOf(notes, TEXT_LIMITS.notes)];
  for (let done = pieces[0]!.length; done < notes.length; done += pieces.at(-1)!.length) {
    pieces.push(startOf(notes.slice(done, done + 2 * FURTHER_LENGTH + 1), FURTHER_LENGTH));
  }
  return pieces;
}

const later = (instant: Instant, milliseconds: number): Instant =>
  new Date(Date.parse(instant) + milliseconds).toISOString();

export function createFitter(
  {now, today, language}: Setting,
  {problems, kept}: Remarks,
): (person: FoundPerson) => FittedPerson {
  const lastDay = addDays(today, 1);
  const declared = {returnVisit: typedFields('returnVisit'), visit: typedFields('visit')};
  const count = (label: string): void => void kept.set(label, (kept.get(label) ?? 0) + 1);
  const countTooLong = (field: string): void => count(t('files.import.tooLong', {field}));
  const line = (extra: Extra): string => tPlain('files.written.line', {...extra});
  const notAfterNow = (instant: Instant): Instant => (instant < now ? instant : now);

  /** Returns the fields that hold anything, and the notes that they have no room for. */
  function fitTexts<Fields extends object>(
    entity: keyof typeof declared,
    found: {fields: Fields; extras: Extra[]},
  ): [Fields, string[]] {
    const fields: Record<string, unknown> = Object.fromEntries(
      Object.entries(found.fields).filter(([, value]) => value !== undefined && value !== ''),
    );
    const lines = fields.notes ? [fields.notes as string] : [];
    for (const {name, limit} of declared[entity].filter(field => field.name !== 'notes' && fields[field.name])) {
      const text = storable(fields[name] as string);
      fields[name] = text;
      if (startOf(text, limit!) !== text) {
        const label = t(`sheet.heading.${name as 'alias'}`);
        fields[name] = `${startOf(text, limit! - 1).trimEnd()}…`;
        lines.push(line({label, text}));
        countTooLong(label);
      }
    }
    for (const extra of found.extras) {
      lines.push(line(extra));
      count(extra.label);
    }
    const [notes, ...more] = piecesOf(storable(lines.join('\n')));
    if (more.length > 0) {
      countTooLong(t(entity === 'visit' ? 'sheet.heading.visitNotes' : 'sheet.heading.notes'));
    }
    return [(notes ? {...fields, notes} : fields) as Fields, more];
  }

  /** They share the day and outcome of a real visit, so they change neither the priority nor the status. */
  const furtherVisits = (
    texts: string[],
    {fields: {visitedAt, outcome}, createdAt}: Omit<FittedVisit, 'further'>,
  ): FittedVisit[] =>
    texts.map((text, index) => ({
      fields: {visitedAt, outcome, notes: tPlain('files.written.continued', {text})},
      // Newest first is how visits are shown, so this puts each under the one that it continues.
      createdAt: later(createdAt, -1 - index),
      further: [],
    }));

  function fitVisit(found: FoundVisit, index: number): FittedVisit {
    const [fields, more] = fitTexts('visit', found);
    const createdAt = notAfterNow(found.createdAt ?? later(instantOf(fields.visitedAt), index));
    return {fields, createdAt, further: furtherVisits(more, {fields, createdAt})};
  }

  return found => {
    const {row, fields: given} = found;
    const report = (cause: string): void => void problems.push({row, name: given.alias, cause});
    const extras = [...found.extras];
    for (const visit of found.visits.filter(({fields}) => dayOf(fields.visitedAt) > lastDay)) {
      const {visitedAt, topic, notes} = visit.fields;
      report(t('files.problem.future', {day: formatDay(visitedAt, today)}));
      const text = [visitedAt.replace('T', ' '), topic, notes].filter(Boolean).join(' ');
      extras.push(...extrasIn({[t('sheet.heading.visitedAt')]: text}), ...visit.extras);
    }
    const visits = found.visits.filter(({fields}) => dayOf(fields.visitedAt) <= lastDay).map(fitVisit);

    const hasName = VISIBLE.test(given.alias ?? '');
    const hasAddress = VISIBLE.test(given.locationText ?? '');
    const pin = pinAt(given.lat ?? null, given.lng ?? null);
    const alias = hasName ? given.alias! : t('files.written.noName');
    const locationText = hasAddress
      ? given.locationText!
      : pin
        ? tPlain('rv.form.nearPin', {pin: formatPin(pin)})
        : t('files.written.noAddress');
    if (!hasName) {
      report(t('files.problem.noName', {name: alias}));
    }
    const [fields, more] = fitTexts('returnVisit', {
      fields: {...given, alias, locationText, language: given.language ?? language},
      extras,
    });

    const createdAt = notAfterNow(
      found.createdAt ?? visits.reduce((first, visit) => (visit.createdAt < first ? visit.createdAt : first), now),
    );
    const carrier = visits[0] ?? {fields: {visitedAt: localDay(new Date(createdAt)), outcome: 'not_home'}, createdAt};
    return {
      id: found.id,
      fields,
      hasAddress,
      stillOwed: found.stillOwed,
      createdAt,
      visits,
      further: furtherVisits(more, carrier),
    };
  };
}
