/** What a former holder or owner did while the RV was theirs, arriving after it no longer is. */
import {randomUUID} from 'node:crypto';
import {alertKinds, change, day, goToDay, handOver, onEachEngine, outcome} from '../support/world.ts';

const madeOn = (offset: number) => ({updatedAt: `${day(offset)}T18:00:00Z`});
const visitOn = (rvId: string, offset: number, fields = {}) =>
  change('create', 'visit', undefined, {rvId, visitedAt: day(offset), outcome: 'met', ...fields}, madeOn(offset));

onEachEngine(world => {
  let group, ann, bob, id;
  beforeEach(async () => {
    ({ann, bob} = group = await world.group());
    id = await ann.addRv();
  });

  test("a visit on a loan's last day arrives next morning, ends the false alert, and shows nothing", async () => {
    await handOver(ann, id, bob, 29);
    goToDay(30);
    await world.runJob();
    expect(await alertKinds(ann)).toEqual(['dormant']);

    const visit = visitOn(id, 29, {topic: 'Psalm 37'});
    const results = await bob.push(
      change('update', 'returnVisit', id, {notes: 'Moved upstairs'}, madeOn(29)),
      visit,
      change('update', 'visit', visit.id, {topic: 'Psalm 38'}, madeOn(29)),
      visitOn(id, 29, {partnerId: randomUUID()}),
      visitOn(id, 30),
      visitOn(id, -1),
    );
    expect(results.map(outcome)).toEqual([
      ...['404 not_found', '200', '404 not_found'],
      ...['400 not_a_member partnerId', '404 not_found', '404 not_found'],
    ]);
    expect(results[1]).toEqual({changeId: visit.changeId, status: 200, stamp: expect.any(String)});
    expect(await bob.pull()).toMatchObject({returnVisits: [], visits: []});

    expect(await ann.rv(id)).toMatchObject({status: 'active', lastMetAt: day(29), notes: ''});
    expect(await alertKinds(ann)).toEqual([]);
    expect((await ann.pull()).visits).toContainEqual(expect.objectContaining({topic: 'Psalm 37', publisherId: bob.id}));
  });

  test('a visit that was deleted before it was sent never arrives, even when sent again', async () => {
    await handOver(ann, id, bob, 29);
    goToDay(30);
    const [mistake, real] = [visitOn(id, 29, {topic: 'Wrong door'}), visitOn(id, 28)];
    const results = await bob.push(mistake, real, change('delete', 'visit', mistake.id, {}, madeOn(29)));
    expect([...results, ...(await bob.push(mistake))].map(outcome)).toEqual(['200', '200', '200', '200']);
    expect(await ann.rv(id)).toMatchObject({lastVisitAt: day(28)});
  });

  test('a former owner has 14 days, for the time in which the RV was theirs', async () => {
    await handOver(ann, id, bob);
    goToDay(13);
    expect((await ann.push(visitOn(id, -1), visitOn(id, 1))).map(outcome)).toEqual(['200', '404 not_found']);
    goToDay(15);
    expect((await ann.push(visitOn(id, -1))).map(outcome)).toEqual(['404 not_found']);
  });

  test('leaving the group ends it, even for someone who comes back', async () => {
    const loan = await handOver(ann, id, bob, 20);
    goToDay(3);
    await ann.step(loan, 'return');
    expect((await bob.push(visitOn(id, 2))).map(outcome)).toEqual(['200']);
    await bob.post('/groups/leave');
    await bob.post('/groups/join', {joinCode: group.joinCode});
    await group.admin.onMember(bob, 'approve');
    expect((await bob.push(visitOn(id, 2))).map(outcome)).toEqual(['404 not_found']);
  });
});
