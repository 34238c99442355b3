import type {AxiosRequestConfig} from 'axios';
import {startTestServer} from '../../../server/test/support';
import {answer, noAnswer, outage, signedInPhone, until} from './support/phone';

let server, phone;
beforeAll(async () => (server = await startTestServer({rateLimits: false})));
afterAll(() => server.close());
beforeEach(async () => (phone = await signedInPhone(server)));

const delays = () => [...phone.timers].map(({delay}) => delay);

test('polls in the foreground, with one request, and not in the background', async () => {
  const id = await phone.addRv();
  await phone.sync();
  const second = await signedInPhone(server, phone.snapshot.account.me.email);
  await second.editRv(id, {interest: 100});
  await second.sync();
  expect(delays()).toEqual([20_000]);

  phone.routes = [];
  const [timer] = phone.timers;
  phone.timers.clear();
  timer.action();
  await until(phone.session.store, () => phone.rv(id).interest === 100);
  expect(phone.routes).toEqual(['GET /sync']);
  phone.foreground.set(false);
  await phone.sync();
  expect(delays()).toEqual([]);
});

test.each([
  ['a write', () => phone.addRv()],
  ['reconnecting', () => [false, true].forEach(phone.connected.set)],
  ['returning to the app', () => [false, true].forEach(phone.foreground.set)],
])('backs off to five minutes, until %s starts it over', async (_, reset) => {
  phone.network = noAnswer;
  const waits = [];
  for (let round = 0; round < 10; round++) {
    await phone.sync();
    waits.push(delays()[0] / 1000);
  }
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  await reset();
  expect(delays()[0]).toBeLessThan(1000);
  await phone.sync();
  expect(delays()).toEqual([2000]);
});

test('with no connection it still tries, says so, and reports nothing', async () => {
  phone.connected.set(false);
  phone.routes = [];
  await phone.sync();
  expect([phone.routes, phone.status.phase, phone.reported]).toEqual([['GET /sync'], 'offline', []]);
});

test.each([
  ['does not answer', noAnswer, [2, 4, 8, 10, 10]],
  ['is out of order', outage, [2, 4, 8, 10, 10]],
  ['asks for fewer requests', () => answer(429, {error: {code: 'rate_limited', message: 'Wait.'}}), [2, 4, 8, 16, 32]],
])('with a change waiting and a server that %s, the backoff has its own cap', async (_, reply, expected) => {
  phone.network = async () => reply();
  await phone.addRv();
  phone.timers.forEach(({action}) => action());
  phone.timers.clear();
  const waits = [];
  while (waits.length < expected.length) {
    await phone.sync();
    waits.push(delays()[0] / 1000);
  }
  expect(waits).toEqual(expected);
});

test('a request is called off by 15 s of silence, and never while it moves', async () => {
  const request = await new Promise<Required<AxiosRequestConfig>>(resolve => {
    phone.network = (_route, _send, sent) =>
      new Promise((_, reject) => (sent.signal.addEventListener('abort', reject), resolve(sent)));
    void phone.sync();
  });
  const [first] = phone.timers;
  request.onUploadProgress({loaded: 100_000});
  expect(delays()).toEqual([25_000]);
  request.onDownloadProgress({loaded: 1});
  expect([first.delay, phone.timers.has(first), delays()]).toEqual([15_000, false, [15_000]]);
  phone.timers.forEach(({action}) => action());
  await until(phone.session.sync, ({phase}) => phase === 'failed');
  expect(delays()).toEqual([2000]);
});
