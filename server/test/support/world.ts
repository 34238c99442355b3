/** People and groups for the behaviour tests. Each test casts its own, so a file shares one database. */
import {randomUUID} from 'node:crypto';
import {addDays} from '@rvt/rules';
import {change, secondsAgo} from './changes.ts';
import type {Person} from './client.ts';
import {clock} from './clock.ts';
import {engines} from './databases.ts';
import {saveRv} from './records.ts';
import {startTestServer, type TestServer} from './server.ts';

export {change, secondsAgo};

export const TODAY = '2031-03-10';
export const day = (offset: number): string => addDays(TODAY, offset);
export const goToDay = (offset: number): void => clock.set(`${day(offset)}T12:00:00Z`);

/** A refusal as `409 transfer_open`, with its field if it names one. Anything else as its status. */
export const outcome = ({status, body = undefined, error = body?.error}): string =>
  [status, error?.code, error?.field].filter(Boolean).join(' ');

export function withPhone(person: Person) {
  const push = async (...changes) => (await person.post('/sync', {sentAt: secondsAgo(0), changes})).body.results;
  const write = async (...parts: Parameters<typeof change>) => (await push(change(...parts)))[0];
  return {
    ...person,
    push,
    write,
    pull: async (since?: string) => (await person.get(since ? `/sync?since=${since}` : '/sync')).body,
    addRv: (fields = {}) => saveRv(person, fields),
    /** Undefined when out of sight. */
    rv: (id: string) => person.get(`/rvs/${id}`).then(reply => (reply.status === 200 ? reply.body : undefined)),
    editRv: (id: string, fields, more = {}) => write('update', 'returnVisit', id, fields, more),
    editMe: fields => write('update', 'user', person.id, fields),
    logVisit: (rvId: string, offset: number, fields = {}) =>
      write('create', 'visit', undefined, {rvId, visitedAt: day(offset), outcome: 'met', ...fields}),
    /** A loan when it has a last day. */
    propose: (rvId: string, to: {id: string}, lastDay?: number, more = {}) =>
      person.post('/transfers', {
        rvId,
        toId: to.id,
        ...(lastDay === undefined ? {kind: 'permanent'} : {kind: 'temporary', endsAt: day(lastDay)}),
        ...more,
      }),
    step: (transfer: {id: string}, action: string) => person.post(`/transfers/${transfer.id}/${action}`),
    onMember: (member: {id: string}, action: string) => person.post(`/groups/members/${member.id}/${action}`),
  };
}
export type Publisher = ReturnType<typeof withPhone>;

/** Takes a transfer, proposed today, all the way to its completion. */
export async function handOver(from: Publisher, rvId: string, to: Publisher, lastDay?: number) {
  const transfer = (await from.propose(rvId, to, lastDay)).body;
  await to.step(transfer, 'accept');
  await from.logVisit(rvId, 0, {partnerId: to.id, isIntroduction: true});
  return transfer;
}

export const alertKinds = async (person: Publisher): Promise<string[]> =>
  (await person.pull()).alerts.map(alert => alert.kind).sort();

/** Runs the tests on each engine, each starting at noon UTC on TODAY. */
export function onEachEngine(tests: (world: ReturnType<typeof worldOf>) => void): void {
  describe.each(engines)('%s', engine => {
    let server: TestServer;
    beforeAll(async () => void (server = await startTestServer({engine, rateLimits: false})));
    beforeEach(() => goToDay(0));
    afterAll(async () => {
      clock.reset();
      await server.close();
      expect(server.logs).toEqual([]);
    });
    tests(worldOf(() => server));
  });
}

function worldOf(server: () => TestServer) {
  async function person(displayName = 'Someone'): Promise<Publisher> {
    const signedIn = withPhone(await server().signIn(`${randomUUID()}@example.org`));
    await signedIn.editMe({displayName});
    return signedIn;
  }

  async function group() {
    const admin = await person('Admin');
    const {id, joinCode} = (await admin.post('/groups', {name: 'Riverside'})).body;
    async function join(name: string, {approved = true} = {}) {
      const member = await person(name);
      await member.post('/groups/join', {joinCode});
      if (approved) {
        await admin.onMember(member, 'approve');
      }
      return member;
    }
    return {id, joinCode, admin, join, ann: await join('Ann'), bob: await join('Bob')};
  }

  return {
    server,
    person,
    group,
    sql: (text: string, values?: unknown[]) => server().sql(text, values),
    runJob: () => server().runJob(),
  };
}
