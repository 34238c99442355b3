import {jest} from '@jest/globals';
import {HOUR, openTestDatabase, startTestServer} from '../support/index.ts';

afterEach(() => jest.useRealTimers());

test('the job runs before the server listens and then hourly, also after a failure', async () => {
  const tidy = jest.fn(async () => {});
  const database = {...(await openTestDatabase('embedded')), tidy};
  jest.useFakeTimers({now: new Date('2030-01-01T09:30Z'), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  const server = await startTestServer({database});
  expect(tidy).toHaveBeenCalledTimes(1);

  tidy.mockRejectedValueOnce(new Error());
  await jest.advanceTimersByTimeAsync(3 * HOUR);
  await server.close();
  expect(tidy).toHaveBeenCalledTimes(4);
  expect(server.logs).toEqual([expect.stringContaining('The hourly job failed')]);
});
