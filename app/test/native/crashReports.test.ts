import * as Sentry from '@sentry/react-native';
import {waitFor} from '@testing-library/react-native';
import {reportError, startCrashReports} from '../../src/services/device/crashReports';
import {Failure} from '../../src/services/failure';
import {startSentryStandIn} from '../../../e2e/support/sentryStandIn';

const MARK = 'Zebulon';
const BUNDLE = '/var/containers/Bundle/Application/1A2B/ReturnVisitTracker.app/main.jsbundle';

/** An error with the stack that Hermes gives it in a release build. */
function thrownOnPhone(message, inFunction) {
  const stack = `TypeError: ${message}\n    at ${inFunction} (address at ${BUNDLE}:1:4242)`;
  return Object.assign(new TypeError(message), {stack});
}

let sentry;
let onUnhandled;
const crashApp = jest.fn();

beforeAll(() => {
  // The preset's ErrorUtils keeps no handler.
  globalThis.ErrorUtils = {getGlobalHandler: () => crashApp, setGlobalHandler: handler => (onUnhandled = handler)};
});
beforeEach(async () => (sentry = await startSentryStandIn()));
afterEach(() => sentry.close());

async function start() {
  startCrashReports(sentry.dsn);
  await waitFor(() => expect(sentry.dsn).toContain(`:${Sentry.getClient()?.getDsn().port}/`), {timeout: 30_000});
}
const reports = count => waitFor(() => (expect(sentry.items()).toHaveLength(count), sentry.items()), {timeout: 30_000});
const settled = () => new Promise(resolve => setImmediate(resolve)).then(Sentry.flush);

test('with no DSN the SDK is never started', async () => {
  startCrashReports(null);
  reportError(new Error('early'));
  await new Promise(resolve => setImmediate(resolve));
  expect(Sentry.getClient()).toBeUndefined();
});

test('an unhandled error is reported as its type, its frames and the release, and still ends the app', async () => {
  await start();
  await onUnhandled(thrownOnPhone(`${MARK} is undefined`, 'RvCard'), true);
  expect(await reports(1)).toEqual([
    {
      event_id: expect.any(String),
      timestamp: expect.any(Number),
      level: 'fatal',
      platform: 'javascript',
      release: expect.stringMatching(/^return-visit-tracker@\d/),
      sdk: expect.objectContaining({settings: {infer_ip: 'never'}}),
      exception: {
        values: [
          {
            type: 'TypeError',
            stacktrace: {frames: [{filename: 'app:///main.jsbundle', function: 'RvCard', lineno: 1, colno: 4242}]},
          },
        ],
      },
    },
  ]);
  expect(crashApp).toHaveBeenCalled();
  expect(Sentry.getClient().getOptions().enableNative).toBe(false);
});

test('a householder’s text is in nothing sent, wherever the error or the SDK holds it', async () => {
  await start();
  Sentry.setUser({username: MARK});
  Sentry.setExtra('alias', MARK);
  Sentry.addBreadcrumb({message: MARK});
  const thrown = [
    thrownOnPhone(`Notes:\nFlat 3/${MARK} Road\n    at ${MARK} (home.js:1:2)\n${MARK}@door.js:3:4`, 'save'),
    Object.assign(thrownOnPhone('named', 'rename'), {name: MARK, alias: MARK, cause: new Error(MARK)}),
    new Failure('refused', {code: 'invalid', message: MARK}, 400),
    {alias: MARK, [MARK]: true},
    MARK,
  ];
  thrown.forEach(reportError);
  const sent = await reports(thrown.length);
  expect(sentry.everything()).not.toContain(MARK);
  expect(sent.map(report => report.exception.values[0])).toContainEqual(
    expect.objectContaining({type: 'Failure', value: 'refused'}),
  );
});

test('reports stop when the server withdraws its DSN', async () => {
  await start();
  startCrashReports(null);
  reportError(thrownOnPhone('late', 'reported'));
  await onUnhandled(thrownOnPhone('later', 'unhandled'), false);
  await settled();
  expect(sentry.items()).toEqual([]);
});

test('an unreachable Sentry goes unnoticed', async () => {
  await start();
  sentry.close();
  const complaints = ['error', 'warn'].map(level => jest.spyOn(console, level));
  const sending = jest.fn();
  Sentry.getClient().on('beforeEnvelope', sending);
  reportError(thrownOnPhone('lost', 'sync'));
  await settled();
  expect(sending).toHaveBeenCalledTimes(1);
  complaints.forEach(complaint => expect(complaint).not.toHaveBeenCalled());
});
