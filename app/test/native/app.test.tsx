/** The whole app under React Native's own components, against the real server. */
import {phone} from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import {MapView} from '@rnmapbox/maps';
import {addDays, DEMO_SIGN_IN, localDay, localTime} from '@rvt/rules';
import {act, configure, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Linking, NativeModules} from 'react-native';
import App from '../../App';
import * as facts from '../../src/components/rv/RvFacts';
import {client} from '../../src/services';
import {listenForTaps} from '../../src/services/device/push';
import {startDemoServer} from './demoServer';

configure({asyncUtilTimeout: 30_000});
const mapbox = NativeModules.RNMBXModule;

let server;
beforeAll(async () => {
  server = await startDemoServer({MAPBOX_TOKEN: 'pk.test'});
  listenForTaps();
  // Replies from a real server arrive outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterAll(() => server.stop());

beforeEach(() => {
  phone.reset();
  jest.clearAllMocks();
});
afterEach(() => act(client.signOut));

const session = () => client.getState().session;
const records = () => [...session().store.getState().records.values()];
const tap = element => act(async () => void fireEvent.press(element));
const press = async text => tap(await screen.findByText(text));
const pressId = async id => tap(await screen.findByTestId(id));
const type = async (id, text) => {
  const field = await screen.findByTestId(id);
  await act(async () => fireEvent.changeText(field, text));
};
const inboxTab = () => screen.getByTestId('tab-inbox');
const unreadCount = () => Number(/\d+/.exec(inboxTab().props.accessibilityLabel)?.[0] ?? 0);

/** Signs in on the screens, on a phone that has never asked about notifications. */
async function signIn(email) {
  await client.preferences.set('notificationsAsked', false);
  render(<App />);
  await type('server', server.url);
  await type('email', email);
  await pressId('send-code');
  await type('code', DEMO_SIGN_IN.code);
  await pressId('verify');
  await screen.findAllByTestId('rv-card');
}

async function restart() {
  screen.unmount();
  render(<App />);
  await screen.findByTestId('tab-inbox');
}

test('every tab opens, and a pin dropped on the map reaches the server', async () => {
  await signIn(DEMO_SIGN_IN.email);
  for (const tab of ['overseer', 'profile', 'visits']) {
    await pressId(`tab-${tab}`);
    expect(screen.getByTestId(`tab-${tab}`)).toBeSelected();
  }
  await pressId('add-rv');
  await type('alias', 'Zebulon');
  await pressId('more');

  Geolocation.getCurrentPosition.mockImplementation((_, refuse) => refuse({code: 1}));
  await press('Use my location');
  await screen.findByText(/is not allowed to use your location/);

  expect(mapbox.setAccessToken).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  await press('Show map');
  await screen.findByText('Hide map');
  expect(mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);

  let lateFix;
  Geolocation.getCurrentPosition.mockImplementation(found => (lateFix = found));
  await press('Use my location');
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(MapView), 'press', {geometry: {coordinates: [-0.1275, 51.5075]}}),
  );
  await act(async () => lateFix({coords: {latitude: 1, longitude: 2, accuracy: 5}}));
  await pressId('save');

  await screen.findByTestId('log-visit');
  expect(screen.getByTestId('pin')).toHaveTextContent('51.50750, -0.12750', {exact: false});
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  await act(session().sync.now);
  expect(records().find(({rv}) => rv.alias === 'Zebulon')).toMatchObject({
    pending: false,
    rv: {lat: 51.5075, lng: -0.1275},
  });
});

test('Not home in the Plan is counted in the Month', async () => {
  await signIn('grace@example.org');
  await pressId('view-plan');
  await pressId('toggle-month');
  await pressId(`day-${localDay(new Date())}`);
  await tap((await screen.findAllByTestId('not-home'))[0]);
  await screen.findByTestId('another-day');

  await pressId('view-month');
  await pressId('month-notHome');
  expect(await screen.findByTestId('month-people')).toHaveTextContent(/Amélie1 time/);
  await press('Undo');
  await waitFor(() => expect(screen.getByTestId('month-people')).not.toHaveTextContent(/Amélie/));
});

test('a visit is logged through the phone’s own picker and calendar', async () => {
  await signIn('grace@example.org');
  fireEvent.press(screen.getAllByTestId('rv-alias')[0]);
  await pressId('log-visit');
  await type('topic', 'Left a note');
  await pressId('outcome');
  await act(async () => fireEvent(screen.getByTestId('wheel'), 'valueChange', 'not_home'));
  await pressId('wheel-ok');
  await pressId('nextVisitAt');
  await pressId(`day-${localDay(new Date())}`);
  await pressId('save');

  await screen.findByText('Not home · Left a note');
  await act(session().sync.now);
  expect(records().find(({visits}) => visits.some(({topic}) => topic === 'Left a note'))).toMatchObject({
    pending: false,
    rv: {nextVisitAt: localDay(new Date())},
  });
});

