import {day, goToDay, handOver, onEachEngine, type Publisher} from '../support/world.ts';

onEachEngine(world => {
  let admin, ann, bob, join, joinCode;
  const newsOf = async (person: Publisher) => (await person.pull()).news;
  const read = async (person: Publisher) => person.post('/news/read', {ids: (await newsOf(person)).map(({id}) => id)});
  const unread = async (person: Publisher) =>
    (await newsOf(person))
      .filter(({readAt}) => !readAt)
      .map(({kind, otherId, groupName}) => [kind, groupName ?? otherId]);

  beforeEach(async () => {
    ({admin, ann, bob, join, joinCode} = await world.group());
    await Promise.all([ann, bob].map(read));
  });

  test('each change of standing reaches a phone that was away, and nobody else', async () => {
    const cy = await join('Cy', {approved: false});
    const {cursor} = await cy.pull();
    await admin.onMember(cy, 'decline');
    await cy.post('/groups/join', {joinCode});
    for (const action of ['approve', 'promote', 'demote']) {
      await admin.onMember(cy, action);
    }
    await admin.post('/groups/leave', {successorId: cy.id});
    goToDay(1);
    expect((await cy.pull(cursor)).news.map(({kind}) => kind).sort()).toEqual(
      ['turned_down', 'approved', 'made_overseer', 'stood_down', 'made_admin'].sort(),
    );
    expect([await unread(admin), await unread(ann)]).toEqual([[], []]);
  });

  test('a second request to join is other news than the first, and none outlasts its request', async () => {
    const cy = await join('Cy', {approved: false});
    const [first] = await newsOf(admin);
    await cy.post('/groups/leave', {});
    expect(await newsOf(admin)).toEqual([]);
    await cy.post('/groups/join', {joinCode});
    expect(await unread(admin)).toEqual([['asked_to_join', cy.id]]);
    expect((await newsOf(admin))[0].id).not.toBe(first.id);
  });

  test('a loan that ends early says who ended it, and one that runs out is no news', async () => {
    await bob.step(await handOver(ann, await ann.addRv(), bob, 5), 'return');
    expect([await unread(ann), await unread(bob)]).toEqual([[['other_ended_loan', bob.id]], []]);
    await read(ann);

    await handOver(ann, await ann.addRv(), bob, 2);
    await handOver(ann, await ann.addRv(), bob, 9);
    goToDay(4);
    await world.runJob();
    expect(await unread(ann)).toEqual([]);
    await admin.onMember(bob, 'remove');
    expect([await unread(ann), await unread(bob)]).toEqual([[['loan_cut_short', bob.id]], [['removed', 'Riverside']]]);
  });

  test('a former owner keeps word of the hand-over', async () => {
    const {id} = await handOver(ann, await ann.addRv(), bob);
    expect(await ann.pull()).toMatchObject({transfers: [], news: [{kind: 'handed_over', subjectId: id}, {}]});
  });

  test('a withdrawal is told to whoever was asked, and once they know, its deletion is not', async () => {
    const rvId = await ann.addRv();
    const proposal = (await ann.propose(rvId, bob)).body;
    const suggestion = (await admin.propose(rvId, bob)).body;
    const invitation = (await ann.post('/partner-requests', {rvId, toId: bob.id})).body;
    await ann.step(proposal, 'cancel');
    await admin.step(suggestion, 'cancel');
    await ann.post(`/partner-requests/${invitation.id}/cancel`);
    const subjects = async person => new Set((await newsOf(person)).flatMap(({subjectId}) => subjectId ?? []));
    expect([await subjects(ann), await subjects(bob)]).toEqual([
      new Set([suggestion.id]),
      new Set([proposal.id, invitation.id]),
    ]);

    await read(bob);
    await ann.delete(`/rvs/${rvId}`);
    expect(await newsOf(bob)).toMatchObject([{kind: 'approved'}]);
  });

  test('a deletion tells all who were waiting on the record, and nothing of it', async () => {
    const rvId = await ann.addRv({alias: 'Rosamund'});
    await ann.step((await ann.propose(rvId, bob)).body, 'cancel');
    await ann.post('/partner-requests', {rvId, toId: bob.id, proposedAt: day(2), message: 'Rosamund'});
    await admin.propose(rvId, bob);
    await admin.write('create', 'interventionNote', undefined, {rvId, text: 'Rosamund', asksToDelete: true});
    expect(await unread(ann)).toEqual([['note', null]]);

    await ann.delete(`/rvs/${rvId}`);
    expect((await Promise.all([ann, bob, admin].map(unread))).map(told => told.sort())).toEqual([
      [],
      ['invitation_deleted', 'transfer_deleted'].map(kind => [kind, ann.id]),
      ['deleted_as_asked', 'suggestion_deleted'].map(kind => [kind, ann.id]),
    ]);
    expect(JSON.stringify(await world.sql('TABLE news'))).not.toMatch(new RegExp(`Rosamund|${rvId}`));
  });

  test('a former owner, holder or overseer cannot tell from their news that a record was deleted', async () => {
    const [cy, dee] = [await join('Cy'), await join('Dee')];
    const rvId = await ann.addRv();
    await admin.onMember(cy, 'promote');
    const loan = await handOver(ann, rvId, dee, 5);
    await cy.write('create', 'interventionNote', undefined, {rvId, text: 'Hello', asksToDelete: true});
    await dee.step(loan, 'return');
    await handOver(ann, rvId, bob);
    await cy.propose(rvId, admin);
    await admin.onMember(cy, 'demote');

    const before = await Promise.all([ann, cy, dee].map(newsOf));
    expect((await bob.delete(`/rvs/${rvId}`)).status).toBe(204);
    expect((await Promise.all([ann, cy, dee].map(newsOf))).map(news => new Set(news))).toEqual(
      before.map(news => new Set(news)),
    );
  });

  test('a holder hears of a note until the loan runs out, even with the job stopped', async () => {
    const rvId = await ann.addRv();
    await handOver(ann, rvId, bob, 5);
    for (const today of [5, 6]) {
      goToDay(today);
      await admin.write('create', 'interventionNote', undefined, {rvId, text: 'Hello'});
    }
    const note = ['note', null];
    expect([await unread(ann), await unread(bob)]).toEqual([[note, note], [note]]);
  });

  test('news of a deleted account arrives without its id', async () => {
    await ann.post('/partner-requests', {rvId: await ann.addRv(), toId: bob.id});
    expect((await ann.delete('/me')).status).toBe(204);
    expect(await unread(bob)).toEqual([['invitation_deleted', null]]);
    expect(JSON.stringify(await world.sql('TABLE news'))).not.toContain(ann.id);
  });

  test('a deleted account does not make old transfers and invitations new again', async () => {
    const rvId = await ann.addRv();
    await bob.step((await ann.propose(rvId, bob)).body, 'decline');
    await bob.post(`/partner-requests/${(await ann.post('/partner-requests', {rvId, toId: bob.id})).body.id}/decline`);
    const before = await ann.pull();
    goToDay(60);
    await bob.delete('/me');
    const nameless = rows => rows.map(({updatedAt}) => ({toId: null, toName: null, updatedAt}));
    expect(await ann.pull(before.cursor)).toMatchObject({
      transfers: nameless(before.transfers),
      partnerRequests: nameless(before.partnerRequests),
    });
  });

  test('an owner can keep what they were asked to delete: the note stays, and the overseer is told once', async () => {
    const rvId = await ann.addRv();
    await admin.write('create', 'interventionNote', undefined, {rvId, text: 'Please', asksToDelete: true});
    const {cursor} = await admin.pull();
    goToDay(1);
    const keep = async person => (await person.post(`/rvs/${rvId}/keep`)).status;
    expect([await keep(bob), await keep(admin), await keep(ann), await keep(ann)]).toEqual([404, 403, 204, 204]);
    expect((await admin.pull(cursor)).interventionNotes).toMatchObject([{text: 'Please', asksToDelete: false}]);
    expect(await unread(admin)).toEqual([['not_deleted', ann.id]]);
  });

  test('a card seen on one phone reaches the others once, and is only ever ids', async () => {
    const card = `transfer:${(await ann.propose(await ann.addRv(), bob)).body.id}:proposed`;
    goToDay(1);
    const {cursor} = await bob.pull();
    goToDay(2);
    const see = async (...cards) => (await bob.post('/news/read', {ids: [], cards})).status;
    expect([await see(card, card), await see(card), await see('Rosamund at No. 3')]).toEqual([204, 204, 400]);
    expect((await bob.pull(cursor)).news).toMatchObject([{kind: 'seen', card}, {kind: 'approved'}]);
    expect(await newsOf(ann)).toMatchObject([{kind: 'approved'}]);

    for (const batch of ['a', 'b', 'c']) {
      await see(...Array.from({length: 200}, (_, n) => `${card}:${batch}${n}`));
    }
    expect((await newsOf(bob)).filter(({kind}) => kind === 'seen')).toHaveLength(500);
  });

  test('news is forgotten 30 days after it is read, or after 400 unread, but an unread note never', async () => {
    await admin.onMember(ann, 'promote');
    await admin.write('create', 'interventionNote', undefined, {rvId: await ann.addRv(), text: 'Hello'});
    const kindsOn = async (offset: number) => {
      goToDay(offset);
      await world.runJob();
      return (await world.sql('SELECT kind FROM news WHERE user_id = $1 ORDER BY 1', [ann.id])).map(({kind}) => kind);
    };
    expect(await kindsOn(29)).toEqual(['approved', 'made_overseer', 'note']);
    expect(await kindsOn(31)).toEqual(['made_overseer', 'note']);
    expect(await kindsOn(401)).toEqual(['note']);
  });
});
