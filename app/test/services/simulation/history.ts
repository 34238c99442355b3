/** One seeded history: three users on four phones, a bad network, bad clocks, and an app that keeps dying. */
import assert from 'node:assert/strict';
import {DAY, HOUR, MINUTE, clock} from '../../../../server/test/support';
import {assertAgrees} from '../support/agreement';
import {diceFor} from '../support/dice';
import {Phone, answer, groupOf, noAnswer, outage, portalPage, timedOut, until} from '../support/phone';
import {weakLink, withRoom} from '../support/weakLink';
import {nextEdit} from './edits';
import {Ledger} from './ledger';
import {emptyDatabase, forgetRestores, restore, takeBackup} from './restores';
import {changeSight, endLoan, offerLoan, runningLoan} from './sight';
import {sendPlainly} from './wire';

const STEPS = 45;
const CLOCK_ERRORS = [0, 0, 365 * DAY, -365 * DAY, 7 * MINUTE];

/** `count` hears of each fault and outcome, so that the test can show that none was left out. */
export async function runHistory(server, database, seed: number, count: (event: string, times?: number) => void) {
  clock.set('2027-03-10T08:00:00Z');
  const dice = diceFor(seed);
  const ledger = new Ledger();
  const hasRestore = seed % 5 === 0;
  const backupStep = hasRestore ? dice.below(20) : -1;
  const restoreStep = hasRestore ? backupStep + 5 + dice.below(15) : -1;
  const confirmStep = hasRestore ? Math.min(STEPS - 1, restoreStep + dice.below(15)) : -1;
  let backup;
  await (hasRestore ? emptyDatabase(database) : forgetRestores(server));
  const people = await groupOf(server, 3);
  const phones = [0, 1, 1, 2].map((index, name) =>
    Object.assign(new Phone(server), {
      name,
      person: people[index],
      newId: dice.uuid,
      clockError: dice.pick(CLOCK_ERRORS),
      dead: false,
    }),
  );
  const underWay: {sentAt: number; deliver: () => Promise<unknown>}[] = [];
  const busy = new Set();
  /** The client would swallow an error that is thrown inside its network. */
  const problems: unknown[] = [];
  /** A fault outlives a phone that is killed during it, and must end before the next step begins. */
  const faultsInPlay: Promise<unknown>[] = [];
  let calm = true;

  /** A minute dwarfs the real time that a request takes, so the order of two moments is never in doubt. */
  function tick() {
    ledger.moment++;
    clock.advance(MINUTE);
  }

  async function landOne() {
    const {sentAt, deliver} = underWay.splice(dice.below(underWay.length), 1)[0];
    const now = Date.now();
    ledger.blur();
    // A transaction that began then and commits only now, behind every cursor since; or a request that was slow.
    const lateCommit = dice.oneIn(2);
    count(lateCommit ? 'late commit' : 'slow request');
    clock.set(lateCommit ? sentAt : now);
    await deliver();
    clock.set(now);
  }

  const networkOf = phone => async (route, _send, request) => {
    const deliver = async () => {
      const reply = await sendPlainly(request);
      assert.ok(reply.status < 500, `${route} answered ${reply.status}`);
      if (route === 'POST /sync/page' || route === 'POST /sync/repair') {
        count(route);
      }
      if (route === 'POST /sync' && reply.status === 200) {
        ledger.overhear(phone, JSON.parse(reply.data).results);
      }
      return reply;
    };
    const watched = () => deliver().catch(error => (problems.push(error), noAnswer()));
    const faults = {
      'dropped request': noAnswer,
      'lost reply': () => watched().then(timedOut),
      'doubled request': () => Promise.all([watched(), watched()]).then(([reply]) => reply),
      'server error': () => dice.pick([outage(), answer(500, ''), answer(502, 'Bad Gateway')]),
      'captive portal': () => portalPage(dice.pick([200, 302, 401, 403, 404, 511])),
      'late request': () => (
        route === 'POST /sync' && underWay.push({sentAt: Date.now(), deliver: watched}),
        timedOut()
      ),
      // Its pages are short, and the next cut is near.
      'weak link': () =>
        withRoom(1 + dice.below(1500))(
          route,
          () => weakLink(dice.below(600)).network(route, watched, request),
          request,
        ),
      'work before a request arrives': async () => {
        await edit(phone);
        await edit(phone);
        tick();
        ledger.blur();
        return dice.oneIn(2) ? watched() : watched().then(timedOut);
      },
      'work during a request': async () => {
        const reply = await watched();
        await edit(dice.oneIn(2) ? phone : dice.pick(phones));
        await sync(dice.pick(phones));
        return reply;
      },
    };
    if (calm || phone.signingIn || route === 'GET /config' || !dice.oneIn(3)) {
      return watched();
    }
    const name = dice.pick(Object.keys(faults));
    count(name);
    const fault = Promise.resolve(faults[name]());
    faultsInPlay.push(fault);
    return fault;
  };

  const unlessKilled = (phone, work) => Promise.race([work, phone.killed.then(() => (phone.dead = true))]);
  const isUsable = phone => !phone.dead && phone.auth.phase === 'signedIn' && !phone.revoked;

  async function edit(phone, calledOn?: string) {
    if (phone.dead || phone.auth.phase !== 'signedIn') {
      return;
    }
    tick();
    const {edit, shown} = nextEdit(phone, dice, calledOn);
    const saving = phone.session.store.write(edit);
    const entry = ledger.note(phone, phone.snapshot.queue.at(-1), shown, edit.settles);
    await unlessKilled(
      phone,
      saving.then(
        () => (entry.outcome = 'saved'),
        () => (entry.outcome = 'failed'),
      ),
    );
  }

  async function sync(phone) {
    if (phone.dead || phone.auth.phase !== 'signedIn' || busy.has(phone)) {
      return;
    }
    tick();
    busy.add(phone);
    await unlessKilled(phone, phone.sync());
    busy.delete(phone);
  }

  async function revive(phone) {
    if (phone.dead || phone.revoked || phone.auth.phase !== 'signedIn') {
      phone.mendDisk();
      phone.signingIn = true;
      await phone.launch();
      phone.dead = false;
      if (phone.revoked && phone.auth.phase === 'signedIn') {
        await phone.sync();
        await until(phone.client, ({phase}) => phase === 'signedOut');
      }
      if (phone.auth.phase === 'signedOut') {
        assert.ok(phone.revoked, 'A phone was signed out although the server never ended its session');
        await phone.signIn(phone.person.email);
      }
      phone.revoked = phone.signingIn = false;
    }
  }

  const events = {
    'app killed': phone => phone.dieAtWrite(1 + dice.below(4)),
    'disk full': async phone => {
      phone.disk = (kind, perform) => (kind === 'write' ? Promise.reject(new Error('Full')) : perform());
      await edit(phone);
      await sync(phone);
      phone.mendDisk();
    },
    'clock jump': phone => {
      ledger.clockJumped(phone);
      phone.clockError = dice.pick(CLOCK_ERRORS);
    },
    'tokens expired': () => clock.advance(HOUR),
    'session ended': async phone => {
      const {refreshToken} = JSON.parse(phone.secret).tokens;
      await server.sql('DELETE FROM private.sessions WHERE sha256($1) IN (refresh_hash, previous_refresh_hash)', [
        Buffer.from(refreshToken),
      ]);
      phone.revoked = true;
      await sync(phone);
    },
  };

  for (const phone of phones) {
    phone.network = networkOf(phone);
    await phone.launch();
    await phone.signIn(phone.person.email);
  }
  // Two phones start with a record in common, so that most histories hold a conflict.
  await edit(phones[1]);
  await sync(phones[1]);
  await sync(phones[2]);
  if (dice.oneIn(3)) {
    await offerLoan([...phones[1].snapshot.records.keys()][0], people[1], people[2]);
    await sync(phones[1]);
    await edit(phones[1]);
    await sync(phones[1]);
    await sync(phones[3]);
  }
  calm = false;

  async function restoreServer() {
    count('restore');
    tick();
    ledger.beyondSaving = await restore(database, backup, phones, [...ledger.edits.values()]);
    phones.forEach(phone => (phone.revoked = true));
    for (const person of people) {
      Object.assign(person, await server.signIn(person.email));
    }
  }

  for (let step = 0; step < STEPS; step++) {
    if (step === backupStep) {
      tick();
      backup = await takeBackup(database);
    }
    await (step === restoreStep && restoreServer());
    await (step === confirmStep && people[0].post('/groups/confirm'));
    const phone = dice.pick([...phones, phones[1], phones[2]]);
    await revive(phone);
    const roll = dice.below(100);
    if (roll < 48) {
      await edit(phone);
    } else if (roll < 78) {
      await sync(phone);
    } else if (roll < 80) {
      const loan = await runningLoan(dice.pick(people.slice(1)));
      if (loan) {
        count('loan ended');
        await edit(
          phones.find(({person}) => person.id === loan.toId),
          loan.rvId,
        );
        tick();
        await endLoan(loan, people, dice);
        ledger.loanEnded(loan);
      }
    } else if (roll < 85) {
      count('change of sight');
      await changeSight(people, dice);
    } else if (roll < 92 && underWay.length > 0) {
      tick();
      await landOne();
    } else if (isUsable(phone)) {
      const name = dice.pick([...Object.keys(events), 'app killed', 'app killed']);
      count(name);
      await events[name](phone);
    }
    while (faultsInPlay.length > 0) {
      await Promise.allSettled(faultsInPlay.splice(0));
    }
  }

  calm = true;
  while (underWay.length > 0) {
    tick();
    await landOne();
  }
  for (const phone of phones) {
    phone.mendDisk();
    await revive(phone);
    await (phone.snapshot.queue.length > 0 && sync(phone));
  }
  // What one phone puts back can let another's go through.
  for (const phone of hasRestore ? [...phones, ...phones] : []) {
    await sync(phone);
  }
  // Otherwise the server's own hourly run could raise an alert between these pulls and the phones'.
  await server.runJob();
  const pulls = await Promise.all(people.map(async person => (await person.get('/sync')).body));
  for (const phone of phones) {
    await sync(phone);
    const pull = pulls[people.indexOf(phone.person)];
    assertAgrees(phone, pull);
    assertAgrees(await phone.launch(), pull);
  }
  if (problems.length > 0) {
    throw problems[0];
  }
  Object.entries({...(!hasRestore && ledger.check(pulls)), ...ledger.checkTexts(pulls, phones)}).forEach(
    ([outcome, times]) => count(outcome, times),
  );
}