test('each Inbox item is announced once, in no householder’s words, and a tap opens the Inbox', async () => {
  await signIn(DEMO_SIGN_IN.email);
  // The dormant and the inactive are two items, and share one notification.
  const announced = unreadCount() - 1;
  expect(announced).toBeGreaterThan(3);
  await waitFor(() => expect(phone.raised).toHaveLength(announced));
  expect(phone.timesAsked).toBe(1);
  for (const {rv} of records()) {
    expect(JSON.stringify(phone.raised)).not.toContain(rv.alias);
    expect(JSON.stringify(phone.raised)).not.toContain(rv.locationText);
  }

  await restart();
  await act(session().sync.now);
  fireEvent.press(screen.getAllByTestId('rv-alias')[0]);
  await screen.findByTestId('log-visit');
  await act(phone.tap);
  await waitFor(() => expect(inboxTab()).toBeSelected());
  await waitFor(() => expect(phone.tray).toEqual([]));
  expect(phone.raised).toHaveLength(announced);
});

test('a tap that starts the app opens the Inbox, however the phone delivers it', async () => {
  await signIn('samuel@example.org');
  phone.launchedBy = {id: 'on Android'};
  await restart();
  await waitFor(() => expect(inboxTab()).toBeSelected());

  screen.unmount();
  await phone.tap();
  render(<App />);
  await waitFor(() => expect(inboxTab()).toBeSelected());

  await restart();
  expect(inboxTab()).not.toBeSelected();
});

test('signing out takes the notifications back', async () => {
  await signIn('maria@example.org');
  await waitFor(() => expect(phone.tray).not.toEqual([]));
  await act(client.signOut);
  await waitFor(() => expect(phone.tray).toEqual([]));
});

test('after a refusal the Inbox is as full, and Profile points to the settings; before any question, it asks', async () => {
  phone.willAllow = false;
  await signIn('maria@example.org');
  await pressId('tab-profile');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(unreadCount()).toBeGreaterThan(0);
  expect(phone.raised).toEqual([]);

  await act(() => client.preferences.set('notificationsAsked', false));
  expect(screen.queryByText('Open settings')).toBeNull();
  phone.willAllow = true;
  await press('Turn on notifications');
  await screen.findByText(/This phone tells you/);
});

test('reminders follow the booked calls, name nobody, open the record, and go at sign-out', async () => {
  await signIn('grace@example.org');
  const {rv} = records().find(record => record.rv.holderId === session().userId && record.rv.status !== 'archived');
  const day = addDays(localDay(new Date()), 200);
  const edit = fields => act(() => session().store.write({op: 'update', entity: 'returnVisit', id: rv.id, fields}));
  const onThatDay = () =>
    [...phone.triggers.values()].filter(({at}) => localDay(new Date(at)) === day).sort((a, b) => a.at - b.at);
  const expectTimes = times =>
    waitFor(() => expect(onThatDay().map(({at}) => localTime(new Date(at)).slice(11))).toEqual(times));

  await edit({nextVisitAt: `${day}T18:00`, nextTopic: 'Psalm 37'});
  await expectTimes(['07:30', '17:00']);
  for (const text of [rv.alias, rv.locationText, 'Psalm 37']) {
    expect(JSON.stringify([...phone.triggers.values()])).not.toContain(text);
  }
  await edit({nextVisitAt: `${day}T10:30`});
  await expectTimes(['07:30', '09:30']);

  phone.tray.push(onThatDay()[0]);
  await act(phone.tap);
  expect(await screen.findByRole('tab', {name: 'Plan'})).toBeSelected();
  phone.tray.push(onThatDay()[1]);
  await act(phone.tap);
  expect(await screen.findByTestId('next-time')).toHaveTextContent('Psalm 37', {exact: false});

  await act(() => client.preferences.set('reminders', false));
  await expectTimes([]);
  await act(() => client.preferences.set('reminders', true));
  await expectTimes(['07:30', '09:30']);
  await act(client.signOut);
  await waitFor(() => expect(phone.triggers.size).toBe(0));
});

test('a screen that throws offers a way back to the list', async () => {
  await signIn('maria@example.org');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(facts, 'RvFacts').mockImplementation(() => {
    throw new Error('broken');
  });
  fireEvent.press(screen.getAllByTestId('rv-alias')[0]);
  await press('Back to my visits');
  expect(await screen.findAllByTestId('rv-card')).not.toEqual([]);
  broken.mockRestore();
  quiet.mockRestore();
});
