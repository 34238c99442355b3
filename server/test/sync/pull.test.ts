import {checksumOf} from '@rvt/rules';
import {clock, MINUTE} from '../support/index.ts';
import {goToDay, handOver, onEachEngine, outcome} from '../support/world.ts';

const ids = rows => rows.map(row => row.id).sort();

/** A cursor that is later than every write so far, with the checksum that went with it. */
async function settled(person) {
  clock.advance(MINUTE);
  return person.pull();
}

onEachEngine(world => {
  test('the checksum is that of the revisions in a whole pull', async () => {
    const {admin, ann, bob} = await world.group();
    await ann.propose(await ann.addRv(), bob);
    await bob.addRv();
    for (const person of [admin, ann, bob]) {
      const {checksum, accountRevision, returnVisits} = await person.pull();
      expect(checksum).toBe(checksumOf([accountRevision, ...returnVisits.map(rv => rv.revision)]));
    }
  });

  test('with nothing new, the reply is under 1 KB and has the same checksum', async () => {
    const {admin, ann} = await world.group();
    await ann.logVisit(await ann.addRv(), 0);
    const before = await settled(admin);
    await world.runJob();
    const {text, body} = await admin.get(`/sync?since=${before.cursor}`);
    expect(text.length).toBeLessThan(1024);
    expect(body).toMatchObject({checksum: before.checksum, accountRevision: null, returnVisits: [], members: []});
    expect(outcome(await admin.get('/sync?since=yesterday'))).toBe('400 invalid since');
  });

  test('a write under an RV sends that RV whole, and no other', async () => {
    const {admin, ann, bob} = await world.group();
    const [id, other] = [await ann.addRv(), await ann.addRv()];
    const {row: visit} = await ann.logVisit(id, -3);
    await ann.logVisit(other, -3);
    await ann.propose(other, bob);
    const writes = [
      () => admin.write('create', 'interventionNote', undefined, {rvId: id, text: 'Hello'}),
      () => ann.write('update', 'visit', visit.id, {topic: 'Psalm 37'}),
      () => ann.post('/partner-requests', {rvId: id, toId: bob.id}),
      () => admin.propose(id, bob),
      async () => ann.write('update', 'alert', (await ann.pull()).alerts[0].id, {readAt: new Date().toISOString()}),
    ];
    for (const write of writes) {
      const before = await settled(ann);
      expect((await write()).status).toBe(200);
      const after = await ann.pull(before.cursor);
      expect([ids(after.returnVisits), ids(after.visits)]).toEqual([[id], [visit.id]]);
      expect(after.transfers.filter(transfer => transfer.rvId !== id)).toEqual([]);
      expect(after.checksum).not.toBe(before.checksum);
    }
  });

  test("a change to any of the account's lists sends them all", async () => {
    const {admin, ann, bob, join} = await world.group();
    const id = await ann.addRv();
    const transfer = (await ann.propose(id, bob)).body;
    const writes = [
      () => bob.write('create', 'availabilitySlot', undefined, {weekday: 1, startMin: 0, endMin: 60}),
      () => admin.editMe({displayName: 'Daniel'}),
      () => join('Cy'),
      () => ann.post('/partner-requests', {rvId: id, toId: bob.id}),
      () => ann.step(transfer, 'cancel'),
    ];
    for (const write of writes) {
      const before = await settled(bob);
      await write();
      const [after, whole] = [await bob.pull(before.cursor), await bob.pull()];
      expect(after.accountRevision).not.toBe(before.accountRevision);
      expect({...after, cursor: ''}).toEqual({...whole, cursor: ''});
    }
  });

  test('nothing that is kept from someone moves their checksum or their revisions', async () => {
    const {admin, ann, bob} = await world.group();
    const id = await ann.addRv();
    let suggestion;
    const writes = [
      async () => (suggestion = (await admin.propose(id, bob)).body),
      () => ann.step(suggestion, 'decline'),
      () => ann.propose(id, admin),
      () => ann.post('/partner-requests', {rvId: id, toId: admin.id}),
      () => ann.editRv(id, {interest: 100}),
      () => ann.logVisit(id, 0, {partnerId: bob.id}),
      () => admin.write('create', 'interventionNote', undefined, {rvId: id, text: 'Try Sunday'}),
      () => ann.write('create', 'availabilitySlot', undefined, {weekday: 1, startMin: 0, endMin: 60}),
    ];
    for (const write of writes) {
      const before = await settled(bob);
      const written = await write();
      expect(written.error ?? written.body?.error).toBeUndefined();
      expect({...(await bob.pull()), cursor: ''}).toEqual({...before, cursor: ''});
      expect((await bob.pull(before.cursor)).accountRevision).toBeNull();
    }
  });

  test('whatever leaves or enters sight without a write to it shows in the checksum', async () => {
    const {admin, ann, bob} = await world.group();
    const [lent, offered] = [await ann.addRv(), await ann.addRv()];
    await handOver(ann, lent, bob, 1);
    const invitation = await ann.post('/partner-requests', {rvId: offered, toId: bob.id});
    // A standing one would leave news of its deletion, which is a write.
    await bob.post(`/partner-requests/${invitation.body.id}/decline`);
    await ann.addRv();
    const events = [() => goToDay(2), () => ann.delete(`/rvs/${offered}`), () => admin.onMember(bob, 'promote')];
    for (const event of events) {
      const before = await settled(bob);
      await event();
      const after = await bob.pull(before.cursor);
      const held = [after.accountRevision ?? before.accountRevision, ...before.returnVisits.map(rv => rv.revision)];
      expect(after.returnVisits).toEqual([]);
      expect(after.checksum).not.toBe(checksumOf(held));
    }
  });
});
