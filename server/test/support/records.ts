import {randomUUID} from 'node:crypto';
import type {Client} from './client.ts';

/** Saves a return visit and gives its id, or throws unless the server acknowledged it. */
export async function saveRv(person: Client, fields = {}): Promise<string> {
  const now = new Date().toISOString();
  const change = {
    changeId: randomUUID(),
    op: 'create',
    entity: 'returnVisit',
    id: randomUUID(),
    fields: {alias: 'Maria', locationText: 'Blue gate', ...fields},
    updatedAt: now,
  };
  const reply = await person.post('/sync', {sentAt: now, changes: [change]});
  if (reply.body.results?.[0].status !== 200) {
    throw new Error(`Not saved: ${reply.text}`);
  }
  return change.id;
}

export const rvIds = async (person: Client): Promise<string[]> =>
  (await person.get('/sync')).body.returnVisits.map(rv => rv.id);
