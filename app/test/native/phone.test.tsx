/** The app as a phone starts it, from index.js, against the real server. */
import {phone} from '@notifee/react-native';
import {MapView} from '@rnmapbox/maps';
import {addDays, DEMO_SIGN_IN, localDay} from '@rvt/rules';
import {act, configure, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {
  AppRegistry,
  Appearance,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';
import NativeFetch from 'react-native-background-fetch/src/NativeBackgroundFetch';
import {getLocales, getTimeZone} from 'react-native-localize';
import {client} from '../../src/services';
import {switchLanguage} from '../../src/services/language';
import {clock} from '../../src/services/platform/clock';
import {spokenLanguage} from '../../src/utils/words';
import {startDemoServer} from './demoServer';

configure({asyncUtilTimeout: 30_000});

const registered = jest.spyOn(AppRegistry, 'registerComponent');
const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask');
jest.requireActual('../../index');
const Root = registered.mock.lastCall[1]();
const wakeClosedApp = headless.mock.calls.find(([name]) => name === 'BackgroundFetch')[1]();

const MARIA = 'maria@example.org';
const session = () => client.getState().session;
async function pressId(id) {
  const element = await screen.findByTestId(id);
  await act(async () => void fireEvent.press(element));
}
let server, grace;

async function ask(method, path, body?, token = grace) {
  const headers = {authorization: `Bearer ${token}`, ...(body && {'content-type': 'application/json'})};
  return (await fetch(server.url + path, {method, headers, body: JSON.stringify(body)})).json().catch(() => null);
}

async function tokenOf(email) {
  await ask('POST', '/auth/code', {email});
  return (await ask('POST', '/auth/verify', {email, code: DEMO_SIGN_IN.code})).accessToken;
}

async function graceAsksForCompany() {
  const [id, changeId, now] = [crypto.randomUUID(), crypto.randomUUID(), new Date().toISOString()];
  const change = {changeId, op: 'create', entity: 'returnVisit', id, fields: {alias: 'Ivo', locationText: 'Mill'}};
  await ask('POST', '/sync', {sentAt: now, changes: [{...change, updatedAt: now}]});
  return (await ask('POST', '/partner-requests', {rvId: id, toId: session().userId})).id;
}

const noticesOf = requestId => phone.raised.filter(({id}) => id.includes(requestId));

beforeAll(async () => {
  server = await startDemoServer({MAPBOX_TOKEN: 'pk.test'});
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  grace = await tokenOf('grace@example.org');
});
afterAll(() => server.stop());

beforeEach(async () => {
  phone.reset();
  await client.open();
  await client.requestCode(server.url, MARIA);
  await client.verifyCode(server.url, MARIA, DEMO_SIGN_IN.code);
  await session().sync.now();
});
afterEach(() => act(client.signOut));

describe('with no screen', () => {
  beforeEach(() => (AppState.currentState = 'background'));
  afterEach(() => (AppState.currentState = 'active'));

  test('a request raises one notification, though two wake-ups and a start overlap', async () => {
    phone.allowed = true;
    const before = session();
    const requestId = await graceAsksForCompany();
    await wakeClosedApp({taskId: 'closed', timeout: false});
    expect(noticesOf(requestId)).toHaveLength(1);
    expect(NativeFetch.finish).toHaveBeenLastCalledWith('closed');

    const second = await graceAsksForCompany();
    DeviceEventEmitter.emit('fetch', {taskId: 'suspended', timeout: false});
    render(<Root />);
    await wakeClosedApp({taskId: 'closed', timeout: false});
    await waitFor(() => expect(NativeFetch.finish).toHaveBeenCalledWith('suspended'));
    await screen.findAllByTestId('rv-card');
    expect([noticesOf(requestId).length, noticesOf(second).length]).toEqual([1, 1]);
    expect(session()).toBe(before);
  });

  test('a process that the system starts cold finds the account, and leaves it locked', async () => {
    phone.allowed = true;
    await session().lock.choosePin('2580');
    const requestId = await graceAsksForCompany();
    // Only the phone itself outlives a process.
    const lasting = {
      'react-native': jest.requireActual('react-native'),
      'react-native-keychain': jest.requireActual('react-native-keychain'),
      '@notifee/react-native': jest.requireMock('@notifee/react-native'),
      '@react-native-async-storage/async-storage': jest.requireMock('@react-native-async-storage/async-storage'),
    };
    Object.entries(lasting).forEach(([name, same]) => jest.doMock(name, () => same));
    let cold, registering;
    jest.isolateModules(() => {
      registering = jest.spyOn(jest.requireActual('react-native-background-fetch').default, 'registerHeadlessTask');
      cold = jest.requireActual('../../src/services').client;
      jest.requireActual('../../src/services/device/backgroundSync').syncInBackground(cold);
    });
    expect(cold.getState().phase).toBe('opening');
    await registering.mock.lastCall[0]({taskId: 'cold', timeout: false});
    expect(noticesOf(requestId)).toHaveLength(1);
    expect(cold.getState().session.lock.getState().phase).toBe('locked');
    await cold.signOut();
  });

  test('nobody is asked for permission, and the news is still told once they can be', async () => {
    await client.preferences.set('notificationsAsked', false);
    await wakeClosedApp({taskId: 'closed', timeout: false});
    expect([phone.timesAsked, phone.raised]).toEqual([0, []]);
    render(<Root />);
    await waitFor(() => expect(phone.raised).not.toEqual([]));
  });

  test('reminders follow the phone into another zone, and a lent call to whoever holds it that day', async () => {
    phone.allowed = true;
    const {store, online} = session();
    const wake = () => wakeClosedApp({taskId: 'closed', timeout: false});
    const id = crypto.randomUUID();
    const day = addDays(localDay(new Date()), 3);
    const write = (op, fields) => store.write({op, entity: 'returnVisit', id, fields});
    const times = () => [...phone.triggers.values()].filter(set => set.id.endsWith(id)).map(({at}) => at);
    await write('create', {alias: 'Zed', locationText: 'Quay', nextVisitAt: `${day}T18:00`});
    const usualZone = getTimeZone();
    for (const [zone, utc] of [
      ['Asia/Tokyo', '08:00'],
      ['Africa/Lagos', '16:00'],
    ]) {
      getTimeZone.mockReturnValue(zone);
      await wake();
      expect(times()).toEqual([Date.parse(`${day}T${utc}Z`)]);
    }
    getTimeZone.mockReturnValue(usualZone);

    const toId = (await ask('GET', '/sync')).me.id;
    const [loan] = await online.proposeTransfers({rvIds: [id], toId, kind: 'temporary', endsAt: addDays(day, 1)});
    const {acceptedOn} = await ask('POST', `/transfers/${loan.id}/accept`, {});
    const introduction = {rvId: id, visitedAt: acceptedOn, outcome: 'met', isIntroduction: true, partnerId: toId};
    await store.write({op: 'create', entity: 'visit', id: crypto.randomUUID(), fields: introduction});
    await wake();
    expect(times()).toEqual([]);
    await write('update', {nextVisitAt: `${addDays(day, 3)}T18:00`});
    await wake();
    expect(times()).toHaveLength(1);
  });

  test('a phone that was signed out from elsewhere takes its notifications back', async () => {
    phone.allowed = true;
    await wakeClosedApp({taskId: 'closed', timeout: false});
    expect(phone.tray).not.toEqual([]);
    await ask('POST', '/auth/sign-out-others', {}, await tokenOf(MARIA));
    await wakeClosedApp({taskId: 'closed', timeout: false});
    expect([client.getState().phase, phone.tray]).toEqual(['signedOut', []]);
  });
});

test('a phone that is erased in the background keeps no reminder', async () => {
  phone.allowed = true;
  const fields = {alias: 'Zed', locationText: 'Quay', nextVisitAt: `${addDays(localDay(new Date()), 3)}T18:00`};
  await session().store.write({op: 'create', entity: 'returnVisit', id: crypto.randomUUID(), fields});
  await wakeClosedApp({taskId: 'closed', timeout: false});
  expect(phone.triggers.size).toBeGreaterThan(0);
  const [{id}] = await session().devices.list();
  await ask('DELETE', `/me/devices/${id}?erase=true`, undefined, await tokenOf(MARIA));
  await wakeClosedApp({taskId: 'closed', timeout: false});
  expect([client.getState().ended, phone.tray, phone.triggers.size]).toEqual([false, [], 0]);
});

test('the lock covers what a notification opens, and takes a face only after a prompt', async () => {
  const {sensor} = NativeModules.RNKeychainManager;
  const {lock} = session();
  const setAppState = state =>
    act(async () => {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([event, listener], index) => {
        if (event === 'change' && AppState.addEventListener.mock.results[index].value.remove.mock.calls.length === 0) {
          listener(state);
        }
      });
    });
  phone.allowed = sensor.hasPasscode = true;
  await lock.choosePin('2580');
  render(<Root />);
  await pressId('tab-profile');
  await pressId('open-safety');
  fireEvent.press(await screen.findByText('Open with fingerprint or face'));
  await waitFor(() => expect(lock.getState().biometrics).toBe(true));
  await graceAsksForCompany();
  await act(session().sync.now);
  await waitFor(() => expect(phone.tray).not.toEqual([]));

  sensor.recognises = false;
  await setAppState('background');
  // React's scheduler reads `performance.now` too, and the preset's mock of it cannot be restored.
  const later = jest.spyOn(clock, 'steady').mockReturnValue(clock.steady() + 180_000);
  await setAppState('active');
  later.mockRestore();
  await act(phone.tap);
  expect(screen.getByText('Enter your PIN')).toBeTruthy();
  expect(screen.queryAllByText(/Grace/)).toEqual([]);

  Object.assign(sensor, {hasPasscode: false, recognises: true});
  expect(await lock.tryBiometrics({title: '', cancel: ''})).toBe(false);
  sensor.hasPasscode = true;
  fireEvent.press(screen.getByText('Use fingerprint or face'));
  expect(await screen.findAllByText(/Grace/)).not.toEqual([]);
  expect(screen.queryByTestId('lock')).toBeNull();

  await act(() => Promise.all(Array(10).fill('0000').map(lock.tryPin)));
  expect(await lock.tryBiometrics({title: '', cancel: ''})).toBe(false);
});

test('the link that opened the app on iOS arrives as any other link does', async () => {
  const link = 'returnvisits://visits.example.org/#join=G2Q5STBJ';
  Linking.emit = jest.fn();
  render(<Root link={link} />);
  await screen.findAllByTestId('rv-card');
  expect(Linking.emit.mock.calls).toEqual([['url', {url: link}]]);
});

test('a link fills sign-in in, opened or pasted, and Android’s Back steps out of setup', async () => {
  const valueOf = async id => (await screen.findByTestId(id)).props.value;
  const type = async (id, text) => fireEvent.changeText(await screen.findByTestId(id), text);
  Linking.addEventListener.mockClear();
  const open = url => act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({url})));
  const other = code => `visits.example.org/#join=${code}`;
  render(<Root />);
  await screen.findAllByTestId('rv-card');
  await open(`returnvisits://${other('G2Q5STBJ')}`);
  await screen.findByText('This join link is for another server');
  await act(client.signOut);

  await open(`returnvisits://${other('G2Q5STBJ')}`);
  await screen.findByText(/This link is for a group at .?visits.example.org/);
  expect(await valueOf('server')).toBe('https://visits.example.org');
  await type('server', 'elsewhere.example.org');
  await type('sign-in-join-code', `https://${other('H3R6TUCK')}`);
  await waitFor(async () => expect(await valueOf('server')).toBe('https://visits.example.org'));

  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set<() => unknown>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => (handlers.add(handler), {remove: () => handlers.delete(handler)}));
  const back = () => act(async () => void [...handlers].reverse().some(handler => handler()));
  const {joinCode} = (await ask('GET', '/sync', undefined, await tokenOf(DEMO_SIGN_IN.email))).group;
  await type('server', `Join our group in Return Visits: ${server.url}/#join=${joinCode}`);
  await waitFor(async () => expect(await valueOf('server')).toBe(server.url));
  await type('email', 'newcomer@example.org');
  await pressId('send-code');
  await screen.findByTestId('code');
  await back();
  await pressId('send-code');
  await type('code', DEMO_SIGN_IN.code);
  await pressId('verify');
  await screen.findByText(/overseers can read all your return visits/);
  await back();
  await screen.findByTestId('start-alone');
  android.restore();
});

