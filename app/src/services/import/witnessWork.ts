/** Reads a WitnessWork backup. Its dates are instants, and become what this phone's clock showed then. */
import {dayOf, isWallClock, localTime, type Pin, type WallClock} from '@rvt/rules';
import sortBy from 'lodash/sortBy';
import {t} from '../../i18n';
import {eachPaced} from '../pacer';
import {tidy} from '../sheetFormat/cellText';
import {readInstant} from './instants';
import {extrasIn, listIn, objectIn, textIn, type Json} from './json';
import {pinFrom} from './sheet/values';
import type {Extra, Found, FoundPerson, FoundVisit, Problem} from './types';

const FAVOURITE_INTEREST = 75;
const ADDRESS_PARTS = ['line1', 'line2', 'city', 'state', 'zip', 'country'];

type Report = (cause: string) => void;

const typed = (value: unknown): string => tidy(textIn(value));
const isSet = (value: unknown): boolean => /^(true|1)$/i.test(textIn(value));
const labelled = (label: string, text: string): Extra[] => (text ? [{label, text}] : []);

function wallClockOf(value: unknown): WallClock | undefined {
  const instant = readInstant(value);
  return instant ? localTime(instant) : isWallClock(textIn(value)) ? textIn(value) : undefined;
}

function addressOf(address: unknown): string {
  const parts = objectIn(address);
  const texts = [...new Set([...ADDRESS_PARTS, ...Object.keys(parts)])].map(part => typed(parts[part]));
  return typeof address === 'string' ? tidy(address) : texts.filter(Boolean).join(', ');
}

function personOf(contact: Json, labels: Map<unknown, string>, report: Report): FoundPerson {
  const {id, name, createdAt, phone, email, gender, address, coordinate, customFields, isFavorite, ...more} = contact;
  const {dismissedUntil, phoneRegionCode: _region, avatar: _picture, ...unknown} = more;
  const [lat, lng] = [objectIn(coordinate).latitude, objectIn(coordinate).longitude].map(textIn) as [string, string];
  const placed = [lat, lng].some(half => Number(half) !== 0);
  const pin: Pin | undefined = placed ? pinFrom(lat, lng) : undefined;
  const stray = placed && !pin ? labelled(t('rv.field.pin'), `${lat}, ${lng}`) : [];
  stray.forEach(extra => report(t('files.problem.value', {...extra})));
  return {
    id: textIn(id) || undefined,
    createdAt: readInstant(createdAt)?.toISOString(),
    fields: {
      alias: typed(name),
      locationText: addressOf(address),
      contact: typed(phone),
      interest: isSet(isFavorite) ? FAVOURITE_INTEREST : undefined,
      ...pin,
    },
    extras: [
      ...labelled(t('files.written.email'), typed(email)),
      ...labelled(t('files.written.gender'), gender === 'unknown' ? '' : typed(gender)),
      ...labelled(t('files.written.dismissedUntil'), dayOf(wallClockOf(dismissedUntil) ?? '')),
      // Older files use the label itself as the key.
      ...Object.entries(objectIn(customFields)).flatMap(([key, text]) => labelled(labels.get(key) || key, typed(text))),
      ...stray,
      ...extrasIn(textsIn(unknown)),
    ],
    visits: [],
  };
}

/** Of what a later version may add, the user's words. Its ids, times and switches would only clutter the notes. */
const textsIn = (unknown: Json): Json =>
  Object.fromEntries(
    Object.entries(unknown).filter(([key, value]) => typeof value === 'string' && !/(Id|At)$/.test(key)),
  );

function addConversations(person: FoundPerson, conversations: Json[], report: Report): void {
  /** The appointment that is still to be kept, and the visit at which it was made. */
  let planned: {at: WallClock; topic: string; madeAt: FoundVisit} | undefined;
  const noteTopic = (to: {extras: Extra[]}, topic: string): void =>
    void (topic && to.extras.push({label: t('sheet.heading.nextTopic'), text: topic}));

  for (const conversation of sortBy(conversations, ({date}) => readInstant(date) ?? readInstant(`${date}T12:00Z`))) {
    const {id: _id, contact: _contact, date, isBibleStudy, notAtHome, note, followUp, ...unknown} = conversation;
    const next = objectIn(followUp);
    const topic = typed(next.topic);
    const visitedAt = wallClockOf(date);
    if (!visitedAt) {
      report(t('files.problem.undated'));
      person.extras.push(
        ...labelled(t('sheet.heading.visitNotes'), [typed(date), typed(note)].filter(Boolean).join(' ')),
      );
      noteTopic(person, topic);
      continue;
    }
    const met = !isSet(notAtHome);
    const visit: FoundVisit = {
      fields: {visitedAt, outcome: met ? 'met' : 'not_home', isStudy: met && isSet(isBibleStudy), notes: typed(note)},
      extras: extrasIn(textsIn(unknown)),
      createdAt: readInstant(date)?.toISOString(),
    };
    person.visits.push(visit);

    // The date is filled in even where nobody asked for a follow-up.
    const at = !isSet(next.dismissed) && (isSet(next.notifyMe) || topic) ? wallClockOf(next.date) : undefined;
    if (planned && (at || (met && dayOf(visitedAt) >= dayOf(planned.at)))) {
      noteTopic(planned.madeAt, planned.topic);
      planned = undefined;
    }
    if (at) {
      planned = {at, topic, madeAt: visit};
    } else {
      noteTopic(visit, topic);
    }
  }
  person.fields.nextVisitAt = planned?.at;
  person.stillOwed = planned !== undefined;
  person.fields.nextTopic = planned?.topic;
  person.fields.progressStage = person.visits.some(({fields}) => fields.isStudy) ? 'bible_study' : undefined;
}

export async function readWitnessWork(data: Json): Promise<Found> {
  const store = objectIn(data.contactStore);
  const labels = new Map(listIn(store.customFieldDefs).map(({id, label}) => [textIn(id), typed(label)]));
  const withEach = new Map<string, Json[]>();
  for (const conversation of listIn(objectIn(data.conversationStore).conversations)) {
    const id = textIn(objectIn(conversation.contact).id);
    (withEach.get(id) ?? withEach.set(id, []).get(id)!).push(conversation);
  }
  const deleted = new Set(listIn(store.deletedContacts).map(({id}) => textIn(id)));
  const people: FoundPerson[] = [];
  const problems: Problem[] = [];

  await eachPaced(listIn(store.contacts), contact => {
    const id = textIn(contact.id);
    if (!deleted.has(id)) {
      const report: Report = cause => void problems.push({name: typed(contact.name), cause});
      const person = personOf(contact, labels, report);
      addConversations(person, withEach.get(id) ?? [], report);
      withEach.delete(id);
      people.push(person);
    }
  });

  const orphans = [...withEach].flatMap(([id, conversations]) => (deleted.has(id) ? [] : conversations));
  if (orphans.length > 0) {
    problems.push({cause: t('files.problem.orphans', {count: orphans.length})});
  }
  return {people, problems, deleted: deleted.size};
}
