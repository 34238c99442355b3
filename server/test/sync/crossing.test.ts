/** Edits and deletes that were made without seeing each other. */
import {allSeenIn, ENTITIES, ENTITY_NAMES, fingerprintOf, replacedIn, typedFields} from '@rvt/rules';
import {clock, HOUR} from '../support/index.ts';
import {sampleFields} from '../support/samples.ts';
import {change, handOver, onEachEngine, outcome, secondsAgo} from '../support/world.ts';

const TYPED = ENTITY_NAMES.flatMap(entity => typedFields(entity).map(({name}) => [entity, name]));

const textsOn = row => (row.crossed ?? []).map(({field, text}) => `${field}: ${text}`);

/** An edit made `age` seconds ago by someone who was looking at `row`. */
const edit = (entity, row, fields, age) =>
  change('update', entity, row.id, fields, {updatedAt: secondsAgo(age), saw: replacedIn(entity, row.id, row, fields)});
const letGo = (entity, row) =>
  change('update', entity, row.id, {}, {saw: row.crossed.map(({field, text}) => fingerprintOf(row.id, field, text))});
const deletion = (entity, row, age, saw?) => change('delete', entity, row.id, {}, {updatedAt: secondsAgo(age), saw});

test('every entity with typed text declares where crossed text is kept', () => {
  expect(TYPED.filter(([entity]) => !('crossed' in ENTITIES[entity].fields))).toEqual([]);
});

