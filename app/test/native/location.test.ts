import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {locate} from '../../src/services/device/location';

const at = (latitude, secondsAgo = 0) => ({
  coords: {latitude, longitude: 2, accuracy: 5},
  timestamp: Date.now() - secondsAgo * 1000,
});
const here = {pin: {lat: 1, lng: 2}, withinMetres: 5};

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('on iOS, which first answers with the last door’s position', () => {
  async function startLocating() {
    Geolocation.getCurrentPosition.mockImplementation(found => found(at(9, 60)));
    Geolocation.watchPosition.mockReturnValue(7);
    const fix = locate();
    await jest.advanceTimersByTimeAsync(0);
    const [found, failed] = Geolocation.watchPosition.mock.lastCall;
    found(at(9, 60));
    return {fix, found, failed};
  }

  test('the pin is the first fresh one', async () => {
    const {fix, found, failed} = await startLocating();
    failed({code: 2});
    found(at(1));
    expect(await fix).toEqual(here);
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  });

  test('with no fresh one there is no pin, and the looking stops', async () => {
    const {fix} = await startLocating();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await fix).toEqual({problem: 'unavailable'});
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  });
});

describe('on Android', () => {
  const {ACCESS_COARSE_LOCATION: rough, ACCESS_FINE_LOCATION: precise} = PermissionsAndroid.PERMISSIONS;

  /** Returns the question put to the user, whether by the app or by the library. */
  function userAllows(...allowed) {
    jest.replaceProperty(Platform, 'OS', 'android');
    let granted = [];
    const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async wanted => {
      granted = allowed;
      return Object.fromEntries(wanted.map(name => [name, granted.includes(name) ? 'granted' : 'denied']));
    });
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async name => granted.includes(name));
    // As GeolocationModule.java and AndroidLocationManager.java do.
    Geolocation.getCurrentPosition.mockImplementation(async (found, failed, {enableHighAccuracy}) => {
      if (!Geolocation.setRNConfiguration.mock.lastCall?.[0].skipPermissionRequests && !granted.includes(precise)) {
        await ask([rough, precise]);
      }
      return granted.includes(enableHighAccuracy ? precise : rough) ? found(at(1)) : failed({code: 2});
    });
    return ask;
  }

  test('someone who allows only an approximate location is asked once', async () => {
    const ask = userAllows(rough);
    expect([await locate(), await locate()]).toEqual([here, here]);
    expect(ask).toHaveBeenCalledTimes(1);
  });

  test('a refusal is told as one', async () => {
    const ask = userAllows();
    expect(await locate()).toEqual({problem: 'denied'});
    expect(ask).toHaveBeenCalledTimes(1);
  });
});
