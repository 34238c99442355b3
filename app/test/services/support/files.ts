import {previewOf} from '../../../src/services/import/preview';
import {sourceOfBytes} from '../../../src/services/import/source';

export const NOW = '2027-01-06T12:00:00.000Z';

export const snapshotWith = (records = []) => ({
  records: new Map(records.map(record => [record.rv.id, record])),
  account: {me: {id: 'me', languages: ['en']}, members: []},
});

const bytesOf = file =>
  ArrayBuffer.isView(file)
    ? new Uint8Array(file)
    : Uint8Array.from(Buffer.from(typeof file === 'string' ? file : JSON.stringify(file)));

/** A file is bytes, text, or an object to be saved as JSON. */
export async function preview(file, choices = {}, here = {}) {
  const empty = {snapshot: snapshotWith(), history: {batches: []}, now: NOW, today: NOW.slice(0, 10)};
  return previewOf(await sourceOfBytes(bytesOf(file)), choices, {...empty, ...here});
}

/** Each person's fields, with their visits' fields. */
export const peopleOf = ({people}) =>
  people.map(({fields, visits}) => ({...fields, visits: visits.map(visit => visit.fields)}));

export const witnessWork = (contacts, conversations = [], more = {}) => ({
  contactStore: {contacts, ...more},
  conversationStore: {conversations},
  preferencesStore: {publisher: 'publisher'},
});