test('with no account a booked call is reminded of', async () => {
  phone.allowed = true;
  await client.signOut();
  await client.startAlone();
  render(<Root />);
  const fields = {alias: 'Zed', locationText: 'Quay', nextVisitAt: `${addDays(localDay(new Date()), 3)}T18:00`};
  const id = crypto.randomUUID();
  await act(() => session().store.write({op: 'create', entity: 'returnVisit', id, fields}));
  await waitFor(() => expect([...phone.triggers.keys()].join()).toContain(id));
});

test('the choice of appearance reaches the system, the wheel adds one language, and a map ends with its screen', async () => {
  const told = jest.spyOn(Appearance, 'setColorScheme');
  render(<Root />);
  await act(() => client.preferences.set('appearance', 'dark'));
  expect(told).toHaveBeenLastCalledWith('dark');
  await act(() => client.preferences.set('appearance', 'system'));
  expect(told).toHaveBeenLastCalledWith('unspecified');

  const fields = {alias: 'Zebulon', locationText: 'Blue gate', interest: 100, lat: 51.5, lng: -0.12};
  await act(() => session().store.write({op: 'create', entity: 'returnVisit', id: crypto.randomUUID(), fields}));
  fireEvent.press(await screen.findByText('Zebulon'));
  fireEvent.press(await screen.findByText('Show map'));
  await screen.findByText('Hide map');
  await pressId('log-visit');
  await waitFor(() => expect(screen.UNSAFE_queryByType(MapView)).toBeNull());

  screen.unmount();
  render(<Root />);
  const {languages} = session().store.getState().account.me;
  await pressId('tab-profile');
  fireEvent.press(await screen.findByText('Edit my details'));
  await pressId('add-language');
  for (const passed of ['af', 'sq', 'sw']) {
    fireEvent(screen.getByTestId('wheel'), 'valueChange', passed);
  }
  await pressId('wheel-ok');
  await pressId('save');
  await waitFor(() => expect(session().store.getState().account.me.languages).toEqual([...languages, 'sw']));
});

test('the language and the zone are the system’s, not those that the engine started with', async () => {
  getLocales.mockReturnValueOnce([{languageCode: 'tl', languageTag: 'tl-PH'}]);
  await switchLanguage('system');
  expect(spokenLanguage()).toBe('tl');

  // These two are 25 hours apart, so they never share a date.
  const days = [];
  for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    getTimeZone.mockReturnValue(zone);
    const id = crypto.randomUUID();
    await session().store.write({op: 'create', entity: 'returnVisit', id, fields: {alias: zone, locationText: zone}});
    const {records, account} = session().store.getState();
    expect(account.me.timeZone).toBe(zone);
    days.push(records.get(id).rv.createdOn);
  }
  expect(days[0] > days[1]).toBe(true);
});
