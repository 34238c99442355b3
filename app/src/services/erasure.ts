/** An account whose session has ended waits on the phone, hidden. Its server is asked whether it is to be erased. */
import type {DeviceOrder} from '@rvt/rules';
import type {Platform} from '../types/platform';
import {DEVICE_KEY_KEY} from './devices';
import {createCall} from './http/call';
import type {Disk} from './storage/disk';
import {ACCOUNT_KEY, OWNER_KEY, folderOf, type Owner} from './storage/folders';

const ASK_EVERY_MS = 60_000;

export interface KeyedAccount extends Owner {
  name: string;
  deviceKey: string;
}

export async function keyedAccounts(disk: Disk): Promise<KeyedAccount[]> {
  const keys = await disk.keys();
  const names = keys.filter(key => key === folderOf(key) + ACCOUNT_KEY).map(folderOf);
  const stored = await disk.read(names.flatMap(name => [name + OWNER_KEY, name + DEVICE_KEY_KEY]));
  return names.flatMap(name => {
    const deviceKey = stored.get(name + DEVICE_KEY_KEY) as string | undefined;
    return deviceKey ? [{...(stored.get(name + OWNER_KEY) as Owner), name, deviceKey}] : [];
  });
}

/** Only this one answer erases anything. Without an answer it rejects. */
export async function isToErase(platform: Platform, {serverUrl, deviceKey}: KeyedAccount): Promise<boolean> {
  const request = {method: 'POST', url: '/auth/device', data: {deviceKey}, expect: 'order'} as const;
  return (await createCall(platform, serverUrl)<DeviceOrder>(request)).order === 'erase';
}

/** Nothing is left to try again with. If this is lost, the user's list goes on saying that the device is waiting. */
export function tellOfErasure(platform: Platform, {serverUrl, deviceKey}: KeyedAccount): void {
  createCall(
    platform,
    serverUrl,
  )({method: 'POST', url: '/auth/device/erased', data: {deviceKey}}).catch(() => undefined);
}

/** Returns a function that asks at once. It is asked again for as long as any account waits, and never rejects. */
export function listenForErasures(
  platform: Platform,
  waiting: () => Promise<KeyedAccount[]>,
  erase: (account: KeyedAccount) => Promise<void>,
): () => Promise<void> {
  const {clock, connected, foreground, reportError} = platform;
  let cancelTimer: (() => void) | undefined;
  let anyWaits = false;

  async function heed(account: KeyedAccount): Promise<void> {
    if (await isToErase(platform, account).catch(() => false)) {
      await erase(account).catch(reportError);
    }
  }

  async function ask(): Promise<void> {
    // Unreadable storage is reported where it is opened, and may be readable next time.
    const accounts = await waiting().catch(() => undefined);
    anyWaits = accounts?.length !== 0;
    cancelTimer?.();
    cancelTimer = anyWaits && foreground.getState() ? clock.after(ASK_EVERY_MS, ask) : undefined;
    await Promise.all((accounts ?? []).map(heed));
  }

  for (const source of [connected, foreground]) {
    source.subscribe(() => void (anyWaits && source.getState() && ask()));
  }
  return ask;
}
