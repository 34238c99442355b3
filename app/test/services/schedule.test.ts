import {startTestServer} from '../../../server/test/support';
import {noAnswer, signedInPhone, until} from './support/phone';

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
