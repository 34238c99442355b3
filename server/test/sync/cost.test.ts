import {push} from '../../src/sync/push.ts';
import {clock, MINUTE} from '../support/index.ts';
import {change, onEachEngine, secondsAgo, TODAY} from '../support/world.ts';

const rowsRead = (table: string) =>
  `SELECT (seq_tup_read + idx_tup_fetch)::int AS read FROM pg_stat_xact_user_tables WHERE relname = '${table}'`;
const visitTo = (rvId: string) => change('create', 'visit', undefined, {rvId, visitedAt: TODAY, outcome: 'met'});

onEachEngine(world => {
  test('a tap reads only its own RV, even by plans made on empty tables', async () => {
    await world.server().database.lookUp('VACUUM ANALYZE');
    const ann = await world.person();
    await ann.editRv(await ann.addRv(), {interest: 25});
    const rvs = Array.from({length: 100}, () =>
      change('create', 'returnVisit', undefined, {alias: 'A', locationText: 'B'}),
    );
    await ann.push(...rvs);

    const changes = [change('update', 'returnVisit', rvs[0].id, {interest: 100})];
    const read = await world.server().database.asMember(ann.id)(async query => {
      const [before] = await query<{read: number}>(rowsRead('return_visits'));
      await push(work => work(query), {sentAt: secondsAgo(0), changes}, false);
      const [after] = await query<{read: number}>(rowsRead('return_visits'));
      return after.read - before.read;
    });
    expect(read).toBeGreaterThan(0);
    expect(read).toBeLessThan(5);
    await world.sql('TRUNCATE return_visits CASCADE');
  });

  test("a visit is written and pulled without reading other RVs' visits, even by plans made on empty tables", async () => {
    await world.server().database.lookUp('VACUUM ANALYZE');
    const ann = await world.person();
    const rvs = Array.from({length: 200}, () =>
      change('create', 'returnVisit', undefined, {alias: 'A', locationText: 'B'}),
    );
    await ann.push(...rvs, ...rvs.map(rv => visitTo(rv.id)));
    clock.advance(MINUTE);

    const visit = visitTo(rvs[0].id);
    const changes = [visit, change('update', 'visit', visit.id, {topic: 'Psalm 37'})];
    const read = await world.server().database.asMember(ann.id)(async query => {
      const [before] = await query<{read: number}>(rowsRead('visits'));
      const results = await push(work => work(query), {sentAt: secondsAgo(0), changes}, true);
      const [{pull}] = await query('SELECT app.pull($1, 100000)::json AS pull', [secondsAgo(30)]);
      expect([results[1].row.topic, pull.visits.length]).toEqual(['Psalm 37', 2]);
      const [after] = await query<{read: number}>(rowsRead('visits'));
      return after.read - before.read;
    });
    expect(read).toBeGreaterThan(0);
    expect(read).toBeLessThan(30);
  });
});
