import {randomUUID} from 'node:crypto';
import {LIMITS} from '@rvt/rules';
import fc from 'fast-check';
import {clock, DAY, MINUTE} from '../support/index.ts';
import {change, day, onEachEngine, outcome, secondsAgo, TODAY} from '../support/world.ts';

const ROSA = {alias: 'Rosa', locationText: 'Green door'};

onEachEngine(world => {
  let ann;
  beforeEach(async () => void (ann = await world.person()));

  test('an RV needs only an alias and a place, and its creation is dated by the phone', async () => {
    const {row, stamp} = await ann.write('create', 'returnVisit', undefined, ROSA, {updatedAt: `${day(-2)}T08:00:00Z`});
    expect(row).toEqual({
      ...ROSA,
      ...{id: row.id, ownerId: ann.id, holderId: ann.id, groupId: null, loanEndsAt: null},
      ...{area: null, lat: null, lng: null, contact: null, language: 'en', bestTimes: [], notes: '', crossed: null},
      ...{interest: 50, progressStage: 'initial', status: 'active'},
      ...{lastVisitAt: null, lastMetAt: null, nextVisitAt: null, plannedAt: null, nextTopic: null, createdOn: day(-2)},
      ...{createdAt: stamp, updatedAt: stamp, revision: expect.any(Number)},
    });
  });

  test('rows=none gives the verdict and the stamp without the row', async () => {
    const created = change('create', 'returnVisit', undefined, ROSA);
    const {body} = await ann.post('/sync?rows=none', {sentAt: secondsAgo(0), changes: [created]});
    expect(body.results).toEqual([{changeId: created.changeId, status: 200, stamp: expect.any(String)}]);
    expect(await ann.rv(created.id)).toMatchObject(ROSA);
  });

  test('every field round-trips, in any script', async () => {
    const fields = {
      ...{
        alias: '李明 👩🏽‍🦱',
        locationText: `O'Brien's "gate" \\ ; --`,
        area: 'شارع',
        contact: '+44 7700',
        notes: 'a\n\tb ',
      },
      ...{lat: -33.856789, lng: 151.2153, language: 'pt-BR', interest: 100, progressStage: 'bible_study'},
      ...{bestTimes: [{weekday: 0, startMin: 0, endMin: 1440}], nextVisitAt: `${day(1)}T23:59`},
    };
    expect(await ann.rv(await ann.addRv(fields))).toMatchObject(fields);
    expect((await ann.editRv(await ann.addRv(), fields)).row).toMatchObject(fields);
  });

  test('changes apply in order, and a refused or malformed one blocks none behind it', async () => {
    const id = randomUUID();
    const results = await ann.push(
      change('create', 'visit', undefined, {rvId: id, visitedAt: TODAY, outcome: 'met'}),
      change('create', 'returnVisit', id, ROSA),
      null,
      {changeId: 'nonsense'},
      change('update', 'returnVisit', id, {interest: 60}),
      change('update', 'returnVisit', id, {notes: 'lost', ownerId: ann.id}),
      change('update', 'returnVisit', id, {notes: 'a\0b'}),
      change('update', 'returnVisit', id, {lat: 5}),
      change('delete', 'user', ann.id),
      change('create', 'visit', undefined, {rvId: id, visitedAt: day(2), outcome: 'met'}),
      change('create', 'visit', undefined, {rvId: id, visitedAt: day(1), outcome: 'not_home'}),
      change('update', 'returnVisit', id, {interest: 100}),
    );
    expect(results.map(outcome)).toEqual([
      ...['404 not_found', '200', '400 invalid', '400 invalid changeId', '400 invalid interest'],
      ...['400 invalid ownerId', '400 invalid notes', '400 invalid lng', '400 invalid op'],
      ...['400 in_the_future visitedAt', '200', '200'],
    ]);
    expect(await ann.rv(id)).toMatchObject({interest: 100, notes: '', lastVisitAt: day(1), lastMetAt: null});
  });

  test('only a malformed envelope fails the request', async () => {
    const sentAt = secondsAgo(0);
    expect(outcome(await ann.post('/sync', {changes: []}))).toBe('400 invalid sentAt');
    expect(outcome(await ann.post('/sync', {sentAt, changes: Array(LIMITS.changesPerBatch + 1).fill({})}))).toBe(
      '400 invalid changes',
    );
    expect((await ann.post('/sync', {sentAt, changes: []})).body).toEqual({results: []});
  });

  test('a resend applies once and gets its first verdict, in another batch or the same one', async () => {
    const id = randomUUID();
    const early = change('update', 'returnVisit', id, {interest: 25});
    const create = change('create', 'returnVisit', id, ROSA);
    const remove = change('delete', 'returnVisit', await ann.addRv());
    const first = await ann.push(early, create, remove, {...remove, changeId: remove.changeId.toUpperCase()});
    expect(first.map(outcome)).toEqual(['404 not_found', '200', '200', '200']);

    await ann.editRv(id, {alias: 'Rosita'});
    const again = await ann.push(early, create, remove);
    expect(again.map(outcome)).toEqual(['404 not_found', '200', '200']);
    expect(again[1]).toMatchObject({stamp: first[1].stamp, row: {alias: 'Rosita', interest: 50}});
  });

  test('a batch sent twice at once applies once', async () => {
    const remove = change('delete', 'returnVisit', await ann.addRv());
    const replies = await Promise.all([ann.push(remove), ann.push(remove), ann.push(remove)]);
    expect(replies.flat().map(outcome)).toEqual(['200', '200', '200']);
  });

  test('the last write wins per field, in whatever order the writes arrive', async () => {
    const edit = fc.record(
      {interest: fc.constantFrom(25, 75, 100), notes: fc.string(), alias: fc.constantFrom('A', 'B')},
      {requiredKeys: []},
    );
    const histories = fc.array(fc.record({edit, arrival: fc.nat()}), {minLength: 2, maxLength: 6});
    await fc.assert(
      fc.asyncProperty(histories, async history => {
        const {row} = await ann.write('create', 'returnVisit', undefined, ROSA, {updatedAt: secondsAgo(9999)});
        const timed = history.map((step, place) => ({...step, updatedAt: secondsAgo(1000 - 100 * place)}));
        for (const {edit, updatedAt} of timed.toSorted((a, b) => a.arrival - b.arrival)) {
          await ann.editRv(row.id, edit, {updatedAt});
        }
        const start = {interest: 50, notes: '', alias: 'Rosa'};
        expect(await ann.rv(row.id)).toMatchObject(Object.assign(start, ...history.map(step => step.edit)));
      }),
      {seed: 7, numRuns: 20},
    );
  });

  test("a phone's clock error is taken out, and no stamp is in the future", async () => {
    const id = await ann.addRv();
    clock.advance(10 * MINUTE);
    const sendWithClock = (error: number, age: number, interest: number) => {
      const at = (ms: number) => new Date(Date.now() + error - ms).toISOString();
      const changes = [change('update', 'returnVisit', id, {interest}, {updatedAt: at(age)})];
      return ann.post('/sync', {sentAt: at(0), changes}).then(reply => reply.body.results[0]);
    };
    expect((await sendWithClock(-365 * DAY, MINUTE, 75)).row.interest).toBe(75);
    expect((await sendWithClock(365 * DAY, 2 * MINUTE, 25)).row.interest).toBe(75);
    expect(Date.parse((await sendWithClock(0, -DAY, 100)).stamp)).toBeLessThanOrEqual(Date.now());
  });

  test("an edit is not lost to one stamped while the server's clock was ahead", async () => {
    const id = await ann.addRv();
    clock.advance(30 * DAY);
    await ann.editRv(id, {interest: 100});
    clock.advance(-30 * DAY);
    expect((await ann.editRv(id, {interest: 25})).row.interest).toBe(25);
  });

  test('one end of a free time can move alone, but not past the other', async () => {
    const {row} = await ann.write('create', 'availabilitySlot', undefined, {weekday: 1, startMin: 60, endMin: 120});
    expect((await ann.write('update', 'availabilitySlot', row.id, {endMin: 180})).row).toEqual({...row, endMin: 180});
    expect(outcome(await ann.write('update', 'availabilitySlot', row.id, {startMin: 180}))).toBe('400 invalid');
  });

  test('an edit beats the value that it is known to follow', async () => {
    const {row} = await ann.editRv(await ann.addRv(), {interest: 75});
    const stale = {updatedAt: secondsAgo(500)};
    expect((await ann.editRv(row.id, {interest: 25}, stale)).row.interest).toBe(75);
    expect((await ann.editRv(row.id, {interest: 25}, {...stale, notBefore: row.updatedAt})).row.interest).toBe(25);
  });

  test('a change beats an earlier one from the same phone whose reply was lost', async () => {
    const id = await ann.addRv();
    const first = change('update', 'returnVisit', id, {interest: 75});
    await ann.push(first);
    const results = await ann.push(
      first,
      change('update', 'returnVisit', id, {interest: 100}, {updatedAt: secondsAgo(60)}),
    );
    expect(results[1].row.interest).toBe(100);
  });

  test('a delete beats every edit, and a stale phone cannot bring the record back', async () => {
    const id = await ann.addRv();
    const {row: visit} = await ann.logVisit(id, 0);
    await ann.write('delete', 'visit', visit.id, {}, {updatedAt: secondsAgo(500)});
    const visitAgain = change('create', 'visit', visit.id, {rvId: id, visitedAt: TODAY, outcome: 'met'});
    expect((await ann.push(visitAgain)).map(outcome)).toEqual(['404 not_found']);

    expect((await ann.delete(`/rvs/${id}`)).status).toBe(204);
    const late = await ann.push(
      change('update', 'returnVisit', id, {interest: 75}),
      change('create', 'returnVisit', id, ROSA),
    );
    expect([...late, await ann.delete(`/rvs/${id}`)].map(outcome)).toEqual(Array(3).fill('404 not_found'));
  });

  test("creating one's own record again merges, and another's id is not found", async () => {
    const id = await ann.addRv({notes: 'kept'});
    expect((await ann.write('create', 'returnVisit', id, ROSA)).row).toMatchObject({...ROSA, notes: 'kept'});
    const other = await world.person();
    expect(outcome(await other.write('create', 'returnVisit', id, ROSA))).toBe('404 not_found');
  });

  test('a visit that is refused for its date does not tell a deleted id from a hidden one', async () => {
    const id = await ann.addRv();
    const [{row: kept}, {row: deleted}] = [await ann.logVisit(id, 0), await ann.logVisit(id, 0)];
    await ann.write('delete', 'visit', deleted.id, {});
    const other = await world.person();
    const fields = {rvId: await other.addRv(), visitedAt: day(9), outcome: 'met'};
    const results = await other.push(...[kept, deleted].map(visit => change('create', 'visit', visit.id, fields)));
    expect(results.map(outcome)).toEqual(['404 not_found', '404 not_found']);
  });

  test("a record of another kind does not tell whether someone's RV has been deleted", async () => {
    const [kept, deleted] = [await ann.addRv(), await ann.addRv()];
    await ann.delete(`/rvs/${deleted}`);
    const other = await world.person();
    const slots = [kept, deleted].map(id =>
      change('create', 'availabilitySlot', id, {weekday: 1, startMin: 0, endMin: 60}),
    );
    expect((await other.push(...slots)).map(outcome)).toEqual(['200', '200']);
  });

  test('the last dates follow the visits, through back-dating, correction and deletion', async () => {
    const id = await ann.addRv();
    const {row: recent} = await ann.logVisit(id, -5, {visitedAt: `${day(-5)}T09:30`});
    await ann.logVisit(id, -200);
    expect(await ann.rv(id)).toMatchObject({
      lastVisitAt: recent.visitedAt,
      lastMetAt: recent.visitedAt,
      status: 'active',
    });
    await ann.write('update', 'visit', recent.id, {outcome: 'not_home'});
    expect(await ann.rv(id)).toMatchObject({lastVisitAt: recent.visitedAt, lastMetAt: day(-200), status: 'inactive'});
    await ann.write('delete', 'visit', recent.id);
    expect(await ann.rv(id)).toMatchObject({lastVisitAt: day(-200)});
  });

  test('a home pin is stored rounded', async () => {
    const {row} = await ann.editMe({homeLat: -89.99876, homeLng: 179.99444, languages: ['en', 'es']});
    expect(row).toMatchObject({homeLat: -90, homeLng: 179.99, languages: ['en', 'es']});
  });

  test("an overseer adds and corrects notes, and can change nothing else of a member's RV", async () => {
    const {admin, ann: owner, bob} = await world.group();
    const id = await owner.addRv();
    const {row: visit} = await owner.logVisit(id, 0);
    const {row: note} = await admin.write('create', 'interventionNote', undefined, {rvId: id, text: 'Try Sunday'});
    expect((await admin.write('update', 'interventionNote', note.id, {text: 'Saturday'})).row.text).toBe('Saturday');
    const refusals = [
      await admin.editRv(id, {interest: 100}),
      await admin.logVisit(id, 0),
      await admin.write('delete', 'visit', visit.id),
      await admin.delete(`/rvs/${id}`),
      await owner.write('create', 'interventionNote', undefined, {rvId: id, text: 'Mine'}),
      await owner.write('delete', 'interventionNote', note.id),
    ];
    expect(refusals.map(outcome)).toEqual(Array(6).fill('403 forbidden'));
    expect(outcome(await bob.logVisit(id, 0))).toBe('404 not_found');
    expect(outcome(await admin.write('delete', 'interventionNote', note.id))).toBe('200');
  });

  test('a partner on a visit is another member of the group', async () => {
    const {ann: owner, bob} = await world.group();
    const id = await owner.addRv();
    expect((await owner.logVisit(id, 0, {partnerId: bob.id})).row.partnerId).toBe(bob.id);
    for (const partnerId of [owner.id, ann.id, randomUUID()]) {
      expect(outcome(await owner.logVisit(id, 0, {partnerId}))).toBe('400 not_a_member partnerId');
    }
  });

  test('sight and right are judged before the partner', async () => {
    const {admin, ann: owner, bob} = await world.group();
    const id = await owner.addRv();
    expect(outcome(await ann.logVisit(id, 0, {partnerId: bob.id}))).toBe('404 not_found');
    expect(outcome(await admin.logVisit(id, 0, {partnerId: ann.id}))).toBe('403 forbidden');
  });
});
