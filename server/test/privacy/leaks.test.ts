/** What HTTP gives away, and what it lets in. */
import {randomUUID} from 'node:crypto';
import {jest} from '@jest/globals';
import {clock, DAY, engines, rvIds, type TestServer} from '../support/index.ts';
import {create, day, granted, introduce, startInThePast, write} from './actions.ts';
import {AUDIENCES, buildScene, latitudeOf, markOf, SIGNED_IN, viewers, type Scene} from './scene.ts';

const RVS = Object.keys(AUDIENCES);
const marksIn = (text: string) => RVS.filter(rv => text.includes(markOf(rv)) || text.includes(`${latitudeOf(rv)}`));

describe.each(engines)('on the %s database, with a pool of one', engine => {
  let server: TestServer;
  let scene: Scene;

  beforeAll(async () => {
    server = await startInThePast({engine, poolSize: 1});
    scene = await buildScene(server);
  });
  afterAll(() => server.close());

  describe('marked text', () => {
    test.each(SIGNED_IN)('cannot reach %s from an RV out of their sight', async name => {
      const person = scene.people[name];
      const replies = [await person.get('/sync'), await person.get('/sync?since=1970-01-01T00:00:00.000Z')];
      for (const [rv, id] of Object.entries(scene.rvs)) {
        replies.push(await person.get(`/rvs/${id}`), await person.get(`/rvs/${id}/partners`));
        replies.push(await write(person, 'create', 'returnVisit', id, {alias: markOf(rv), locationText: markOf(rv)}));
        replies.push(await write(person, 'update', 'returnVisit', id));
      }
      const text = replies.map(reply => reply.text).join();

      expect(marksIn(text)).toEqual(RVS.filter(rv => viewers(AUDIENCES[rv]).includes(name)));
      expect(text).not.toContain(`NOT-FOR-${name}"`);
      expect(new Set(text.match(/\w+(?=@example\.org)/g))).toEqual(
        new Set(name === 'admin' ? ['admin', 'pending'] : [name.toLowerCase()]),
      );
      expect(text.includes(scene.joinCode)).toBe(name === 'admin');
      expect(replies[0].text.match(/43\.21/g)).toHaveLength(1);
    });

    test('cannot reach a recipient or a partner in the answer to their own step', async () => {
      const {people, transfers, invitation} = scene;
      const answers = [
        await granted(people.acceptedBy.post(`/transfers/${transfers.acceptedBy}/accept`)),
        await granted(people.forwardedTo.post(`/transfers/${transfers.forwardedTo}/accept`)),
        await granted(people.declinedBy.post(`/transfers/${transfers.declinedBy}/decline`)),
        await granted(people.partner.post(`/partner-requests/${invitation}/accept`)),
      ];
      expect(marksIn(JSON.stringify(answers))).toEqual([]);
      expect(answers.map(({fromName}) => fromName)).toEqual(Array(4).fill('owner'));
    });

    test.each(['23514', '23505', '22P02', 'P0001', 'XX000', '53100'])(
      'cannot reach an error or the log when PostgreSQL quotes a row in a %s',
      async code => {
        await server.sql(`
          CREATE FUNCTION quote_row() RETURNS trigger LANGUAGE plpgsql AS $$
          BEGIN RAISE USING ERRCODE = '${code}', MESSAGE = NEW::text, DETAIL = NEW::text, HINT = NEW::text; END $$;
          CREATE TRIGGER quote_row BEFORE UPDATE ON return_visits FOR EACH ROW EXECUTE FUNCTION quote_row()`);
        const printed = (['log', 'warn', 'error'] as const).map(level => jest.spyOn(console, level));
        const {owner, proposedTo} = scene.people;
        const replies = [
          await write(owner, 'update', 'returnVisit', scene.rvs.plain, {notes: markOf('plain')}),
          await proposedTo.post(`/transfers/${scene.transfers.proposedTo}/accept`),
        ];
        await server.sql('DROP FUNCTION quote_row CASCADE');

        expect(replies.filter(({status}) => status < 400)).toEqual([]);
        expect(marksIn(JSON.stringify([replies, server.logs, printed.map(spy => spy.mock.calls)]))).toEqual([]);
        jest.restoreAllMocks();
      },
    );

    test('cannot come back in the refusal of bad input', async () => {
      const {owner} = scene.people;
      const mark = markOf('plain');
      const replies = [
        await owner.post('/sync', `{"changes": [${mark}`),
        await owner.post('/transfers', {rvId: mark, toId: mark, kind: mark}),
        await owner.get(`/rvs/${mark}`),
        await owner.get(`/sync?since=${mark}`),
        await owner.get(`/${mark}`),
      ];
      for (const field of ['alias', 'locationText', 'area', 'contact', 'notes', 'language', 'lat', 'nextVisitAt']) {
        replies.push(await write(owner, 'update', 'returnVisit', scene.rvs.plain, {[field]: mark.repeat(500)}));
      }
      expect(replies.filter(({status}) => status !== 400 && status !== 404)).toEqual([]);
      expect(marksIn(JSON.stringify(replies))).toEqual([]);
    });

    test('cannot be in the log, a mail, an alert or a receipt', async () => {
      const kept = await server.sql(
        'SELECT a::text FROM app.wire_alerts a UNION ALL SELECT r::text FROM change_receipts r',
      );
      expect(server.logs.join()).toContain('XX000');
      const addresses = [...SIGNED_IN.map(name => scene.people[name].email), 'fumbler@example.org'];
      expect(server.outbox).toEqual(addresses.map(email => ({email, code: expect.stringMatching(/^\d{6}$/)})));
      expect(marksIn(JSON.stringify([server.logs, kept]))).toEqual([]);
    });
  });

  test('cannot write a server-set field through POST /sync, nor the fields sent with it', async () => {
    const {owner, holder, overseer} = scene.people;
    const rvId = scene.rvs.lent;
    const [mine, theirs] = [await granted(owner.get('/sync')), await granted(overseer.get('/sync'))];
    const ownNote = theirs.interventionNotes.find(note => note.rvId === rvId && note.overseerId === overseer.id);
    const targets = [
      // Before the visit, since a met visit deletes its RV's alerts.
      [owner, 'alert', mine.alerts[0].id, {readAt: new Date().toISOString()}],
      [holder, 'returnVisit', rvId, {alias: 'A', locationText: 'B'}],
      [owner, 'returnVisit', scene.rvs.plain, {alias: 'A', locationText: 'B'}],
      [
        owner,
        'visit',
        mine.visits.find(visit => visit.publisherId === owner.id).id,
        {visitedAt: day(), outcome: 'met'},
      ],
      [overseer, 'interventionNote', ownNote.id, {text: 'A'}],
      [owner, 'availabilitySlot', mine.availabilitySlots[0].id, {weekday: 1, startMin: 0, endMin: 60}],
      [owner, 'user', owner.id, {displayName: 'A'}],
    ] as const;
    const serverSet = {
      ...{
        id: randomUUID(),
        ownerId: holder.id,
        holderId: holder.id,
        groupId: null,
        loanEndsAt: null,
        owner_id: holder.id,
      },
      ...{lastVisitAt: day(), lastMetAt: day(), status: 'archived', publisherId: holder.id, overseerId: holder.id},
      ...{userId: holder.id, email: 'a@example.org', role: 'overseer', membership: 'active', joinCode: 'ABCDEFGH'},
      ...{createdAt: new Date().toISOString(), revision: 1, stamps: {}, fallbackZone: 'GMT-14:00', deleted: true},
    };

    const accepted: string[] = [];
    for (const [person, entity, id, fields] of targets) {
      const parent = ['visit', 'interventionNote'].includes(entity) ? {rvId} : {};
      for (const [field, value] of Object.entries(serverSet)) {
        const updated = await write(person, 'update', entity, id, {...fields, [field]: value});
        const created = await create(person, entity, {...fields, ...parent, [field]: value});
        accepted.push(...(updated.status === 400 && created.status === 400 ? [] : [`${entity}.${field}`]));
      }
    }
    expect(accepted).toEqual([]);
    expect(await granted(owner.get('/sync'))).toEqual({...mine, cursor: expect.any(String)});

    for (const [person, entity, id, fields] of targets) {
      await granted(write(person, 'update', entity, id, fields));
    }
  });

  test('cannot swap identities between requests at once, some of which fail', async () => {
    const answers = [...SIGNED_IN, ...SIGNED_IN, ...SIGNED_IN].map(async name => {
      const person = scene.people[name];
      const [, saved, {me, returnVisits}] = await Promise.all([
        person.post(`/transfers/${randomUUID()}/accept`),
        granted(create(person, 'availabilitySlot', {weekday: 0, startMin: 0, endMin: 60})),
        granted(person.get('/sync')),
      ]);
      const inSight = RVS.filter(rv => viewers(AUDIENCES[rv]).includes(name)).map(rv => scene.rvs[rv]);
      expect([me.id, saved.userId, returnVisits.map(rv => rv.id).sort()]).toEqual([
        person.id,
        person.id,
        inSight.sort(),
      ]);
    });
    await Promise.all(answers);

    const leftOver = `SELECT current_user = session_user AS unrestricted, app.user_id() AS id`;
    expect(await server.database.lookUp(leftOver)).toEqual([{unrestricted: true, id: null}]);
  });

  describe('sight', () => {
    async function expectToEnd(name: string, rv: string, cause: () => unknown) {
      const [person, id] = [scene.people[name], scene.rvs[rv]];
      expect((await person.get(`/rvs/${id}`)).status).toBe(200);
      const before = await granted(person.get('/sync'));
      await cause();

      expect((await person.get(`/rvs/${id}`)).status).toBe(404);
      expect((await write(person, 'update', 'returnVisit', id, {interest: 25})).status).toBe(404);
      expect(await rvIds(person)).not.toContain(id);
      // The checksum is what makes a phone drop its copy.
      expect((await granted(person.get(`/sync?since=${before.cursor}`))).checksum).not.toBe(before.checksum);
    }
    const manage = (name: string, action: string) =>
      granted(scene.people.admin.post(`/groups/members/${scene.people[name].id}/${action}`));

    test('cannot outlast an overseer’s standing down', () =>
      expectToEnd('overseer', 'plain', () => manage('overseer', 'demote')));

    test('can begin with the whole history', async () => {
      await manage('fellow', 'promote');
      const [theirs, admins] = [
        await granted(scene.people.fellow.get('/sync')),
        await granted(scene.people.admin.get('/sync')),
      ];
      for (const list of ['returnVisits', 'visits', 'transfers', 'interventionNotes']) {
        expect(theirs[list]).not.toEqual([]);
        expect(new Set(theirs[list])).toEqual(new Set(admins[list]));
      }
    });

    test('cannot outlast removal', () => expectToEnd('fellow', 'plain', () => manage('fellow', 'remove')));

    test('cannot outlast a permanent transfer', () =>
      expectToEnd('owner', 'accepted', () =>
        granted(introduce(scene.people.owner, scene.rvs.accepted, scene.people.acceptedBy.id)),
      ));

    test('cannot outlast a loan’s last day on the owner’s clock, with the job stopped', async () => {
      const {owner, holder} = scene.people;
      await granted(write(owner, 'update', 'user', owner.id, {timeZone: 'Asia/Tokyo'}));
      const {endsAt} = (await granted(holder.get('/sync'))).transfers[0];
      const midnight = Date.parse(`${endsAt}T00:00+09:00`) + DAY;

      clock.set(midnight - 60_000);
      await expectToEnd('holder', 'lent', () => clock.set(midnight));
      expect(await server.sql('SELECT holder_id FROM return_visits WHERE id = $1', [scene.rvs.lent])).toEqual([
        {holder_id: holder.id},
      ]);

      await granted(write(owner, 'update', 'user', owner.id, {timeZone: 'America/Lima'}));
      expect(await rvIds(holder)).toEqual([]);
    });

    test('cannot follow an RV whose owner leaves', () =>
      expectToEnd('admin', 'plain', () => granted(scene.people.owner.post('/groups/leave'))));
  });
});
