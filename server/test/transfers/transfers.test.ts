import {alertKinds, day, goToDay, handOver, onEachEngine, outcome, TODAY} from '../support/world.ts';

onEachEngine(world => {
  let admin, ann, bob, join, id;
  beforeEach(async () => {
    ({admin, ann, bob, join} = await world.group());
    id = await ann.addRv();
  });
  const stateOf = async transfer => (await admin.pull()).transfers.find(other => other.id === transfer.id).state;
  const introduce = (offset = 0, fields = {}) =>
    ann.logVisit(id, offset, {partnerId: bob.id, isIntroduction: true, ...fields});

  test('a permanent transfer moves the RV with its history, and only on the introduction', async () => {
    await ann.logVisit(id, -9);
    const transfer = (await ann.propose(id, bob, undefined, {reason: 'Nearer you'})).body;
    expect(transfer).toMatchObject({
      state: 'proposed',
      fromName: 'Ann',
      toName: 'Bob',
      reason: 'Nearer you',
      endsAt: null,
    });
    expect((await bob.step(transfer, 'accept')).body).toMatchObject({state: 'accepted', acceptedOn: TODAY});
    expect(await bob.pull()).toMatchObject({returnVisits: [], visits: [], transfers: [{reason: 'Nearer you'}]});

    expect(await introduce()).toEqual({changeId: expect.any(String), status: 200, stamp: expect.any(String)});
    expect(await bob.pull()).toMatchObject({
      returnVisits: [{ownerId: bob.id, holderId: bob.id, loanEndsAt: null}],
      visits: {length: 2},
      transfers: [{state: 'completed'}],
    });
    expect(await ann.pull()).toMatchObject({returnVisits: [], visits: [], transfers: []});
  });

  test('a visit that falls short of an introduction is kept, and moves nothing', async () => {
    const transfer = (await ann.propose(id, bob)).body;
    const beforeAcceptance = await introduce();
    await bob.step(transfer, 'accept');
    const short = [
      beforeAcceptance,
      await introduce(-1),
      await introduce(0, {partnerId: null}),
      await introduce(0, {partnerId: admin.id}),
      await introduce(0, {isIntroduction: false}),
      await introduce(0, {outcome: 'not_home'}),
    ];
    expect(short).toMatchObject(Array(6).fill({status: 200, row: {isIntroduction: false}}));
    expect(await stateOf(transfer)).toBe('accepted');

    await ann.write('update', 'visit', short.at(-1).row.id, {outcome: 'met', isIntroduction: true});
    expect(await stateOf(transfer)).toBe('completed');
  });

  test('a holder edits and visits, and leaves the rest to the owner', async () => {
    await handOver(ann, id, bob, 10);
    expect(await bob.rv(id)).toMatchObject({ownerId: ann.id, holderId: bob.id, loanEndsAt: `${day(11)}T00:00:00.000Z`});
    expect([await bob.editRv(id, {interest: 100}), await bob.logVisit(id, 0)].map(outcome)).toEqual(['200', '200']);
    const refused = [
      await bob.editRv(id, {archived: true}),
      await bob.delete(`/rvs/${id}`),
      await bob.propose(id, admin),
    ];
    expect(refused.map(outcome)).toEqual(Array(3).fill('403 forbidden'));
  });

  test('a holder cannot archive in SQL either, not even from a trigger of their own', async () => {
    await handOver(ann, id, bob, 10);
    const archive = `UPDATE return_visits SET archived = true WHERE id = '${id}'`;
    const fromTrigger = `
      CREATE TEMP TABLE scratch (n int) ON COMMIT DROP;
      CREATE FUNCTION pg_temp.archive() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN ${archive}; RETURN NULL; END $$;
      CREATE TRIGGER archive AFTER INSERT ON scratch EXECUTE FUNCTION pg_temp.archive();
      INSERT INTO scratch VALUES (1)`;
    for (const sql of [archive, fromTrigger]) {
      await expect(world.server().sqlAs(bob.id, sql)).rejects.toMatchObject({code: 'RV403'});
    }
  });

  test('a loan is over after its last day even if the job has not run', async () => {
    const loan = await handOver(ann, id, bob, 1);
    goToDay(1);
    expect(await bob.rv(id)).toBeDefined();
    goToDay(2);
    expect([await bob.rv(id), outcome(await bob.logVisit(id, 1))]).toEqual([undefined, '404 not_found']);
    expect(outcome(await ann.propose(id, admin))).toBe('200');
    expect([await stateOf(loan), (await ann.rv(id)).holderId]).toEqual(['returned', ann.id]);
  });

  test('a loan whose last day has passed can no longer be accepted or introduced', async () => {
    const accepted = (await ann.propose(id, bob, 1)).body;
    await bob.step(accepted, 'accept');
    const proposed = (await ann.propose(await ann.addRv(), bob, 1)).body;
    goToDay(2);
    expect(outcome(await bob.step(proposed, 'accept'))).toBe('409 transfer_over');
    expect((await introduce(2)).row.isIntroduction).toBe(false);
  });

  test('a proposal names what is wrong with it', async () => {
    const [pending, outsider] = [await join('Cy', {approved: false}), await world.person()];
    for (const to of [ann, pending, outsider]) {
      expect(outcome(await ann.propose(id, to))).toBe('400 not_a_member toId');
    }
    for (const lastDay of [-1, 0, 366]) {
      expect(outcome(await ann.propose(id, bob, lastDay))).toBe('400 out_of_range endsAt');
    }
    expect(outcome(await bob.propose(id, admin))).toBe('404 not_found');
    await ann.editRv(id, {archived: true});
    expect(outcome(await ann.propose(id, bob))).toBe('409 archived');
  });

  test('an open transfer blocks another, archiving and deletion, until it is cancelled', async () => {
    const transfer = (await ann.propose(id, bob)).body;
    const blocked = [
      await ann.propose(id, admin),
      await ann.editRv(id, {archived: true}),
      await ann.delete(`/rvs/${id}`),
    ];
    expect(blocked.map(outcome)).toEqual(Array(3).fill('409 transfer_open'));
    await ann.step(transfer, 'cancel');
    expect(outcome(await ann.delete(`/rvs/${id}`))).toBe('204');
    expect((await bob.pull()).transfers).toEqual([]);
  });

  const STEPS = [
    'bob accept',
    'bob decline',
    'ann cancel',
    'ann return',
    'bob return',
    'ann accept',
    'bob cancel',
    'admin cancel',
  ];
  test.each([
    ['proposed', [], ['accepted', 'declined', 'cancelled', 409, 409]],
    ['accepted', ['bob accept'], ['accepted', 'declined', 'cancelled', 409, 409]],
    ['declined', ['bob decline'], [409, 'declined', 409, 409, 409]],
    ['cancelled', ['ann cancel'], [409, 409, 'cancelled', 409, 409]],
    ['running', ['bob accept', 'ann introduce'], ['completed', 409, 409, 'returned', 'returned']],
    ['returned', ['bob accept', 'ann introduce', 'bob return'], [409, 409, 409, 'returned', 'returned']],
  ])('every step on a loan that is %s', async (_, before, expected) => {
    const results = [];
    for (const step of STEPS) {
      id = await ann.addRv();
      const loan = (await ann.propose(id, bob, 30)).body;
      let reply;
      for (const [who, action] of [...before, step].map(words => words.split(' '))) {
        reply = await (action === 'introduce' ? introduce() : {ann, bob, admin}[who].step(loan, action));
      }
      results.push(reply.body.state ?? reply.status);
    }
    expect(results).toEqual([...expected, 403, 403, 403]);
  });

  test('racing actions have one winner', async () => {
    const proposals = await Promise.all([bob, admin, bob, admin].map(to => ann.propose(id, to)));
    expect(proposals.map(reply => reply.status).sort()).toEqual([200, 409, 409, 409]);

    for (let round = 0; round < 5; round++) {
      id = await ann.addRv();
      const loan = (await ann.propose(id, bob, 30)).body;
      await bob.step(loan, 'accept');
      const [visit, declined, cancelled] = await Promise.all([
        introduce(),
        bob.step(loan, 'decline'),
        ann.step(loan, 'cancel'),
      ]);
      const won = {
        completed: visit.row.isIntroduction,
        declined: declined.status === 200,
        cancelled: cancelled.status === 200,
      };
      expect(Object.keys(won).filter(state => won[state])).toEqual([await stateOf(loan)]);
      expect((await ann.rv(id)).holderId).toBe(won.completed ? bob.id : ann.id);
    }
  });

  describe('a suggestion', () => {
    let suggestion;
    const suggest = () => admin.propose(id, bob, undefined, {reason: 'Ann is stretched'});
    beforeEach(async () => void (suggestion = (await suggest()).body));

    test('reaches the recipient only once the owner approves, and never with its reason', async () => {
      expect(suggestion).toMatchObject({fromId: ann.id, suggestedBy: admin.id, ownerApprovedAt: null});
      expect((await suggest()).body.id).toBe(suggestion.id);
      expect(await ann.pull()).toMatchObject({
        transfers: [{reason: 'Ann is stretched'}],
        alerts: [{kind: 'suggestion'}],
      });
      expect((await bob.pull()).transfers).toEqual([]);
      expect(outcome(await bob.step(suggestion, 'accept'))).toBe('404 not_found');
      expect(outcome(await admin.step(suggestion, 'approve'))).toBe('403 forbidden');

      await ann.step(suggestion, 'approve');
      expect(await alertKinds(ann)).toEqual([]);
      expect((await bob.step(suggestion, 'accept')).body).toMatchObject({state: 'accepted', reason: null});
      await introduce();
      expect(await bob.pull()).toMatchObject({returnVisits: [{ownerId: bob.id}], transfers: [{reason: null}]});
    });

    test('is declined by the owner or withdrawn by the overseer, unknown to the recipient', async () => {
      expect((await ann.step(suggestion, 'decline')).body.state).toBe('declined');
      expect((await admin.step((await suggest()).body, 'cancel')).body.state).toBe('cancelled');
      expect([(await bob.pull()).transfers, await alertKinds(ann)]).toEqual([[], []]);
    });

    test('blocks nothing, waits behind an open transfer, and ends when the RV has a new owner', async () => {
      const own = (await ann.propose(id, admin)).body;
      expect(outcome(await ann.step(suggestion, 'approve'))).toBe('409 transfer_open');
      await admin.step(own, 'accept');
      await introduce(0, {partnerId: admin.id});
      expect(await stateOf(suggestion)).toBe('cancelled');
    });

    test('is unknown until then even to a recipient who sees the RV', async () => {
      await admin.onMember(bob, 'promote');
      expect(await bob.pull()).toMatchObject({returnVisits: [{id}], transfers: []});
      expect(outcome(await bob.step(suggestion, 'accept'))).toBe('404 not_found');
      await ann.step(suggestion, 'approve');
      expect((await bob.pull()).transfers).toMatchObject([{id: suggestion.id, reason: null}]);
    });

    test('cannot be accepted early by an overseer who suggests themselves', async () => {
      expect(outcome(await admin.step((await admin.propose(id, admin)).body, 'accept'))).toBe('409 not_approved');
    });
  });

  test('a new name shows on the transfers that carry it, but not to a group that was left', async () => {
    await ann.propose(id, bob);
    await ann.editMe({displayName: 'Anna'});
    await bob.editMe({displayName: 'Robert'});
    await ann.post('/groups/leave');
    await ann.post('/groups', {name: 'Elsewhere'});
    await ann.editMe({displayName: 'Annette'});
    expect((await bob.pull()).transfers).toMatchObject([{fromName: 'Anna', toName: 'Robert'}]);
  });

  test('a new name does not make news of what is over', async () => {
    await bob.step((await ann.propose(id, bob)).body, 'decline');
    await bob.post(
      `/partner-requests/${(await ann.post('/partner-requests', {rvId: id, toId: bob.id})).body.id}/accept`,
    );
    goToDay(20);
    const {transfers, partnerRequests} = await bob.pull();
    await ann.editMe({displayName: 'Anna'});
    expect(await bob.pull()).toMatchObject({transfers, partnerRequests});
  });

  describe('several at once', () => {
    const addRvs = (owner, count) => Promise.all(Array.from({length: count}, () => owner.addRv()));
    const propose = (sender, rvIds, to, more = {}) =>
      sender.post('/transfers/batch', {rvIds, toId: to.id, kind: 'permanent', ...more});
    const step = (person, transfers, action) =>
      person.post(`/transfers/batch/${action}`, {ids: transfers.map(transfer => transfer.id)});
    const proposalIds = transfers => new Set(transfers.map(transfer => transfer.proposalId));

    test('are answered as one, apart from another proposal, and each moves on its own introduction', async () => {
      const rvIds = [id, ...(await addRvs(ann, 2))];
      const {transfers} = (await propose(ann, rvIds, bob)).body;
      const {transfers: others} = (await propose(ann, await addRvs(ann, 2), bob)).body;
      expect([transfers, others, [...transfers, ...others]].map(list => proposalIds(list).size)).toEqual([1, 1, 2]);
      expect(proposalIds((await propose(ann, rvIds, bob)).body.transfers)).toEqual(proposalIds(transfers));

      expect(outcome(await step(ann, transfers, 'accept'))).toBe('403 forbidden');
      expect((await step(bob, transfers, 'accept')).body.transfers).toMatchObject(Array(3).fill({state: 'accepted'}));
      expect(await stateOf(others[0])).toBe('proposed');
      expect((await bob.pull()).returnVisits).toEqual([]);

      await introduce();
      expect((await bob.pull()).returnVisits).toMatchObject([{id, ownerId: bob.id}]);
      expect((await ann.pull()).returnVisits).toHaveLength(4);
    });

    test('are proposed all or not at all', async () => {
      const [busy, bobs] = [await ann.addRv(), await bob.addRv()];
      await ann.propose(busy, admin);
      expect(outcome(await propose(ann, [id, busy], bob))).toBe('409 transfer_open');
      expect(outcome(await propose(ann, [id, busy, bobs], bob))).toBe('404 not_found');
      for (const rvIds of [
        [],
        [id, id],
        [id, id.toUpperCase()],
        Array.from({length: 501}, () => crypto.randomUUID()),
      ]) {
        expect((await propose(ann, rvIds, bob)).status).toBe(400);
      }
      expect((await bob.pull()).transfers).toEqual([]);
    });

    test('are not held up by one that was cancelled or deleted meanwhile', async () => {
      const {transfers} = (await propose(ann, await addRvs(ann, 3), bob)).body;
      const [cancelled, deleted, standing] = transfers;
      await step(ann, [cancelled, deleted], 'cancel');
      await ann.delete(`/rvs/${deleted.rvId}`);
      expect((await step(bob, transfers, 'accept')).body.transfers).toMatchObject([
        {id: standing.id, state: 'accepted'},
      ]);
      expect(outcome(await step(bob, [cancelled, deleted], 'accept'))).toBe('409 transfer_over');
    });

    test('from an overseer wait for each owner, who answers for their own', async () => {
      const cy = await join('Cy');
      const rvIds = [...(await addRvs(ann, 2)), ...(await addRvs(cy, 2))];
      const {transfers} = (await propose(admin, rvIds, bob, {reason: 'For the owner'})).body;
      expect(proposalIds(transfers).size).toBe(2);
      expect(proposalIds((await propose(admin, rvIds, bob, {reason: 'For the owner'})).body.transfers)).toEqual(
        proposalIds(transfers),
      );
      expect(outcome(await step(bob, transfers, 'accept'))).toBe('404 not_found');
      expect(outcome(await step(admin, transfers, 'approve'))).toBe('403 forbidden');

      await step(ann, transfers, 'approve');
      expect(await bob.pull()).toMatchObject({
        returnVisits: [],
        transfers: Array(2).fill({fromId: ann.id, reason: null}),
      });
    });
  });
});
