import {randomUUID} from 'node:crypto';
import {change, secondsAgo} from '../support/changes.ts';
import {clock, DAY, startTestServer, type Client, type Reply, type TestServerOptions} from '../support/index.ts';

export const LONG_AGO = '2001-03-01T12:00:00Z';

export async function startInThePast(options: TestServerOptions) {
  clock.reset();
  const server = await startTestServer({rateLimits: false, ...options});
  clock.set(LONG_AGO);
  return server;
}

export const day = (fromToday = 0): string => new Date(Date.now() + fromToday * DAY).toISOString().slice(0, 10);

/** One change through POST /sync, answered as if it had been a request of its own. */
export async function write(
  person: Client,
  op: string,
  entity: string,
  id: string,
  fields = {},
  more = {},
): Promise<Reply> {
  const reply = await person.post('/sync', {sentAt: secondsAgo(0), changes: [change(op, entity, id, fields, more)]});
  const {changeId: _, status, ...verdict} = reply.body.results?.[0] ?? reply;
  return {...reply, status, text: JSON.stringify(verdict), body: {id, ...verdict.row}};
}

export const create = (person: Client, entity: string, fields: object) =>
  write(person, 'create', entity, randomUUID(), fields);

export async function granted(request: Promise<Reply>) {
  const {status, text, body} = await request;
  if (status >= 300) {
    throw new Error(`Refused with ${status}: ${text}`);
  }
  return body;
}

export const introduce = (sender: Client, rvId: string, partnerId: string) =>
  create(sender, 'visit', {rvId, partnerId, visitedAt: day(), outcome: 'met', isIntroduction: true});
