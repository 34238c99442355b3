/** Who gets an account on a server that sends mail, and what a stranger can learn by asking. */
import {adviceOnFirstAccount} from '../../src/auth/sign-up.ts';
import {readSettings} from '../../src/settings.ts';
import {bearer, clientFor, clock, MINUTE, startTestServer} from '../support/index.ts';
import {startMailServer} from '../support/mailbox.ts';
import {statuses, times} from './helpers.ts';

const [ANN, STRANGER] = ['ann@example.org', 'stranger@example.org'];
let mail, server, network, joinCode, adviceWhenEmpty;
let networks = 0;
const fromNewNetwork = () => clientFor(server.url, {'x-forwarded-for': `192.0.2.${++networks}`});
const ask = (email, more = {}) => network.post('/auth/code', {email, ...more});
const answerOf = ({status, text}) => ({status, text});
const advice = (env = {}) => adviceOnFirstAccount(server.database.lookUp, readSettings({...mail.env, ...env}));

async function signIn(email, more = {}) {
  const nth = mail.sentTo(email).length + 1;
  expect((await ask(email, more)).status).toBe(204);
  return (await network.post('/auth/verify', {email, code: await mail.codeFor(email, nth)})).body;
}

beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({env: {...mail.env, TRUST_PROXY: 'true', SIGN_UP: 'Ann@example.org'}});
  adviceWhenEmpty = [await advice(), await advice({SIGN_UP: ANN})];
  network = fromNewNetwork();
  const {accessToken} = await signIn(ANN);
  ({joinCode} = (await bearer(server.url, accessToken).post('/groups', {name: 'Riverside'})).body);
});
afterAll(() => server.close().then(mail.close));
beforeEach(() => {
  network = fromNewNetwork();
  clock.advance(15 * MINUTE);
  mail.conduct.refuses = undefined;
});
afterAll(clock.reset);

test('a server that nobody can get into says how to let the first person in', async () => {
  expect([...adviceWhenEmpty, await advice()]).toEqual([
    expect.stringContaining('Set SIGN_UP'),
    expect.stringContaining(`Sign in as ${ANN}`),
    undefined,
  ]);
  expect((await network.get('/config')).body).toMatchObject({byInvitation: true});
});

test('a newcomer gets in with a join code as people type it, and needs none the next time', async () => {
  const typed = `\u200e${joinCode.toLowerCase().replace(/.{4}/, '$&-')} `;
  expect(await signIn('ben@example.org', {joinCode: typed})).toMatchObject({isNew: true, user: {groupId: null}});
  expect(await signIn('ben@example.org', {joinCode: ''})).toMatchObject({isNew: false});
});

test('a stranger gets no mail and no account, and every answer is the one that a known address gets', async () => {
  const story = async email => {
    const guess = () => network.post('/auth/verify', {email, code: '000000'});
    const replies = [await guess(), ...(await Promise.all(times(5, () => ask(email)))), await ask(email)];
    for (let tries = 0; tries < 6; tries++) {
      replies.push(await guess());
    }
    return replies.map(answerOf);
  };
  const [known, unknown] = await Promise.all([story(ANN), story(STRANGER)]);
  expect(unknown).toEqual(known);
  expect(unknown.map(({status}) => status)).toEqual([400, ...times(5, () => 204), 429, ...times(6, () => 400)]);

  await mail.codeFor(ANN, 6);
  expect(mail.sentTo(STRANGER)).toEqual([]);
  expect(await server.sql('SELECT FROM users WHERE email = $1', [STRANGER])).toEqual([]);
});

test('the answer does not wait for the mail, so its timing says nothing', async () => {
  const sent = mail.sentTo(ANN).length;
  let release;
  mail.conduct.busy = new Promise(resolve => (release = resolve));
  expect((await ask(ANN)).status).toBe(204);
  expect(mail.sentTo(ANN)).toHaveLength(sent);
  release();
  expect((await network.post('/auth/verify', {email: ANN, code: await mail.codeFor(ANN, sent + 1)})).status).toBe(200);
});

test.each([
  ['login', 503],
  ['mail', 204],
])('when the mail server refuses the %s, known and unknown addresses both get %i', async (step, status) => {
  mail.conduct.refuses = step;
  const [known, unknown] = [await ask(ANN), await ask(STRANGER)].map(answerOf);
  expect([known, known.status]).toEqual([unknown, status]);
});

test('a wrong join code is explained to anyone, until a network has tried 30 different ones', async () => {
  const wrong = {joinCode: 'OOOOOOOO'};
  const explained = await ask(STRANGER, wrong);
  expect(explained).toMatchObject({status: 404, body: {error: {code: 'unknown_join_code', field: 'joinCode'}}});
  expect(answerOf(await ask(ANN, wrong))).toEqual(answerOf(explained));

  const guesses = await Promise.all(times(35, index => ask(STRANGER, {joinCode: `OOOOOO${index + 10}`})));
  expect(statuses(guesses)).toEqual([...times(29, () => 404), ...times(6, () => 429)]);
  expect((await ask(STRANGER, {joinCode})).status).toBe(429);
  expect(mail.sentTo(STRANGER)).toEqual([]);

  expect(await signIn(ANN)).toMatchObject({isNew: false});
  network = fromNewNetwork();
  expect(await signIn('cara@example.org', {joinCode})).toMatchObject({isNew: true});
});

test('tags, dots and a provider’s other name reach one mailbox five times in all, and stay separate accounts', async () => {
  const [first, second] = [await signIn('dee+1@gmail.com', {joinCode}), await signIn('dee+2@gmail.com', {joinCode})];
  expect(first.user.id).not.toBe(second.user.id);

  const spellings = ['d.ee@gmail.com', 'D.e.e+x@googlemail.com', ...times(8, index => `dee+${index + 3}@gmail.com`)];
  const replies = await Promise.all(spellings.map(email => ask(email, {joinCode})));
  expect(statuses(replies)).toEqual([204, 204, 204, ...times(7, () => 429)]);
  expect(mail.inbox.filter(({to}) => /@g/.test(to[0]))).toHaveLength(5);
});
