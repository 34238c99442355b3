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

  test('a page reads no visit before the one that it resumes at, and none for another list', async () => {
    const ann = await world.person();
    const rvId = await ann.addRv();
    const visits = Array.from({length: 100}, () => visitTo(rvId));
    await ann.push(...visits);
    const [last] = visits.map(({id}) => id).sort((a, b) => (a < b ? 1 : -1));

    const visitsRead = (resume: string | null, list: number | null) =>
      world.server().database.asMember(ann.id)(async query => {
        const [before] = await query<{read: number}>(rowsRead('visits'));
        await query('SELECT app.read_page($1, 100000, $2, $3)', [[rvId], resume, list]);
        const [after] = await query<{read: number}>(rowsRead('visits'));
        return after.read - before.read;
      });
    expect([await visitsRead(`1:${last}`, null), await visitsRead(null, 0)]).toEqual([1, 0]);
  });
});
