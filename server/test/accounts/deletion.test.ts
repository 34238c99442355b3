import {clock, MINUTE} from '../support/index.ts';
import {goToDay, handOver, onEachEngine, outcome} from '../support/world.ts';

onEachEngine(world => {
  async function tablesHolding(...texts: string[]) {
    const tables = await world.sql(
      `SELECT schemaname || '.' || tablename AS name FROM pg_tables WHERE schemaname IN ('public', 'private')`,
    );
    const searches = tables.map(({name}) => `SELECT '${name}' AS name FROM ${name} t WHERE t::text ~ ANY ($1)`);
    return (await world.sql(`${searches.join(' UNION ')} ORDER BY 1`, [texts])).map(row => row.name);
  }

  test("no row keeps a deleted user's id, email or name, and what they did for others stays", async () => {
    const {admin, ann, bob} = await world.group();
    await admin.onMember(ann, 'promote');
    await ann.editMe({displayName: 'Annunziata'});
    await ann.write('create', 'availabilitySlot', undefined, {weekday: 1, startMin: 0, endMin: 60});
    const [own, given, borrowed] = [await ann.addRv({notes: 'Her own note'}), await ann.addRv(), await bob.addRv()];
    await ann.logVisit(own, -40, {partnerId: bob.id});
    await handOver(ann, given, bob);
    await handOver(bob, borrowed, ann, 2);
    await ann.logVisit(borrowed, 0);
    await ann.write('create', 'interventionNote', undefined, {rvId: borrowed, text: 'Going well'});
    await ann.post('/partner-requests', {rvId: borrowed, toId: admin.id});
    await bob.post('/partner-requests', {rvId: given, toId: ann.id});
    await ann.propose(given, admin, undefined, {reason: 'Nearer'});
    await world.runJob();
    const traces = [ann.id, ann.email, 'Annunziata', 'Her own note', own];
    expect(await tablesHolding(...traces)).toHaveLength(12);

    expect(outcome(await ann.delete('/me'))).toBe('204');
    expect(await tablesHolding(...traces)).toEqual([]);
    expect((await ann.get('/sync')).status).toBe(401);
    const {returnVisits, visits, interventionNotes} = await bob.pull();
    expect(returnVisits).toMatchObject(Array(2).fill({ownerId: bob.id, holderId: bob.id}));
    expect(visits.map(visit => visit.publisherId).sort()).toEqual([bob.id, null, null]);
    expect(interventionNotes).toMatchObject([{text: 'Going well', overseerId: null}]);
  });

  test('phones in a group that the user had left learn of the deletion too', async () => {
    const {ann, bob} = await world.group();
    await bob.logVisit(await bob.addRv(), 0, {partnerId: ann.id});
    await ann.post('/groups/leave');
    clock.advance(MINUTE);
    const {cursor} = await bob.pull();
    await ann.delete('/me');
    expect((await bob.pull(cursor)).visits).toMatchObject([{partnerId: null}]);
  });

  test('an open transfer of their own must be cancelled knowingly', async () => {
    const {ann, bob} = await world.group();
    const id = await ann.addRv();
    await handOver(ann, id, bob, 30);
    for (const path of ['/me', '/me?cancelTransfers=false&successorId=']) {
      expect(outcome(await ann.delete(path))).toBe('409 transfer_open cancelTransfers');
    }
    expect(outcome(await ann.delete('/me?cancelTransfers=yes'))).toBe('400 invalid cancelTransfers');
    expect(await bob.rv(id)).toBeDefined();
    expect(outcome(await ann.delete('/me?cancelTransfers=true'))).toBe('204');
    expect(await bob.pull()).toMatchObject({returnVisits: [], transfers: []});
  });

  test('a loan that has run out needs no cancelling', async () => {
    const {ann, bob} = await world.group();
    await handOver(ann, await ann.addRv(), bob, 1);
    goToDay(2);
    expect(outcome(await ann.delete('/me'))).toBe('204');
  });

  test('an admin names a successor, and the last member takes the group with them', async () => {
    const {admin, ann, bob, id} = await world.group();
    expect(outcome(await admin.delete('/me'))).toBe('409 successor_needed successorId');
    expect(outcome(await admin.delete(`/me?successorId=${ann.id}`))).toBe('204');
    expect((await bob.pull()).group.createdBy).toBe(ann.id);
    await bob.delete('/me');
    await ann.delete('/me');
    expect(await tablesHolding(id, admin.id, ann.id, bob.id)).toEqual([]);
  });

  test('two people who hold RVs for each other can delete their accounts at once', async () => {
    const {ann, bob} = await world.group();
    await handOver(ann, await ann.addRv(), bob, 30);
    await handOver(bob, await bob.addRv(), ann, 30);
    const replies = await Promise.all([ann, bob].map(person => person.delete('/me?cancelTransfers=true')));
    expect(replies.map(outcome)).toEqual(['204', '204']);
    expect(await tablesHolding(ann.id, bob.id)).toEqual([]);
  });
});
