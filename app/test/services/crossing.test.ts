/** Phones whose edits, deletes and visits cross, with the real client against the real server. */
import {addDays, fingerprintOf, keptKeyOf, monthOf, searchRecords, shareOf} from '@rvt/rules';
import fc from 'fast-check';
import {DAY, MINUTE, clock, startTestServer} from '../../../server/test/support';
import {exportFile} from '../../src/services/export/exportFile';
import {stopCounting, syncShares} from '../../src/services/keptShares';
import {crossingsIn, settling} from '../../src/utils/crossings';
import {mergeNotes} from '../../src/utils/mergeNotes';
import {asNewRecord, deletesToAskAbout, newsFor} from '../../src/utils/notSaved';
import {topicGivenBack} from '../../src/utils/usedTopic';
import {groupOf, signedInPhone, timedOut} from './support/phone';

let server, owner, member, first, second, id;
beforeAll(async () => (server = await startTestServer({rateLimits: false})));
afterAll(() => server.close());
beforeEach(async () => {
  [, owner, member] = await groupOf(server, 3);
  first = await signedInPhone(server, owner.email);
  id = await first.addRv({notes: 'Has a dog', contact: '020 7946 0000'});
  await first.sync();
  second = await signedInPhone(server, owner.email);
  clock.advance(MINUTE);
});
afterEach(clock.reset);

const recordOn = phone => phone.snapshot.records.get(id);
const keptOn = phone => crossingsIn(recordOn(phone)).map(({kept}) => kept.text);

async function syncInTurn(...phones) {
  for (const phone of phones) {
    await phone.sync();
  }
}

async function cross() {
  await first.editRv(id, {notes: 'Has a dog\nWorks nights'});
  clock.advance(MINUTE);
  await second.editRv(id, {notes: 'Has a dog\nSpeaks Polish'});
  await syncInTurn(second, first, second);
}

test('the phone and the database agree on every fingerprint', async () => {
  const texts = fc.sample(fc.string({unit: 'grapheme'}), {seed: 1, numRuns: 200}).filter(text => !text.includes('\0'));
  const rows = await server.sql(`SELECT app.fingerprint($1, 'notes', text) AS value FROM unnest($2::text[]) text`, [
    id,
    texts,
  ]);
  expect(rows.map(({value}) => value)).toEqual(texts.map(text => fingerprintOf(id.toUpperCase(), 'notes', text)));
});

test('crossed text is on both phones, in search and in exports, until it is merged, offline too', async () => {
  await cross();
  expect([first, second].map(keptOn)).toEqual(Array(2).fill(['Has a dog\nWorks nights']));
  expect(searchRecords([recordOn(second)], 'nights')).toHaveLength(1);
  for (const kind of ['json', 'csv']) {
    expect((await exportFile(kind, second.snapshot, new Date().toISOString(), '2027-01-06')).text).toContain(
      'Works nights',
    );
  }

  const [crossing] = crossingsIn(recordOn(second));
  const merged = mergeNotes(crossing.row.notes, crossing.kept.text);
  await second.session.store.write(settling(crossing, merged));
  expect(keptOn(await second.launch())).toEqual([]);
  await syncInTurn(second, first);
  expect(first.rv(id)).toMatchObject({notes: 'Has a dog\nSpeaks Polish\nWorks nights', crossed: null});
});

test('two people who merge at once lose neither text', async () => {
  await cross();
  const [crossing] = crossingsIn(recordOn(first));
  await first.session.store.write(settling(crossing, 'Merged one way'));
  clock.advance(MINUTE);
  await second.session.store.write(settling(crossing, 'Merged another'));
  await syncInTurn(first, second);
  expect([second.rv(id).notes, ...keptOn(second)]).toEqual(['Merged another', 'Merged one way']);
});

test("a phone's own edits raise nothing, through a lost reply and a clock that jumps back a year", async () => {
  await first.editRv(id, {notes: 'One'});
  first.network = (_route, send) => send().then(timedOut);
  await first.sync();
  first.clockError = -365 * DAY;
  await first.editRv(id, {notes: 'Two'});
  const edit = notes => ({op: 'update', entity: 'returnVisit', id, fields: {notes}});
  await first.session.store.write(edit('Three'), edit('Four'));
  first.mendNetwork();
  await syncInTurn(first, second);
  await second.editRv(id, {notes: 'Five'});
  await second.sync();
  expect(second.rv(id)).toMatchObject({notes: 'Five', crossed: null});
});

