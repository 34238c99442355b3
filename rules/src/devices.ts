import type {Instant} from './model.ts';

/** A secret that a device makes for one account. It outlasts the session, and opens nothing but the order to erase. */
export const DEVICE_KEY_HEADER = 'device-key';
/** What the platform calls itself, percent-encoded. Without it, the name comes from `User-Agent`. */
export const DEVICE_NAME_HEADER = 'device-name';

export interface Device {
  id: string;
  /** Empty when the device has not said. */
  name: string;
  lastSeenAt: Instant;
  current: boolean;
  /** `erasing` until the device says that it has done so. */
  state: 'signedIn' | 'signedOut' | 'erasing' | 'erased';
}

/** `POST /auth/device`. An unknown key gets `none`, as does a device that is merely signed out. */
export interface DeviceOrder {
  order: 'erase' | 'none';
}
