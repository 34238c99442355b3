/** Random histories. `STEPS=10000 SEED=7` runs more of them, and others. */
import {createHash} from 'node:crypto';
import {addDays} from '@rvt/rules';
import {clock, DAY, engines, MINUTE, type Person as Account, type TestServer} from '../support/index.ts';
import {day, LONG_AGO, startInThePast} from './actions.ts';
import {activeGroup, isAddressedTo, isPaused, Model, openTransfer, type Person} from './model.ts';
import {STEPS, type Draw} from './steps.ts';

const TOTAL_STEPS = Number(process.env.STEPS ?? 1000);
const SEED = process.env.SEED ?? '1';
const STEPS_PER_HISTORY = 125;
const PEOPLE = 5;
const DONE = [200, 204];

const SIGHT = `SELECT
  ARRAY(SELECT id FROM return_visits ORDER BY 1) AS "returnVisits",
  ARRAY(SELECT id FROM visits ORDER BY 1) AS visits,
  ARRAY(SELECT id FROM intervention_notes ORDER BY 1) AS "interventionNotes",
  ARRAY(SELECT id FROM transfers ORDER BY 1) AS transfers,
  ARRAY(SELECT id FROM partner_requests ORDER BY 1) AS "partnerRequests",
  ARRAY(SELECT id FROM app.members() ORDER BY 1) AS members`;

const NAMES = Object.entries(STEPS).flatMap(([name, {weight}]) => Array(weight).fill(name));

describe.each(engines)('on the %s database', engine => {
  let server: TestServer;
  const accounts = new Map<Person, Account>();
  const seen = new Set<string>();
  let drawn = 0;

  const pick = <T>(choices: T[]): T =>
    choices[createHash('sha256').update(`${SEED} ${engine} ${drawn++}`).digest().readUInt32BE() % choices.length];

  beforeAll(async () => void (server = await startInThePast({engine})));
  afterAll(() => server.close());

  async function expectSight(model: Model, history: string[]) {
    const checks = model.people.map(async person => {
      const {body: pull} = await accounts.get(person)!.get('/sync');
      const [sql] = await server.sqlAs(person.id, SIGHT, []);
      const http = Object.fromEntries(Object.keys(sql).map(list => [list, pull[list].map(row => row.id).sort()]));
      const strayAlerts = pull.alerts.filter(
        ({userId, rvId}) => userId !== person.id || !sql.returnVisits.includes(rvId),
      );
      const strayNews = pull.news.filter(
        ({userId, groupName, otherId}) =>
          userId !== person.id ||
          (groupName === null && (!activeGroup(person) || isPaused(person))) ||
          (otherId !== null && !model.people.some(({id}) => id === otherId)),
      );
      const lastTold = pull.news.find(({groupName, readAt}) => groupName !== null && readAt === null)?.kind;
      const expected = model.sightOf(person);
      const standing = pull.me.membership === 'active' ? pull.me.role : pull.me.groupId ? 'pending' : 'none';
      const context = {person: model.people.indexOf(person), after: history.slice(-12).join(', ')};
      expect({context, standing, sql, http, strayAlerts, strayNews, lastTold}).toEqual({
        context,
        standing: person.standing,
        sql: expected,
        http: expected,
        strayAlerts: [],
        strayNews: [],
        lastTold: person.lastTold,
      });
    });
    await Promise.all(checks);
  }

  /** Most steps are ones that the rules allow, so that a history gets somewhere. The rest are anyone's try. */
  function nextStep(model: Model): [string, Draw] {
    const lawful = pick([true, true, true, false]);
    for (;;) {
      const name = pick(NAMES);
      const {needs, allowed} = STEPS[name];
      for (let tries = 0; tries < 100; tries++) {
        const rv = pick(model.rvs);
        const [actor, other] = [pick(model.people), pick(model.people)];
        const [transfer, invitation] = [pick(rv?.transfers ?? []), pick(rv?.invitations ?? [])];
        const draw = {model, actor, other, rv, transfer, invitation, days: pick([0, 0, 1, 2, 3, 200])};
        if ((!needs || draw[needs]) && (!lawful || allowed(draw))) {
          return [name, draw];
        }
      }
    }
  }

  async function takeStep(model: Model, history: string[]) {
    const [name, draw] = nextStep(model);
    const {needs, mayDoNothing, allowed, send, apply} = STEPS[name];
    const {actor, rv} = draw;
    const lawful = allowed(draw);
    const hidden = needs && !model.sees(actor, rv) && (needs === 'rv' || !isAddressedTo(actor, draw[needs]));
    const {status, body} = await send(accounts.get(actor)!, draw);
    history.push(`${model.people.indexOf(actor)} ${name} ${status}`);
    seen.add(lawful ? name : hidden ? 'hidden' : 'refused');

    const refusals = hidden ? [400, 404] : [400, 403, 404, 409, ...(mayDoNothing ? DONE : [])];
    const fitting = lawful ? DONE : refusals;
    expect(fitting.includes(status) ? [] : history).toEqual([]);
    if (lawful) {
      apply(draw, body);
    }
  }

  async function passDays(model: Model, history: string[]) {
    clock.advance(pick([1, 1, 2, 3, 45]) * DAY);
    history.push(day());
    const isPast = ({lastDay}) => lastDay !== null && lastDay < day();
    for (const rv of model.rvs) {
      const loan = openTransfer(rv);
      if (loan?.stage === 'lent' && isPast(loan) && !isPaused(loan.to)) {
        seen.add('a loan runs out');
        model.stintOf(loan.to, rv)!.endedOn = addDays(loan.lastDay!, 1);
      }
    }
    model.end(isPast);
    // The job is often down, and that must not matter.
    if (pick([true, false])) {
      await server.runJob();
    }
  }

  /** What a restore does to the groups, with the tables as they are. */
  async function pause(model: Model, history: string[]) {
    history.push('pause');
    for (const group of new Set(model.people.flatMap(person => person.group ?? []))) {
      const wanted = 'SELECT id FROM groups WHERE created_by = $1';
      await server.sql(`SELECT private.pause_group((${wanted}))`, [group.admin.id]);
      const [{code}] = await server.sql(`SELECT code FROM join_codes WHERE group_id = (${wanted})`, [group.admin.id]);
      Object.assign(group, {paused: true, joinCode: code});
    }
  }

  const histories = Array.from({length: Math.ceil(TOTAL_STEPS / STEPS_PER_HISTORY)}, (_, index) => index + 1);
  test.each(histories)('can see what the rule says and no more, after each step of history %i', async () => {
    clock.set(LONG_AGO);
    const model = new Model();
    const history: string[] = [];
    while (history.length < STEPS_PER_HISTORY) {
      while (model.people.length < PEOPLE) {
        const account = await server.signIn(`person${accounts.size}@example.org`);
        model.people.push({id: account.id, group: null, standing: 'none'});
        accounts.set(model.people.at(-1)!, account);
      }
      await pick([pause, ...Array(3).fill(passDays), ...Array(42).fill(takeStep)])(model, history);
      model.settleInvitations(day());
      // A minute on either side dwarfs the time that a request takes.
      clock.advance(MINUTE);
      model.noteStints(new Date().toISOString());
      clock.advance(MINUTE);
      await expectSight(model, history);
    }
  });

  test('cannot have left a kind of step untried', () => {
    expect([...seen].sort()).toEqual([...Object.keys(STEPS), 'hidden', 'refused', 'a loan runs out'].sort());
  });
});
