import Geolocation, {type GeolocationError, type GeolocationResponse} from '@react-native-community/geolocation';
import type {Pin} from '@rvt/rules';
import {Platform} from 'react-native';
import {mayLocate} from './locationPermission';

export type Fix = {pin: Pin; withinMetres: number} | {problem: 'denied' | 'unavailable'};

type Reading = GeolocationResponse | Pick<GeolocationError, 'code'>;

const PERMISSION_DENIED = 1;
const TIMED_OUT = 3;
const TIMEOUT_MS = 20_000;
/** An older position could be the last door's. */
const FRESH_MS = 5_000;

const read = (enableHighAccuracy: boolean): Promise<Reading> =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(resolve, resolve, {enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: 0}),
  );

async function readPreciseOrRough(): Promise<Reading> {
  const precise = await read(true);
  // Android's precise provider is GPS alone, which fails indoors and when only an approximate location was allowed.
  return 'code' in precise && precise.code !== PERMISSION_DENIED ? read(false) : precise;
}

const isStale = (reading: Reading): boolean => 'timestamp' in reading && Date.now() - reading.timestamp > FRESH_MS;

/** iOS answers first with the position that it remembers, whatever `maximumAge` says, and the library then stops. */
function waitForFresh(): Promise<Reading> {
  return new Promise(resolve => {
    const end = (reading: Reading): void => {
      clearTimeout(timer);
      Geolocation.clearWatch(watch);
      resolve(reading);
    };
    const timer = setTimeout(() => end({code: TIMED_OUT}), TIMEOUT_MS);
    const watch = Geolocation.watchPosition(
      position => isStale(position) || end(position),
      // Any other error means that iOS is still looking.
      error => error.code === PERMISSION_DENIED && end(error),
      {enableHighAccuracy: true, distanceFilter: 0},
    );
  });
}

/** Asks for permission the first time. */
export async function locate(): Promise<Fix> {
  const first = (await mayLocate()) ? await readPreciseOrRough() : {code: PERMISSION_DENIED};
  const reading = Platform.OS === 'ios' && isStale(first) ? await waitForFresh() : first;
  if ('code' in reading) {
    return {problem: reading.code === PERMISSION_DENIED ? 'denied' : 'unavailable'};
  }
  const {latitude, longitude, accuracy} = reading.coords;
  return {pin: {lat: latitude, lng: longitude}, withinMetres: accuracy};
}