onEachEngine(world => {
  let admin, ann, bob;
  beforeAll(async () => void ({admin, ann, bob} = await world.group()));

  const send = async (person, ...changes) => (await person.push(...changes)).at(-1);
  async function oldRv(fields = {}) {
    const rv = await ann.rv(await ann.addRv({notes: 'Has a dog', ...fields}));
    clock.advance(HOUR);
    return rv;
  }

  test.each(TYPED)('%s.%s keeps the text that loses, in either order of arrival', async (entity, field) => {
    for (const order of ['early first', 'late first']) {
      const person = entity === 'user' ? await world.person() : admin;
      const ids = {rvId: [await admin.addRv()], partnerId: [null], claimantId: [null]};
      const {row} = await (entity === 'user'
        ? person.editMe({[field]: 'Start'})
        : person.write('create', entity, undefined, sampleFields(entity, 'create', 0, ids)));
      clock.advance(HOUR);
      const edits = [edit(entity, row, {[field]: 'Early 李 🙂'}, 600), edit(entity, row, {[field]: 'Late'}, 300)];
      await send(person, edits[order === 'early first' ? 0 : 1]);
      const merged = await send(person, edits[order === 'early first' ? 1 : 0]);
      expect(merged.row).toMatchObject({[field]: 'Late', crossed: [{field, text: 'Early 李 🙂'}]});
      expect((await send(person, ...edits)).row.crossed).toEqual(merged.row.crossed);
      expect((await send(person, letGo(entity, merged.row))).row).toMatchObject({[field]: 'Late', crossed: null});
    }
  });

  test("edits made one after another raise nothing, and only a phone's last text is kept", async () => {
    const rv = await oldRv();
    const first = edit('returnVisit', rv, {notes: 'One'}, 900);
    const second = edit('returnVisit', {...rv, notes: 'One'}, {notes: 'Two'}, 800);
    expect((await send(ann, first, second)).row).toMatchObject({notes: 'Two', crossed: null});

    const stale = edit('returnVisit', rv, {notes: 'Draft'}, 1000);
    const mended = edit('returnVisit', {...rv, notes: 'Draft'}, {notes: 'Final'}, 950);
    expect(textsOn((await send(ann, stale, mended)).row)).toEqual(['notes: Final']);
  });

  test('clearing a field keeps the text that it had not seen, and the same text twice is no crossing', async () => {
    const rv = await oldRv();
    await send(ann, edit('returnVisit', rv, {notes: 'Same', contact: '0770'}, 900));
    const {row} = await send(ann, edit('returnVisit', rv, {notes: 'Same', contact: null}, 800));
    expect([row.contact, ...textsOn(row)]).toEqual([null, 'contact: 0770']);
  });

  test('the same words in two fields are two texts, each kept and settled by itself', async () => {
    const rv = await oldRv();
    await send(ann, edit('returnVisit', rv, {notes: 'Late', nextTopic: 'Late'}, 800));
    const {row} = await send(ann, edit('returnVisit', rv, {notes: 'Hope', nextTopic: 'Hope'}, 900));
    expect(textsOn(row).sort()).toEqual(['nextTopic: Hope', 'notes: Hope']);

    // Typing the kept text settles it, though its author never saw it.
    const chosen = await send(ann, edit('returnVisit', row, {notes: 'Hope'}, 0));
    expect(textsOn(chosen.row)).toEqual(['nextTopic: Hope']);
  });

  test('a caller that sends no `saw` has seen what its notBefore covers, or else everything', async () => {
    const rv = await oldRv();
    await ann.editRv(rv.id, {notes: 'One'}, {updatedAt: secondsAgo(900)});
    const {row} = await ann.editRv(rv.id, {notes: 'Two'}, {updatedAt: secondsAgo(800)});
    expect(row.crossed).toBeNull();

    const waiting = (notes, notBefore) => change('update', 'returnVisit', rv.id, {notes}, {notBefore});
    expect((await send(ann, waiting('Three', row.updatedAt), waiting('Four', row.updatedAt))).row.crossed).toBeNull();
    expect(textsOn((await send(ann, waiting('Five', row.updatedAt))).row)).toEqual(['notes: Four']);
    const late = await ann.editRv(rv.id, {notes: 'Six'}, {updatedAt: secondsAgo(700)});
    expect(textsOn(late.row)).toEqual(['notes: Four', 'notes: Six']);
  });

  test('past 20 crossed texts an edit is refused whole, and a tap is not', async () => {
    const rv = await oldRv();
    const results = await ann.push(
      ...Array.from({length: 22}, (_, n) => edit('returnVisit', rv, {notes: `Text ${n}`}, 900 - n)),
      change('update', 'returnVisit', rv.id, {interest: 100}),
    );
    expect(results.map(outcome)).toEqual([...Array(21).fill('200'), '409 limit_reached', '200']);
    expect(await ann.rv(rv.id)).toMatchObject({notes: 'Text 20', interest: 100, crossed: {length: 20}});
  });

  test("an owner lets go of what crossed on a holder's visit, and an overseer or outsider cannot", async () => {
    const rv = await oldRv();
    await handOver(ann, rv.id, bob, 9);
    const {row: visit} = await bob.logVisit(rv.id, 0, {topic: 'Start'});
    const {row} = await send(bob, edit('visit', visit, {topic: 'One'}, 0), edit('visit', visit, {topic: 'Two'}, 0));
    expect(outcome(await send(admin, letGo('visit', row)))).toBe('403 forbidden');
    expect(outcome(await send(await world.person(), letGo('visit', row)))).toBe('404 not_found');
    expect(outcome(await send(ann, {...letGo('visit', row), fields: {topic: 'One'}}))).toBe('403 forbidden');
    expect((await admin.pull()).visits).toContainEqual(row);
    expect((await send(ann, letGo('visit', row))).row).toEqual({...row, crossed: null});
  });

  describe('a delete', () => {
    const WRITES = {
      'a tap': rv => ann.editRv(rv.id, {interest: 100}),
      'a visit': rv => ann.logVisit(rv.id, 0),
      "an overseer's note": rv => admin.write('create', 'interventionNote', undefined, {rvId: rv.id, text: 'Go'}),
      "an overseer's suggestion": rv => admin.propose(rv.id, bob),
      'an invitation': rv => ann.post('/partner-requests', {rvId: rv.id, toId: bob.id}),
    };
    test.each(Object.keys(WRITES))('is stale after %s, until it is made again', async name => {
      const rv = await oldRv();
      await WRITES[name](rv);
      expect(outcome(await send(admin, deletion('returnVisit', rv, 600)))).toBe('403 forbidden');
      expect(outcome(await send(bob, deletion('returnVisit', rv, 600)))).toBe('404 not_found');
      const other = deletion('returnVisit', await oldRv(), 600);
      const results = await ann.push(deletion('returnVisit', rv, 4200), other);
      expect(results.map(outcome)).toEqual(['409 stale_delete', '200']);
      expect(outcome(await send(ann, deletion('returnVisit', rv, 0)))).toBe('200');
    });

    test('is stale when it had not seen a text or a visit, however old', async () => {
      const rv = await oldRv();
      const attempt = async (...seen) => outcome(await send(ann, deletion('returnVisit', rv, 0, seen.flat())));
      await send(ann, edit('returnVisit', rv, {notes: 'Early'}, 900));
      expect(await attempt(allSeenIn('returnVisit', rv))).toBe('409 stale_delete');
      const {row} = await send(ann, edit('returnVisit', rv, {notes: 'Late'}, 800));
      expect(await attempt(allSeenIn('returnVisit', {...row, crossed: null}))).toBe('409 stale_delete');
      const {row: visit} = await ann.logVisit(rv.id, 0);
      expect(await attempt(allSeenIn('returnVisit', row))).toBe('409 stale_delete');
      expect(await attempt(allSeenIn('returnVisit', row), allSeenIn('visit', visit))).toBe('200');
    });

    test('is stale when it had not seen a note, and is not for what was asked before it', async () => {
      const rv = await oldRv();
      const {row: note} = await admin.write('create', 'interventionNote', undefined, {rvId: rv.id, text: 'Go'});
      await ann.post('/partner-requests', {rvId: rv.id, toId: bob.id});
      await admin.propose(rv.id, bob);
      clock.advance(HOUR);
      const seen = allSeenIn('returnVisit', rv);
      expect(outcome(await send(ann, deletion('returnVisit', rv, 0, seen)))).toBe('409 stale_delete');
      seen.push(...allSeenIn('interventionNote', note));
      expect(outcome(await send(ann, deletion('returnVisit', rv, 0, seen)))).toBe('200');
    });

    test('of a visit is stale once another phone has corrected it', async () => {
      const {row: visit} = await ann.logVisit((await oldRv()).id, 0, {topic: 'Start'});
      const {row} = await send(ann, edit('visit', visit, {topic: 'Corrected'}, 0));
      clock.advance(HOUR);
      expect(outcome(await send(ann, deletion('visit', visit, 0, allSeenIn('visit', visit))))).toBe('409 stale_delete');
      expect(outcome(await send(ann, deletion('visit', visit, 0, allSeenIn('visit', row))))).toBe('200');
    });
  });
});
