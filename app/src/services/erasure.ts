/** An account whose session has ended waits on the phone, hidden. Its server is asked whether it is to be erased. */
import {tidyEmail, type DeviceOrder} from '@rvt/rules';
import type {Platform} from '../types/platform';
import {DEVICE_KEY_KEY} from './devices';
import {createCall} from './http/call';
import type {SessionKeeper} from './sessionKeeper';
import type {Disk} from './storage/disk';
import {ACCOUNT_KEY, OWNER_KEY, folderOf, type Owner} from './storage/folders';

const ASK_EVERY_MS = 60_000;

interface KeyedAccount extends Owner {
  name: string;
  deviceKey: string;
}

export interface Erasures {
  /** Asks about each hidden account now, and again for as long as any waits. It never rejects. */
  heed: () => Promise<void>;
  /** Wipes an account, and tells its server so. */
  erase: (account: KeyedAccount) => Promise<void>;
  /** Undefined for a sign-in under 1.0.0 that has yet to make its key. */
  openAccount: () => Promise<KeyedAccount | undefined>;
  /** The key of the account that waits here for this user. Signing in is no way round an order to erase it. */
  keyToResume: (owner: Owner) => Promise<string | undefined>;
}

async function keyedAccounts(disk: Disk): Promise<KeyedAccount[]> {
  const keys = await disk.keys();
  const names = keys.filter(key => key === folderOf(key) + ACCOUNT_KEY).map(folderOf);
  const stored = await disk.read(names.flatMap(name => [name + OWNER_KEY, name + DEVICE_KEY_KEY]));
  return names.flatMap(name => {
    const deviceKey = stored.get(name + DEVICE_KEY_KEY) as string | undefined;
    return deviceKey ? [{...(stored.get(name + OWNER_KEY) as Owner), name, deviceKey}] : [];
  });
}

export function createErasures(platform: Platform, disk: Disk, keeper: SessionKeeper): Erasures {
  const {clock, connected, foreground, reportError} = platform;
  const isOpen = ({name}: KeyedAccount): boolean => name === keeper.current?.account.name;
  let cancelTimer: (() => void) | undefined;
  let anyWaits = false;

  /** Only this one answer erases anything. Without an answer it rejects. */
  async function isToErase({serverUrl, deviceKey}: KeyedAccount): Promise<boolean> {
    const request = {method: 'POST', url: '/auth/device', data: {deviceKey}, expect: 'order'} as const;
    return (await createCall(platform, serverUrl)<DeviceOrder>(request)).order === 'erase';
  }

  async function erase(account: KeyedAccount): Promise<void> {
    await keeper.erase(account);
    const call = createCall(platform, account.serverUrl);
    // Nothing is left to try again with. If this is lost, the user's list goes on saying that the device is waiting.
    call({method: 'POST', url: '/auth/device/erased', data: {deviceKey: account.deviceKey}}).catch(() => undefined);
  }

  async function eraseIfOrdered(account: KeyedAccount): Promise<void> {
    if (await isToErase(account).catch(() => false)) {
      await keeper.inTurn(erase, account).catch(reportError);
    }
  }

  async function heed(): Promise<void> {
    // Unreadable storage is reported where it is opened, and may be readable next time.
    const hidden = (await keyedAccounts(disk).catch(() => undefined))?.filter(account => !isOpen(account));
    anyWaits = hidden?.length !== 0;
    cancelTimer?.();
    cancelTimer = anyWaits && foreground.getState() ? clock.after(ASK_EVERY_MS, heed) : undefined;
    await Promise.all((hidden ?? []).map(eraseIfOrdered));
  }

  for (const source of [connected, foreground]) {
    source.subscribe(() => void (anyWaits && source.getState() && heed()));
  }

  return {
    heed,
    erase,
    openAccount: async () => (await keyedAccounts(disk)).find(isOpen),
    async keyToResume({serverUrl, email}) {
      const waiting = (await keyedAccounts(disk)).find(
        account => account.serverUrl === serverUrl && tidyEmail(account.email) === tidyEmail(email),
      );
      if (waiting && (await isToErase(waiting))) {
        await erase(waiting);
        return undefined;
      }
      return waiting?.deviceKey;
    },
  };
}