test('a form that was open during a pull has not seen what the pull brought', async () => {
  const before = first.rv(id);
  await second.editRv(id, {notes: 'Pulled meanwhile'});
  await syncInTurn(second, first);
  await first.session.store.write({op: 'update', entity: 'returnVisit', id, fields: {notes: 'From the form'}, before});
  await first.sync();
  expect([first.rv(id).notes, ...keptOn(first)]).toEqual(['From the form', 'Pulled meanwhile']);
});

test('a change that release 1.0.0 left waiting keeps text that is older than its last sync', async () => {
  await second.editRv(id, {notes: 'Typed long ago, offline'});
  clock.advance(MINUTE);
  await first.editRv(id, {interest: 100});
  await first.sync();
  await first.editRv(id, {notes: 'One'});
  await first.editRv(id, {notes: 'Two'});
  for (const [key, text] of [...first.stored].filter(([name]) => name.includes('change/'))) {
    first.stored.set(
      key,
      JSON.stringify(JSON.parse(text), (name, value) => (['saw', 'about'].includes(name) ? undefined : value)),
    );
  }
  await syncInTurn(second, await first.launch());
  expect([first.rv(id).notes, ...keptOn(first)]).toEqual(['Two', 'Typed long ago, offline']);
});

test.each(['before', 'after'])(
  'a delete made offline %s the other phone wrote is asked again, with the news',
  async when => {
    const steps = [
      () => first.write('delete', 'returnVisit', id),
      () =>
        second.editRv(id, {notes: 'Wants to study', interest: 100}).then(() => second.logVisit(id, {topic: 'Hope'})),
    ];
    for (const step of when === 'before' ? steps : steps.toReversed()) {
      await step();
      clock.advance(MINUTE);
    }
    await syncInTurn(second, first);
    const [{change}] = deletesToAskAbout(first.snapshot);
    expect(newsFor(change, recordOn(first)).map(({op, fields}) => [op, fields])).toEqual([
      ['update', {interest: 100, notes: 'Wants to study'}],
      ['create', {visitedAt: expect.any(String), outcome: 'met', topic: 'Hope'}],
    ]);

    first.clockError = -365 * DAY;
    await first.write('delete', 'returnVisit', id);
    first.clockError = 365 * DAY;
    await syncInTurn(first, second);
    expect([second.rv(id), deletesToAskAbout(first.snapshot)]).toEqual([undefined, []]);
  },
);

test('what was typed on an RV that another phone deleted can be saved as a new one', async () => {
  await first.write('delete', 'returnVisit', id);
  await first.sync();
  await second.editRv(id, {notes: 'Has a dog\nWants to study'});
  await second.editRv(id, {notes: 'Ring twice. Has a dog\nWants to study'});
  await second.write('update', 'visit', await second.logVisit(id, {topic: 'Hop'}), {topic: 'Hope'});
  await second.sync();
  const {notSaved} = (await second.launch()).snapshot;
  expect(notSaved.map(({about}) => about)).toEqual(Array(4).fill({alias: 'Maria', own: true}));

  const {rvId, edits, used} = asNewRecord(notSaved, {alias: 'Maria', locationText: '?'}, second.newId);
  await second.session.store.write(...edits);
  await syncInTurn(second, first);
  expect(used).toEqual(notSaved);
  expect(first.snapshot.records.get(rvId)).toMatchObject({
    rv: {notes: 'Wants to study\nRing twice.'},
    visits: [{topic: 'Hope'}],
  });
});

test("after a loan's last day the holder's visit arrives, and their notes stay with the name alone", async () => {
  const endsAt = addDays(new Date().toISOString(), 1);
  const {body: loan} = await owner.post('/transfers', {rvId: id, toId: member.id, kind: 'temporary', endsAt});
  await member.post(`/transfers/${loan.id}/accept`);
  await first.logVisit(id, {partnerId: member.id, isIntroduction: true});
  await first.sync();
  const holder = await signedInPhone(server, member.email);
  clock.advance(DAY);
  await holder.logVisit(id, {topic: 'Last call'});
  await holder.editRv(id, {nextTopic: 'Prayer', notes: 'Has a dog called Rex\nMoved upstairs'});
  clock.advance(DAY);
  await syncInTurn(holder, first);

  expect(recordOn(first).visits[0]).toMatchObject({topic: 'Last call', publisherId: member.id});
  expect(holder.snapshot.notSaved).toMatchObject([
    {change: {fields: {nextTopic: 'Prayer', notes: 'called Rex\nMoved upstairs'}}, about: {alias: 'Maria', own: false}},
  ]);
  expect(holder.everythingStored).not.toMatch(/Has a dog|Blue gate|7946/);
});

