import {LOAN_WARNING_DAYS, statusOn} from '@rvt/rules';
import fc from 'fast-check';
import {clock} from '../support/index.ts';
import {alertKinds, change, day, goToDay, handOver, onEachEngine, outcome} from '../support/world.ts';

onEachEngine(world => {
  let admin, ann, bob, id;
  beforeEach(async () => {
    ({admin, ann, bob} = await world.group());
    id = await ann.addRv();
  });

  /** The RV's status, then the alerts of Ann, Bob and the admin. */
  async function afterJobOn(offset: number) {
    goToDay(offset);
    await world.runJob();
    return [(await ann.rv(id)).status, await alertKinds(ann), await alertKinds(bob), await alertKinds(admin)];
  }

  test('the status in SQL is the status in the rules', async () => {
    const offset = fc.oneof(fc.integer({min: -400, max: 400}), fc.constantFrom(0, -29, -30, -89, -90)).map(day);
    const rv = fc.record({
      status: fc.constantFrom('active', 'archived'),
      lastMetAt: fc.option(fc.tuple(offset, fc.constantFrom('', 'T00:00', 'T23:59')).map(parts => parts.join(''))),
      createdOn: offset,
      today: fc.oneof(offset, fc.constant(day(0))),
    });
    const cases = fc.sample(rv, {seed: 11, numRuns: 2000});
    const rows = await world.sql(
      `SELECT private.status_on(status = 'archived', "lastMetAt", "createdOn", today) AS status
       FROM json_to_recordset($1) AS rv (status text, "lastMetAt" text, "createdOn" date, today date)`,
      [JSON.stringify(cases)],
    );
    expect(rows.map(row => row.status)).toEqual(cases.map(rv => statusOn(rv, rv.today)));
  });

  test('an RV is dormant from day 30 and inactive from day 90, with one alert each time', async () => {
    await handOver(ann, id, bob, 365);
    expect(await afterJobOn(29)).toEqual(['active', [], [], []]);
    expect(await afterJobOn(30)).toEqual(['dormant', ['dormant'], ['dormant'], []]);
    await ann.logVisit(id, 30, {outcome: 'not_home'});
    expect(await afterJobOn(89)).toEqual(['dormant', ['dormant'], ['dormant'], []]);
    const both = ['dormant', 'inactive'];
    expect(await afterJobOn(90)).toEqual(['inactive', both, both, ['inactive']]);
    expect(await afterJobOn(91)).toEqual(['inactive', both, both, ['inactive']]);
  });

  test('a met visit ends the lapse at once, and the next lapse has its own alert', async () => {
    await ann.logVisit(id, -91);
    expect(await afterJobOn(0)).toEqual(['inactive', ['inactive'], [], ['inactive']]);
    await ann.logVisit(id, -200);
    expect(await alertKinds(ann)).toEqual(['inactive']);
    await ann.logVisit(id, 0);
    expect([(await ann.rv(id)).status, await alertKinds(ann), await alertKinds(admin)]).toEqual(['active', [], []]);
    expect(await afterJobOn(31)).toEqual(['dormant', ['dormant'], [], []]);
  });

  test('a met visit that syncs after the next lapse has begun still ends the last one', async () => {
    await afterJobOn(30);
    const [alert] = (await ann.pull()).alerts;
    goToDay(70);
    await ann.logVisit(id, 2);
    expect((await ann.pull()).alerts).toEqual([alert]);
    await ann.logVisit(id, 35);
    expect(await alertKinds(ann)).toEqual([]);
    expect(await afterJobOn(70)).toEqual(['dormant', ['dormant'], [], []]);
  });

  test('a met visit, and its correction, set the status without waiting for the job', async () => {
    const status = async () => (await ann.rv(id)).status;
    await ann.logVisit(id, 0);
    goToDay(40);
    await ann.logVisit(id, 2);
    expect(await status()).toBe('dormant');
    await world.runJob();
    const {row} = await ann.logVisit(id, 40);
    expect(await status()).toBe('active');
    await ann.write('update', 'visit', row.id, {visitedAt: day(3)});
    expect(await status()).toBe('dormant');
  });

  test('an alert that was read stays read, and a new overseer gets their own', async () => {
    await afterJobOn(90);
    const readAt = new Date().toISOString();
    const [alert] = (await ann.pull()).alerts;
    expect(outcome(await admin.write('update', 'alert', alert.id, {readAt}))).toBe('404 not_found');
    await ann.write('update', 'alert', alert.id, {readAt});
    await admin.onMember(bob, 'promote');
    expect(await afterJobOn(91)).toEqual(['inactive', ['inactive'], ['inactive'], ['inactive']]);
    expect((await ann.pull()).alerts).toEqual([{...alert, readAt}]);
  });

  test('an archived RV raises no alert until it is restored', async () => {
    await afterJobOn(30);
    await ann.editRv(id, {archived: true});
    expect(await afterJobOn(100)).toEqual(['archived', [], [], []]);
    expect((await ann.editRv(id, {archived: false})).row.status).toBe('inactive');
    expect(await afterJobOn(101)).toEqual(['inactive', ['inactive'], [], ['inactive']]);
  });

  test('owner and holder are warned before a loan ends, and it returns after its last day', async () => {
    await handOver(ann, id, bob, 10);
    const warned = ['active', ['transfer_due'], ['transfer_due'], []];
    expect(await afterJobOn(9 - LOAN_WARNING_DAYS)).toEqual(['active', [], [], []]);
    expect(await afterJobOn(10 - LOAN_WARNING_DAYS)).toEqual(warned);
    expect(await afterJobOn(10)).toEqual(warned);
    expect(await afterJobOn(11)).toEqual(['active', [], [], []]);
    expect(await ann.pull()).toMatchObject({
      returnVisits: [{holderId: ann.id, loanEndsAt: null}],
      transfers: [{state: 'returned'}],
    });
  });

  test('a loan that was never completed is cancelled after its last day', async () => {
    await ann.propose(id, bob, 2);
    await admin.propose(id, bob, 2);
    expect(await afterJobOn(2)).toEqual(['active', ['suggestion'], [], []]);
    expect(await afterJobOn(3)).toEqual(['active', [], [], []]);
    expect((await ann.pull()).transfers).toMatchObject([{state: 'cancelled'}, {state: 'cancelled'}]);
  });

  test('jobs that run together, over many batches, raise each alert once', async () => {
    const fields = {alias: 'Rosa', locationText: 'Green door'};
    await ann.push(...Array.from({length: 149}, () => change('create', 'returnVisit', undefined, fields)));
    goToDay(45);
    await Promise.all([world.runJob(), world.runJob(), ann.editRv(id, {interest: 75}), world.runJob()]);
    expect(await alertKinds(ann)).toEqual(Array(150).fill('dormant'));
  });

  test('a receipt is forgotten after 400 days', async () => {
    const receipts = () => world.sql('SELECT FROM change_receipts WHERE user_id = $1', [ann.id]);
    await afterJobOn(399);
    expect(await receipts()).toHaveLength(2);
    await afterJobOn(401);
    expect(await receipts()).toHaveLength(0);
  });

  describe("the day is the owner's", () => {
    const statusAt = async (instant: string) => {
      clock.set(instant);
      await world.runJob();
      return (await ann.rv(id)).status;
    };

    test.each([
      ['Pacific/Auckland', `${day(29)}T11:59Z`, `${day(29)}T12:00Z`],
      ['America/Los_Angeles', `${day(30)}T06:59Z`, `${day(30)}T07:00Z`],
      ['asia/calcutta', `${day(29)}T18:29Z`, `${day(29)}T18:30Z`],
      ['IST', `${day(29)}T18:29Z`, `${day(29)}T18:30Z`],
    ])('in %s, whatever its clocks do meanwhile', async (timeZone, before, midnight) => {
      await ann.editMe({timeZone});
      expect([await statusAt(before), await statusAt(midnight)]).toEqual(['active', 'dormant']);
    });

    test('in a zone that PostgreSQL does not know', async () => {
      await ann.editMe({timeZone: 'Asia/Tokyo'});
      await world.sql(`UPDATE users SET time_zone = 'Asia/Newly_Named' WHERE id = $1`, [ann.id]);
      expect([await statusAt(`${day(29)}T14:59Z`), await statusAt(`${day(29)}T15:00Z`)]).toEqual(['active', 'dormant']);
    });

    test("and a running loan's end moves with it, though an ended loan stays ended", async () => {
      await handOver(ann, id, bob, 5);
      await ann.editMe({timeZone: 'Asia/Tokyo'});
      expect((await bob.rv(id)).loanEndsAt).toBe(`${day(5)}T15:00:00.000Z`);
      clock.set(`${day(5)}T16:00Z`);
      await ann.editMe({timeZone: 'UTC'});
      expect(await bob.rv(id)).toBeUndefined();
    });
  });
});
