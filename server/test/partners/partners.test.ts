import fc from 'fast-check';
import {change, day, goToDay, handOver, onEachEngine, outcome} from '../support/world.ts';

const KM_PER_DEGREE = 111.195;
const hours = (weekday: number, from: number, to: number) => ({weekday, startMin: from * 60, endMin: to * 60});
const slotsOf = ranges => ranges.map(range => change('create', 'availabilitySlot', undefined, range));

onEachEngine(world => {
  let admin, ann, bob, join;
  beforeEach(async () => void ({admin, ann, bob, join} = await world.group()));
  const partnersFor = async (id: string) => (await ann.get(`/rvs/${id}/partners`)).body.partners;

  test('the near and free come first, and those with no availability last', async () => {
    const id = await ann.addRv({lat: 50, lng: 0, language: 'pt', bestTimes: [hours(6, 9, 12)]});
    const far = await join('Far');
    await join('Pending', {approved: false});
    await bob.editMe({homeLat: 50.01, homeLng: 0, languages: ['pt-BR']});
    await bob.push(...slotsOf([hours(6, 8, 13)]));
    await far.editMe({homeLat: 50.13, homeLng: 0});
    await far.push(...slotsOf([hours(5, 9, 12)]));
    await admin.editMe({homeLat: 50, homeLng: 0, languages: ['pt']});

    const distance = (degrees: number) => expect.closeTo(1 - (degrees * KM_PER_DEGREE) / 15, 4);
    expect(await partnersFor(id)).toEqual(
      [
        {userId: bob.id, displayName: 'Bob', parts: {distance: distance(0.01), overlap: 1, language: 1}},
        {userId: far.id, displayName: 'Far', parts: {distance: distance(0.13), overlap: 0, language: 0}},
        {
          userId: admin.id,
          displayName: 'Admin',
          parts: {distance: 1, overlap: 0, language: 1},
          availabilityKnown: false,
        },
      ].map(partner => ({score: expect.any(Number), availabilityKnown: true, ...partner})),
    );
  });

  test.each([
    ['no pin and no best times', {}, 0.5],
    ['a pin across the date line', {lat: 0, lng: -179.99}, 1 - (0.02 * KM_PER_DEGREE) / 15],
    ['a pin on the other side of the earth', {lat: 0, lng: -0.01}, 0],
    ['a pin too close to square', {lat: 1e-200, lng: 179.99}, 1],
  ])('scores an RV with %s', async (_, fields, distance) => {
    await bob.editMe({homeLat: 0, homeLng: 179.99});
    const {parts} = (await partnersFor(await ann.addRv(fields))).find(partner => partner.userId === bob.id);
    expect(parts).toEqual({distance: expect.closeTo(distance, 4), overlap: 0.5, language: 0});
  });

  test('overlap counts each minute once, however the ranges overlap', async () => {
    const range = fc
      .tuple(fc.nat(1), fc.nat(18), fc.nat(5))
      .map(([weekday, from, more]) => hours(weekday, from, from + 1 + more));
    const ranges = fc.array(range, {minLength: 1, maxLength: 5});
    const minutes = list =>
      new Set(
        list.flatMap(({weekday, startMin, endMin}) =>
          Array.from({length: endMin - startMin}, (_, n) => `${weekday} ${startMin + n}`),
        ),
      );
    await fc.assert(
      fc.asyncProperty(ranges, ranges, async (bestTimes, free) => {
        const slots = slotsOf(free);
        await bob.push(...slots);
        const [{parts}] = await partnersFor(await ann.addRv({bestTimes}));
        await bob.push(...slots.map(slot => change('delete', 'availabilitySlot', slot.id)));
        const [wanted, offered] = [minutes(bestTimes), minutes(free)];
        expect(parts.overlap).toBeCloseTo([...wanted].filter(minute => offered.has(minute)).length / wanted.size, 9);
      }),
      {seed: 3, numRuns: 20},
    );
  });

  test('only the owner and the holder look for a partner', async () => {
    const id = await ann.addRv();
    const tries = async person => [
      outcome(await person.get(`/rvs/${id}/partners`)),
      outcome(await person.post('/partner-requests', {rvId: id, toId: ann.id})),
    ];
    expect(await tries(bob)).toEqual(['404 not_found', '404 not_found']);
    expect(await tries(admin)).toEqual(['403 forbidden', '403 forbidden']);
    expect(await tries(ann)).toEqual(['200', '400 not_a_member toId']);
    const loan = await handOver(ann, id, bob, 5);
    expect(await tries(bob)).toEqual(['200', '200']);

    await bob.step(loan, 'return');
    expect((await ann.pull()).partnerRequests).toMatchObject([{state: 'cancelled'}]);
  });

  test('an invitation is answered once, by its recipient, who learns nothing of the RV', async () => {
    const invitation = {rvId: await ann.addRv(), toId: bob.id, proposedAt: `${day(2)}T10:00`, message: 'Saturday?'};
    const {body: request} = await ann.post('/partner-requests', invitation);
    expect((await ann.post('/partner-requests', invitation)).body.id).toBe(request.id);
    expect(await bob.pull()).toMatchObject({returnVisits: [], partnerRequests: [{...invitation, fromName: 'Ann'}]});

    const answer = (person, word) => person.post(`/partner-requests/${request.id}/${word}`).then(outcome);
    expect([await answer(ann, 'accept'), await answer(await join('Cy'), 'accept')]).toEqual([
      '403 forbidden',
      '404 not_found',
    ]);
    expect([await answer(bob, 'accept'), await answer(bob, 'accept'), await answer(bob, 'decline')]).toEqual([
      '200',
      '200',
      '409 request_over',
    ]);
    expect((await ann.pull()).partnerRequests).toMatchObject([{state: 'accepted'}]);
    expect(await bob.rv(invitation.rvId)).toBeUndefined();
  });

  const invite = async (sender, rvId, to, offset = 2) =>
    (await sender.post('/partner-requests', {rvId, toId: to.id, proposedAt: `${day(offset)}T10:00`, message: 'Bakery'}))
      .body;
  const act = (person, request, word, body?) => person.post(`/partner-requests/${request.id}/${word}`, body);
  const stored = async request =>
    (await world.sql(`SELECT concat_ws(' ', state, ending) AS is FROM partner_requests WHERE id = $1`, [request.id]))[0]
      ?.is;

  test('only its sender withdraws an invitation, before or after it is accepted', async () => {
    const request = await invite(ann, await ann.addRv(), bob);
    await act(bob, request, 'accept');
    const tries = [bob, admin, await join('Cy'), ann, ann].map(person => () => act(person, request, 'cancel'));
    for (const expected of ['403 forbidden', '403 forbidden', '404 not_found', '200', '200']) {
      expect(outcome(await tries.shift()!())).toBe(expected);
    }
    expect((await bob.pull()).partnerRequests).toMatchObject([{state: 'cancelled', ending: 'withdrawn'}]);
    expect(outcome(await act(bob, request, 'accept'))).toBe('409 request_over');
  });

  test('only the partner backs out, and not once the day has passed', async () => {
    const id = await ann.addRv();
    const [soon, later] = [await invite(ann, id, bob, 1), await invite(ann, id, bob, 5)];
    await Promise.all([soon, later].map(request => act(bob, request, 'accept')));
    goToDay(2);
    for (const [person, request, expected] of [
      [ann, later, '403 forbidden'],
      [bob, soon, '409 request_over'],
      [bob, later, '200'],
      [bob, later, '200'],
    ]) {
      expect(outcome(await act(person, request, 'back-out'))).toBe(expected);
    }
    expect([await stored(soon), await stored(later)]).toEqual(['accepted', 'declined']);
  });

  test('two weeks after accepting an invitation with no day, a partner hears no more of its RV', async () => {
    const {body: request} = await ann.post('/partner-requests', {rvId: await ann.addRv(), toId: bob.id});
    await act(bob, request, 'accept');
    goToDay(15);
    await ann.editRv(request.rvId, {archived: true});
    expect(await stored(request)).toBe('accepted');
    await ann.delete(`/rvs/${request.rvId}`);
    expect((await bob.pull()).news).toMatchObject([{kind: 'approved'}]);
  });

  test('lending an RV ends the owner’s invitations for those days, but not one to its holder', async () => {
    const id = await ann.addRv();
    const requests = [await invite(ann, id, admin, 3), await invite(ann, id, admin, 4), await invite(ann, id, bob, 3)];
    await handOver(ann, id, bob, 3);
    expect(await Promise.all(requests.map(stored))).toEqual(['cancelled ended', 'pending', 'pending']);
  });

  test('a moved invitation is asked again, and an answer to the old time does not count', async () => {
    const request = await invite(ann, await ann.addRv(), bob);
    const move = (proposedAt, person = ann) => act(person, request, 'move', {proposedAt});
    await act(bob, request, 'accept');
    expect(outcome(await move(day(3), bob))).toBe('403 forbidden');
    expect(outcome(await move(day(-1)))).toBe('400 in_the_past proposedAt');
    expect((await move(request.proposedAt)).body).toMatchObject({id: request.id, state: 'accepted'});

    const {body: moved} = await move(day(3));
    expect(moved).toMatchObject({
      state: 'pending',
      proposedAt: day(3),
      movedFrom: request.proposedAt,
      message: 'Bakery',
    });
    expect((await move(day(3))).body.id).toBe(moved.id);
    expect(outcome(await move(day(4)))).toBe('409 request_over');
    expect((await act(bob, request, 'accept')).body.error.params.reason).toBe('moved');
    expect([await stored(request), await stored(moved)]).toEqual(['cancelled moved', 'pending']);
  });

  test('an unanswered invitation expires after its day, and an accepted one that took place stays', async () => {
    const id = await ann.addRv();
    const [unanswered, accepted] = [await invite(ann, id, bob), await invite(ann, id, admin)];
    await act(admin, accepted, 'accept');
    goToDay(2);
    await world.runJob();
    expect(await stored(unanswered)).toBe('pending');
    goToDay(3);
    expect(outcome(await act(bob, unanswered, 'accept'))).toBe('409 request_over');
    await world.runJob();
    expect((await bob.pull()).partnerRequests).toMatchObject([{state: 'cancelled', ending: 'expired'}]);
    await ann.editRv(id, {archived: true});
    expect(await stored(accepted)).toBe('accepted');
    expect(outcome(await ann.post('/partner-requests', {rvId: id, toId: bob.id}))).toBe('409 archived');
  });

  test('an invitation that is in no timetable, as 1.0.0 left them, expires too', async () => {
    const request = await invite(ann, await ann.addRv(), bob);
    await world.sql(`UPDATE return_visits SET review_at = NULL WHERE id = $1`, [request.rvId]);
    goToDay(4);
    await world.runJob();
    expect(await stored(request)).toBe('cancelled expired');
  });

  test.each([
    ['the RV is archived', id => ann.editRv(id, {archived: true}), 'cancelled ended'],
    ['the RV is handed over', id => handOver(ann, id, admin), 'cancelled ended'],
    ['the RV is deleted', id => ann.delete(`/rvs/${id}`), undefined],
    ['its sender leaves', () => ann.post('/groups/leave'), 'cancelled ended'],
    ['the partner is removed', () => admin.onMember(bob, 'remove'), 'cancelled ended'],
    ['the partner deletes their account', () => bob.delete('/me'), 'cancelled ended'],
  ])('an accepted invitation ends when %s', async (_, happen, expected) => {
    const id = await ann.addRv();
    const request = await invite(ann, id, bob);
    await act(bob, request, 'accept');
    await happen(id);
    expect(await stored(request)).toBe(expected);
  });

  test('a holder’s invitation ends with the loan, and the owner’s outlives it', async () => {
    const id = await ann.addRv();
    await handOver(ann, id, bob, 1);
    const requests = [await invite(bob, id, admin, 5), await invite(ann, id, admin, 5)];
    await Promise.all(requests.map(request => act(admin, request, 'accept')));
    await world.runJob();
    expect(await stored(requests[0])).toBe('accepted');
    goToDay(2);
    await world.runJob();
    expect(await Promise.all(requests.map(stored))).toEqual(['cancelled ended', 'accepted']);
  });
});
