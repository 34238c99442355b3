import {randomUUID} from 'node:crypto';
import {LIMITS} from '@rvt/rules';
import fc from 'fast-check';
import {setsFor} from '../../src/sync/sets.ts';
import {change, day, onEachEngine, outcome, secondsAgo, TODAY} from '../support/world.ts';

const ROSA = {alias: 'Rosa', locationText: 'Green door'};
const HISTORIES = Number(process.env.BATCHES ?? 12);

test('taps and visits on many RVs make two sets', () => {
  const changes = Array.from({length: 100}, () => randomUUID()).flatMap(id => [
    {op: 'update', entity: 'returnVisit', id, fields: {}},
    {op: 'create', entity: 'visit', id: randomUUID(), fields: {rv_id: id}},
  ]);
  expect(new Set(setsFor(changes))).toEqual(new Set([0, 1]));
});

/** Each takes the ids of a cast, and two small numbers to choose with. The first RV has an accepted transfer. */
const STEPS = [
  ({rvs}, a) => ['create', 'returnVisit', rvs[a], ROSA],
  ({rvs}, a, b) => ['update', 'returnVisit', rvs[a], {notes: `Note ${b}`}],
  ({rvs}, a, b) => ['update', 'returnVisit', rvs[a], {interest: 25 * (b + 1), archived: b % 2 === 0}],
  ({rvs}, a) => ['delete', 'returnVisit', rvs[a], {}],
  ({rvs, visits}, a, b) => ['create', 'visit', visits[b], {rvId: rvs[a], visitedAt: day(-b), outcome: 'met'}],
  ({rvs}, a, b) => ['create', 'visit', undefined, {rvId: rvs[a], visitedAt: day(b), outcome: 'not_home'}],
  ({visits}, a, b) => ['update', 'visit', visits[a], {visitedAt: day(2 - 20 * b)}],
  ({visits}, a) => ['delete', 'visit', visits[a], {}],
  ({rvs, visits, partnerId}, _, b) => [
    ...['create', 'visit', visits[b]],
    {rvId: rvs[0], visitedAt: TODAY, outcome: 'met', partnerId, isIntroduction: true},
  ],
];

onEachEngine(world => {
  test('a batch has the outcome of its changes sent one by one', async () => {
    const {ann, bob} = await world.group();
    async function play(steps, send) {
      const rvs = [await ann.addRv(), await ann.addRv(), randomUUID(), randomUUID()];
      await bob.step((await ann.propose(rvs[0], bob)).body, 'accept');
      const cast = {rvs, visits: rvs.map(() => randomUUID()), partnerId: bob.id};
      const results = await send(
        steps.map(([step, a, b, age]) => change(...STEPS[step](cast, a, b), {updatedAt: secondsAgo(1000 * age)})),
      );
      const stored = await world.sql(
        `SELECT owner_id, notes, interest, status, last_visit_at, last_met_at,
           ARRAY(SELECT concat(visited_at, outcome, is_introduction) FROM visits WHERE rv_id = rv.id ORDER BY 1) AS visits
         FROM unnest($1::uuid[]) WITH ORDINALITY wanted (id, place) LEFT JOIN return_visits rv USING (id) ORDER BY place`,
        [rvs],
      );
      return {verdicts: results.map(outcome), stored};
    }
    async function oneByOne(changes) {
      const results = [];
      for (const each of changes) {
        results.push(...(await ann.push(each)));
      }
      return results;
    }
    // Equal ages are left out: which of two such stamps is later depends on how long each request took.
    const step = fc.tuple(fc.nat(STEPS.length - 1), fc.nat(3), fc.nat(3), fc.integer({min: 1, max: 40}));
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(step, {minLength: 20, maxLength: 25, selector: ([, , , age]) => age}),
        async steps => expect(await play(steps, changes => ann.push(...changes))).toEqual(await play(steps, oneByOne)),
      ),
      {seed: 12, numRuns: HISTORIES, endOnFailure: true},
    );
  });

  test('in a full batch, each refused change is refused alone', async () => {
    const ann = await world.person();
    const rvId = await ann.addRv();
    const isBad = (place: number) => place % 97 === 0 || (place > 300 && place < 350);
    const changes = Array.from({length: LIMITS.changesPerBatch}, (_, place) =>
      change('create', 'visit', undefined, {
        rvId: isBad(place) ? randomUUID() : rvId,
        visitedAt: TODAY,
        outcome: 'met',
      }),
    );
    const results = await ann.push(...changes);
    expect(results.map(outcome)).toEqual(changes.map((_, place) => (isBad(place) ? '404 not_found' : '200')));
    expect((await ann.pull()).visits).toHaveLength(changes.filter((_, place) => !isBad(place)).length);
  });
});
