import {change} from './changes.ts';
import type {Client} from './client.ts';

/** Saves a return visit and gives its id, or throws unless the server acknowledged it. */
export async function saveRv(person: Client, fields = {}): Promise<string> {
  const create = change('create', 'returnVisit', undefined, {alias: 'Maria', locationText: 'Blue gate', ...fields});
  const reply = await person.post('/sync', {sentAt: create.updatedAt, changes: [create]});
  if (reply.body.results?.[0].status !== 200) {
    throw new Error(`Not saved: ${reply.text}`);
  }
  return create.id;
}

export const rvIds = async (person: Client): Promise<string[]> =>
  (await person.get('/sync')).body.returnVisits.map(rv => rv.id).sort();
