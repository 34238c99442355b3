import {LIMITS, TEXT_LIMITS} from '@rvt/rules';
import {change, onEachEngine, outcome, TODAY} from '../support/world.ts';

const ROSA = {alias: 'Rosa', locationText: 'Green door'};
const full = (name: keyof typeof TEXT_LIMITS) => '😀'.repeat(TEXT_LIMITS[name]);

onEachEngine(world => {
  /** Copies a row until its table has `total` of them, past the triggers, which would take a while. */
  const fillWith = (table: string, id: string, total: number) =>
    world.sql(`
      SET LOCAL session_replication_role = replica;
      INSERT INTO ${table}
      SELECT copy.* FROM ${table} original, generate_series(2, ${total}) n,
        jsonb_populate_record(original, jsonb_build_object('id', md5(original.id::text || n))) copy
      WHERE original.id = '${id}'`);

  test('the tables hold the longest text that the rules allow', async () => {
    const {admin, ann, bob} = await world.group();
    const fields = Object.fromEntries(
      ['alias', 'locationText', 'area', 'contact', 'notes'].map(name => [name, full(name)]),
    );
    const rvId = await ann.addRv({...fields, language: 'abc-12345678-12345678'});
    const replies = [
      await ann.logVisit(rvId, 0, {topic: full('topic'), notes: full('notes')}),
      await ann.editMe({
        displayName: full('displayName'),
        homeArea: full('area'),
        languages: Array(LIMITS.languagesPerUser).fill('en'),
      }),
      await ann.editRv(rvId, {bestTimes: Array(LIMITS.timeRanges).fill({weekday: 6, startMin: 0, endMin: 1440})}),
      await admin.write('create', 'interventionNote', undefined, {rvId, text: full('notes')}),
      await admin.propose(rvId, bob, undefined, {reason: full('message')}),
      await ann.propose(rvId, bob, LIMITS.loanDays, {reason: full('message')}),
      await ann.post('/partner-requests', {rvId, toId: bob.id, message: full('message')}),
      await admin.put('/groups/areas', {areas: [full('area'), ...Array(LIMITS.areasPerGroup - 1).keys()].map(String)}),
      await (await world.person()).post('/groups', {name: full('groupName')}),
    ];
    expect(replies.map(outcome)).toEqual(Array(9).fill('200'));
  });

  test.each([
    ['returnVisit', 'return_visits', LIMITS.returnVisitsPerUser, () => ROSA],
    ['visit', 'visits', LIMITS.visitsPerReturnVisit, rvId => ({rvId, visitedAt: TODAY, outcome: 'met'})],
    ['interventionNote', 'intervention_notes', LIMITS.notesPerReturnVisit, rvId => ({rvId, text: 'Note'})],
    ['availabilitySlot', 'availability_slots', LIMITS.timeRanges, () => ({weekday: 1, startMin: 0, endMin: 60})],
  ])('one %s too many is refused, until another is deleted', async (entity, table, limit, fieldsUnder) => {
    const ann = await world.person();
    await ann.post('/groups', {name: 'Alone'});
    const rvId = entity === 'returnVisit' ? undefined : await ann.addRv();
    const create = () => change('create', entity, undefined, fieldsUnder(rvId));
    const [{row}] = await ann.push(create());
    await fillWith(table, row.id, limit - 1);

    const results = await ann.push(create(), create(), change('delete', entity, row.id), create(), create());
    expect(results.map(outcome)).toEqual(['200', '409 limit_reached', '200', '200', '409 limit_reached']);
  });

  test('one suggestion too many is refused, and leaves the owner free to transfer', async () => {
    const {admin, ann, bob} = await world.group();
    const rvId = await ann.addRv();
    const suggest = (reason: string) => admin.propose(rvId, bob, undefined, {reason});
    await fillWith('transfers', (await suggest('First')).body.id, LIMITS.sentPerReturnVisit - 1);
    const replies = [await suggest('Last'), await suggest('Too many'), await ann.propose(rvId, bob)];
    expect(replies.map(outcome)).toEqual(['200', '409 limit_reached', '200']);
  });

  test('one invitation too many is refused', async () => {
    const {ann, bob} = await world.group();
    const rvId = await ann.addRv();
    const invite = (message: string) => ann.post('/partner-requests', {rvId, toId: bob.id, message});
    await fillWith('partner_requests', (await invite('First')).body.id, LIMITS.sentPerReturnVisit - 1);
    expect([await invite('Last'), await invite('Too many')].map(outcome)).toEqual(['200', '409 limit_reached']);
  });
});
