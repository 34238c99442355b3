import {jest} from '@jest/globals';
import {DAY, HOUR, openTestDatabase, startTestServer} from '../support/index.ts';

const takeClock = () =>
  jest.useFakeTimers({now: new Date('2030-01-01T09:30Z'), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
afterEach(() => jest.useRealTimers());

test('the job runs before the server listens and then hourly, also after a failure', async () => {
  const tidy = jest.fn(async () => {});
  const database = {...(await openTestDatabase('embedded')), tidy};
  takeClock();
  const server = await startTestServer({database, hourly: true});
  expect(tidy).toHaveBeenCalledTimes(1);

  tidy.mockRejectedValueOnce(new Error());
  await jest.advanceTimersByTimeAsync(3 * HOUR);
  await server.close();
  expect(tidy).toHaveBeenCalledTimes(4);
  expect(server.logs).toEqual([expect.stringContaining('The hourly job failed')]);
});

test('the embedded database stays at rest after the clock is set back by months', async () => {
  takeClock();
  const database = await openTestDatabase('embedded');
  // A write so soon after another leaves PostgreSQL a timer for its statistics.
  await database.lookUp('CREATE TABLE things ()');
  await database.lookUp('INSERT INTO things DEFAULT VALUES');
  jest.setSystemTime(Date.now() - 90 * DAY);
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await jest.advanceTimersByTimeAsync(11_000);
  const delays = timers.mock.calls.map(([, delay]) => delay);
  timers.mockRestore();
  await database.close();
  expect(delays).toEqual([2 ** 31 - 1]);
});
