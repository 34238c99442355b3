/** How this phone is known to a server, for one account, and the user's list of their devices. */
import {DEVICE_KEY_HEADER, DEVICE_NAME_HEADER, type Device} from '@rvt/rules';
import type {Platform} from '../types/platform';
import type {Devices} from '../types/services';
import type {Call} from './http/call';
import type {Folder} from './storage/folders';

export const DEVICE_KEY_KEY = 'deviceKey';

export const deviceHeaders = ({deviceName}: Platform, key: string): Record<string, string> => ({
  [DEVICE_KEY_HEADER]: key,
  ...(deviceName && {[DEVICE_NAME_HEADER]: encodeURIComponent(deviceName)}),
});

/** A sign-in under 1.0.0 made no key. One is stored before the server first sees it, since the server takes no second. */
export function identifyWith(platform: Platform, folder: Folder): () => Promise<Record<string, string>> {
  let key = folder.contents.get(DEVICE_KEY_KEY) as string | undefined;
  return async () => {
    if (key === undefined) {
      const made = platform.newId();
      await folder.write({[DEVICE_KEY_KEY]: made});
      key = made;
    }
    return deviceHeaders(platform, key);
  };
}

/** These do not wait for the queue, so that nothing stands between the user and a lost phone. */
export function createDevices(call: Call): Devices {
  return {
    list: async () => (await call<{devices: Device[]}>({method: 'GET', url: '/me/devices', expect: 'devices'})).devices,
    signOut: id => call({method: 'DELETE', url: `/me/devices/${id}`}),
    erase: id => call({method: 'DELETE', url: `/me/devices/${id}`, params: {erase: true}}),
  };
}

/** Ends the session, and leaves this device on the list. */
export async function stayListed(call: Call): Promise<void> {
  const devices = createDevices(call);
  await devices.signOut((await devices.list()).find(device => device.current)!.id);
}