test('deleting a visit gives back the topic that it used up, and no other', async () => {
  const unplanned = await first.logVisit(id, {topic: 'Weather'});
  expect(topicGivenBack(first.snapshot, unplanned)).toEqual([]);
  await first.write('delete', 'visit', unplanned);
  await first.editRv(id, {nextTopic: 'Prayer'});
  await syncInTurn(first, second);

  const mistake = await first.logVisit(id, {topic: 'Prayer'});
  await first.editRv(id, {nextTopic: null});
  const givenBack = [{op: 'update', entity: 'returnVisit', id, fields: {nextTopic: 'Prayer'}}];
  expect(topicGivenBack(first.snapshot, mistake)).toEqual(givenBack);
  await syncInTurn(first, second);
  expect([first, second].map(phone => topicGivenBack(phone.snapshot, mistake))).toEqual([givenBack, givenBack]);

  await first.editRv(id, {nextTopic: 'Hope'});
  expect(topicGivenBack(first.snapshot, mistake)).toEqual([]);
});

describe('a month’s figures', () => {
  const today = () => new Date().toISOString().slice(0, 10);
  async function sharesOn(phone) {
    await phone.sync();
    await syncShares(phone.session);
    return phone.session.preferences.getState().keptShares;
  }
  async function logAMonth() {
    for (const fields of [{isStudy: true}, {}, {outcome: 'not_home'}, {outcome: 'not_home'}, {outcome: 'declined'}]) {
      await first.logVisit(id, {visitedAt: today(), ...fields});
    }
    await first.logVisit(id, {visitedAt: addDays(today(), -70)});
    await first.sync();
    return {[keptKeyOf(id)]: shareOf(recordOn(first), owner.id)};
  }
  async function handOver() {
    const {body: transfer} = await owner.post('/transfers', {rvId: id, toId: member.id, kind: 'permanent'});
    await member.post(`/transfers/${transfer.id}/accept`);
    await first.logVisit(id, {visitedAt: today(), isIntroduction: true, partnerId: member.id});
    await first.sync();
  }

  test('are the same on a phone that never had the visits of someone deleted, until either stops counting', async () => {
    const shares = await logAMonth();
    await first.write('delete', 'returnVisit', id);
    expect([await sharesOn(first), await sharesOn(second)]).toEqual([shares, shares]);
    expect((await member.get('/me/shares')).body).toEqual({shares: {}});

    const uncounted = {keys: [keptKeyOf(id)], month: monthOf(today()), figure: 'studies'};
    expect((await member.post('/me/shares/drop', {keys: uncounted.keys})).status).toBe(204);
    await stopCounting(second.session.preferences, uncounted);
    await second.launch();
    shares[keptKeyOf(id)][uncounted.month].studies = 0;
    expect([await sharesOn(second), await sharesOn(first)]).toEqual([shares, shares]);
  });

  test('reach a new phone after a transfer, and tell nothing of what the new owner does', async () => {
    const shares = await logAMonth();
    await handOver();
    const theirs = await signedInPhone(server, member.email);
    await theirs.logVisit(id, {outcome: 'not_home'});
    await theirs.sync();
    expect(await sharesOn(await signedInPhone(server, owner.email))).toEqual(shares);
    await member.delete(`/rvs/${id}`);
    expect((await owner.get('/me/shares')).body).toEqual({shares});
  });

  test('stop counting someone transferred in the same way, whether or not the new owner has deleted them', async () => {
    await logAMonth();
    await handOver();
    await owner.post('/me/shares/drop', {keys: [keptKeyOf(id)]});
    const none = {shares: {[keptKeyOf(id)]: {}}};
    expect((await owner.get('/me/shares')).body).toEqual(none);
    await member.delete(`/rvs/${id}`);
    expect((await owner.get('/me/shares')).body).toEqual(none);
  });

  test('go with their own account, and outlast that of the new owner', async () => {
    const shares = await logAMonth();
    await handOver();
    const theirs = await signedInPhone(server, member.email);
    await theirs.logVisit(id, {});
    await theirs.sync();
    expect((await member.delete('/me')).status).toBe(204);
    expect((await owner.get('/me/shares')).body).toEqual({shares});
    const kept = await server.sql('SELECT user_id FROM private.kept_shares WHERE rv_key = $1', [keptKeyOf(id)]);
    expect(kept).toEqual([{user_id: owner.id}]);
  });
});
