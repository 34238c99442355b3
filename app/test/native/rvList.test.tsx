/** The list on the real store, driven by the events that only a phone sends. */
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {AccessibilityInfo} from 'react-native';
import {DialogProvider} from '../../src/components/dialog/DialogProvider';
import {UndoProvider} from '../../src/components/undo/UndoProvider';
import {ClientContext} from '../../src/context/ClientContext';
import {SessionProvider} from '../../src/context/SessionContext';
import {VisitsScreen} from '../../src/screens/main/VisitsScreen';
import {createCell} from '../../src/services/observable';
import {clock} from '../../src/services/platform/clock';
import {createDisk} from '../../src/services/storage/disk';
import {openFolder} from '../../src/services/storage/folders';
import {createPreferences} from '../../src/services/storage/preferences';
import {createLocalActions} from '../../src/services/store/localActions';
import {openStore} from '../../src/services/store/store';
import {ordinal} from '../../src/utils/ordinal';

jest.useFakeTimers();
const Stack = createNativeStackNavigator();

/** Thanh at 75% above Rosa at 50%, on a phone with no signal. */
async function openList(phase = 'offline') {
  const storage = createAsyncStorage(randomUUID());
  const folder = await openFolder(createDisk(storage), 'anna ');
  const me = {id: randomUUID(), timeZone: clock.timeZone(), groupId: null};
  const parts = openStore(folder, me);
  const store = createLocalActions(parts, {clock, newId: randomUUID}, () => {});
  for (const [alias, interest] of Object.entries({Thanh: 75, Rosa: 50})) {
    const fields = {alias, interest, locationText: 'Riverside'};
    await store.write({op: 'create', entity: 'returnVisit', id: randomUUID(), fields});
  }
  const sync = createCell({phase, hasPulled: true});
  const session = {
    userId: me.id,
    store,
    sync,
    preferences: createPreferences(folder),
  };
  render(
    <ClientContext value={{preferences: createPreferences(folder)}}>
      <DialogProvider>
        <SessionProvider session={session}>
          <NavigationContainer>
            <UndoProvider>
              <Stack.Navigator>
                <Stack.Screen name="Visits" component={VisitsScreen} />
              </Stack.Navigator>
            </UndoProvider>
          </NavigationContainer>
        </SessionProvider>
      </DialogProvider>
    </ClientContext>,
  );
  await wait(100);
  return {storage, parts, ...session};
}

/** In steps, so that each timer's render can start the next timer. */
async function wait(ms: number) {
  for (let left = ms; left > 0; left -= 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}
const names = () => screen.getAllByTestId('rv-alias').map(name => name.props.children);
const levelOfSecond = (level: number) => within(screen.getAllByTestId('rv-card')[1]).getByTestId(`interest-${level}`);
const tap = element => act(async () => fireEvent.press(element));

test('a tap is announced, holds the list for a second, and has re-sorted it by three', async () => {
  await openList();
  await tap(levelOfSecond(100));
  await wait(100);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Rosa is now 100%');
  await wait(900);
  expect(names()).toEqual(['Thanh', 'Rosa']);
  await wait(2000);
  expect(names()).toEqual(['Rosa', 'Thanh']);

  await tap(screen.getByText('Undo'));
  await wait(100);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Rosa is back at 50%');
  await wait(2900);
  expect(names()).toEqual(['Thanh', 'Rosa']);
});

test('Undo after quick taps on one card returns to where they began, and after a pause to the last level', async () => {
  await openList();
  for (const [pause, undoneTo] of [
    [300, 50],
    [4000, 25],
  ]) {
    await tap(levelOfSecond(25));
    await wait(pause);
    await tap(levelOfSecond(75));
    await wait(100);
    await tap(screen.getByText('Undo'));
    await wait(3000);
    expect(levelOfSecond(undoneTo)).toBeChecked();
  }
});

test('a drag holds the list although the scroll view has cancelled its touch', async () => {
  await openList();
  await tap(levelOfSecond(100));
  const list = screen.getByTestId('rv-list');
  fireEvent(list, 'touchStart', {nativeEvent: {changedTouches: [{pageY: 300}]}});
  fireEvent(list, 'scrollBeginDrag', {nativeEvent: {}});
  fireEvent(list, 'touchCancel', {nativeEvent: {}});
  await wait(5000);
  expect(names()).toEqual(['Thanh', 'Rosa']);

  fireEvent(list, 'scrollEndDrag', {nativeEvent: {}});
  await wait(3000);
  expect(names()).toEqual(['Rosa', 'Thanh']);
});

test('a tap that cannot be saved is taken back, and the user is told', async () => {
  const {storage} = await openList();
  storage.setMany = () => Promise.reject(new Error('disk full'));
  await tap(levelOfSecond(100));
  await wait(3000);
  expect(screen.getByText(/could not save/)).toBeOnTheScreen();
  expect(screen.queryByTestId('toast', {includeHiddenElements: true})).toBeNull();
  expect(levelOfSecond(50)).toBeChecked();
});

test('places are spelt without Intl.PluralRules', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 102, 113].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 102nd 113th',
  );
});

test('the header stops saying "Synced" in the very frame of a write', async () => {
  const {parts, store} = await openList('idle');
  await act(async () => {
    await parts.outbox.remove(parts.outbox.entries);
    parts.publish();
  });
  await wait(100);
  expect(screen.getByTestId('sync-indicator')).toHaveAccessibleName('Synced');
  const fields = {alias: 'Piet', locationText: 'Hillside'};
  await act(() => store.write({op: 'create', entity: 'returnVisit', id: randomUUID(), fields}));
  expect(screen.getByTestId('sync-indicator')).toHaveAccessibleName(/pending/);
});
