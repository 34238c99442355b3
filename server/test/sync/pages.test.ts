import {RANGES, RECORD_LISTS, checksumOf, rangeOf} from '@rvt/rules';
import {change, day, onEachEngine, outcome, TODAY} from '../support/world.ts';

const ids = rows => rows.map(row => row.id).sort();
const NO_CHECKSUMS = Array(RANGES).fill(0);

onEachEngine(world => {
  test('pages of any size hold the rows of a whole pull, each once', async () => {
    const {admin, ann, bob} = await world.group();
    for (const id of [await ann.addRv(), await ann.addRv()]) {
      await ann.logVisit(id, -40);
      await ann.logVisit(id, -41);
      await admin.write('create', 'interventionNote', undefined, {rvId: id, text: 'Hello'});
      await ann.post('/partner-requests', {rvId: id, toId: bob.id});
      await admin.propose(id, bob);
    }
    const whole = await ann.pull();
    expect(RECORD_LISTS.filter(list => whole[list].length === 0)).toEqual([]);
    for (const room of [1, 900, 2500]) {
      const pages = [(await ann.get(`/sync?room=${room}`)).body];
      for (let left = pages[0].more.map(({id}) => id); left.length > 0; left = left.slice(pages.at(-1).done)) {
        pages.push((await ann.post('/sync/page', {ids: left, room, resume: pages.at(-1).resume})).body);
      }
      for (const list of RECORD_LISTS) {
        const rows = ids(pages.flatMap(page => page[list]));
        expect(list === 'returnVisits' ? [...new Set(rows)] : rows).toEqual(ids(whole[list]));
      }
    }
  });

  test('equal priorities come as the list has them: by the visit that is owed, then by interest', async () => {
    const ann = await world.person();
    const inOrder = [];
    for (const [interest, met, planned] of [
      [50, -30, -30],
      [50, -30, -1],
      [75, -5, 1],
      [50, -30, 2],
      [75, -5, null],
      [50, -30, -31],
      [25, -55, null],
    ]) {
      const id = await ann.addRv({interest});
      await ann.logVisit(id, met);
      await ann.editRv(id, {nextVisitAt: planned && day(planned)});
      inOrder.push(id);
    }
    const {body} = await ann.get('/sync?room=1');
    expect(body.more.map(({id}) => id)).toEqual(inOrder);
  });

  test('a plain pull that takes many pages is one reply of the same shape', async () => {
    const {admin, ann} = await world.group();
    const small = await admin.pull();
    const [long, short] = [await ann.addRv({interest: 100}), await ann.addRv({interest: 25})];
    const visits = [...Array(300).fill(long), short].map(rvId =>
      change('create', 'visit', undefined, {rvId, visitedAt: TODAY, outcome: 'met', notes: '李'.repeat(2000)}),
    );
    await ann.push(...visits);
    const {row: note} = await admin.write('create', 'interventionNote', undefined, {rvId: long, text: 'Hello'});
    const {headers, body} = await admin.get('/sync');
    expect(headers.get('transfer-encoding')).toBe('chunked');
    expect(Object.keys(body).sort()).toEqual(Object.keys(small).sort());
    expect([body.returnVisits, body.visits, body.interventionNotes].map(ids)).toEqual([
      [long, short].sort(),
      ids(visits),
      [note.id],
    ]);
  });

  test('a repair names what is in sight in the ranges that differ', async () => {
    const ann = await world.person();
    const rvs = Array.from({length: 40}, () =>
      change('create', 'returnVisit', undefined, {alias: 'A', locationText: 'B'}),
    );
    await ann.push(...rvs);
    const [lacking, ...held] = (await ann.pull()).returnVisits;
    const inRange = (rows, range) => rows.filter(({id}) => rangeOf(id) === range);
    const checksums = NO_CHECKSUMS.map((_, range) => checksumOf(inRange(held, range).map(rv => rv.revision)));
    const {body} = await ann.post('/sync/repair', {checksums});
    expect(body.ranges).toEqual([rangeOf(lacking.id)]);
    expect(ids(body.more)).toEqual(ids(inRange(rvs, rangeOf(lacking.id))));
  });

  test('neither a repair nor a page tells of an RV out of sight', async () => {
    const {ann, bob} = await world.group();
    const id = await ann.addRv();
    await ann.logVisit(id, 0);
    await ann.propose(id, bob);
    await ann.post('/partner-requests', {rvId: id, toId: bob.id});
    expect((await bob.post('/sync/repair', {checksums: NO_CHECKSUMS})).body).toMatchObject({ranges: [], more: []});
    const pageOf = async rvId => (await bob.post('/sync/page', {ids: [rvId], room: 1})).text;
    expect(await pageOf(id)).toBe(await pageOf(bob.id));
  });

  test('a malformed request for a page is refused by name', async () => {
    const ann = await world.person();
    expect(outcome(await ann.get('/sync?room=0'))).toBe('400 invalid room');
    expect(outcome(await ann.post('/sync/page', {ids: [], room: 1, resume: '9:x'}))).toBe('400 invalid resume');
    expect(outcome(await ann.post('/sync/repair', {checksums: [1]}))).toBe('400 invalid checksums');
  });
});
