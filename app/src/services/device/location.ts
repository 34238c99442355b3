import Geolocation from '@react-native-community/geolocation';
import type {Pin} from '@rvt/rules';

export type Fix = {pin: Pin; withinMetres: number} | {problem: 'denied' | 'unavailable'};

const PERMISSION_DENIED = 1;
const TIMEOUT_MS = 20_000;

const position = (enableHighAccuracy: boolean): Promise<Fix> =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({pin: {lat: coords.latitude, lng: coords.longitude}, withinMetres: coords.accuracy}),
      ({code}) => resolve({problem: code === PERMISSION_DENIED ? 'denied' : 'unavailable'}),
      // A remembered position would be the last door's.
      {enableHighAccuracy, timeout: TIMEOUT_MS, maximumAge: 0},
    ),
  );

/** Asks for permission the first time. */
export async function locate(): Promise<Fix> {
  const precise = await position(true);
  // Android's precise provider is GPS alone, which fails indoors and when only an approximate location was allowed.
  return 'problem' in precise && precise.problem === 'unavailable' ? position(false) : precise;
}
