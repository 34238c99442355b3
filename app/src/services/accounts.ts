/** The accounts that this phone stores. Each step that a kill cuts short is finished by the next `load`. */
import type {SignIn, Tokens, User} from '@rvt/rules';
import type {Account} from '../types';
import type {Platform} from '../types/platform';
import {guardKeychain, type Disk} from './storage/disk';
import {ACCOUNT_KEY, folderFor, openFolder, sweepFolders, type Folder} from './storage/folders';
import {DEVICE_KEY, FORMAT, upgrade, type Device} from './storage/formats';
import {createTokenVault, type TokenVault} from './storage/tokenVault';
import {handTo, keepOnlyOwn} from './store/signedOut';
import {openStore, type Store} from './store/store';

/** Names the folder of whoever last signed in and has not signed out. */
const USER_KEY = 'user';

export interface OpenAccount {
  name: string;
  serverUrl: string;
  folder: Folder;
  store: Store;
  vault: TokenVault;
}

export interface Accounts {
  /** An account with no tokens is one whose session the server ended. */
  load: () => Promise<{serverUrl: string; account?: OpenAccount; tokens?: Tokens | null}>;
  enter: (serverUrl: string, signIn: SignIn) => Promise<OpenAccount>;
  /** Keeps, hidden, what waits for the same user's next sign-in. */
  hide: (account: OpenAccount) => Promise<void>;
  wipe: (account: OpenAccount) => Promise<void>;
}

export function createAccounts(disk: Disk, platform: Platform): Accounts {
  const {newId, fixedServerUrl} = platform;
  const keychain = guardKeychain(platform.keychain);
  const clearLeftovers = (): Promise<unknown> => Promise.all([keychain.clear(), sweepFolders(disk)]);

  async function open(serverUrl: string, name: string, signingIn?: User): Promise<OpenAccount> {
    const folder = await openFolder(disk, name);
    const me = signingIn ?? (folder.contents.get(ACCOUNT_KEY) as Account).me;
    return {name, serverUrl, folder, store: openStore(folder, me), vault: createTokenVault(keychain, name)};
  }

  return {
    async load() {
      const device = (await disk.get<Device>(DEVICE_KEY)) ?? {format: 1};
      await upgrade(device, {disk, keychain, newId});
      const serverUrl = device.serverUrl ?? fixedServerUrl ?? '';
      const name = await disk.get<string>(USER_KEY);
      if (name === undefined) {
        // The iOS keychain outlives an uninstall, and a sign-out may have been cut short.
        await clearLeftovers();
        return {serverUrl};
      }
      const account = await open(serverUrl, name);
      const tokens = await account.vault.read();
      if (!tokens) {
        await keepOnlyOwn(account.store);
      }
      return {serverUrl, account, tokens};
    },
    async enter(serverUrl, {user, ...tokens}) {
      await sweepFolders(disk);
      const account = await open(serverUrl, await folderFor(disk, {serverUrl, email: user.email}, newId), user);
      await handTo(account.store, user);
      await disk.write({[DEVICE_KEY]: {format: FORMAT, serverUrl} satisfies Device, [USER_KEY]: account.name});
      await account.vault.write(tokens);
      return account;
    },
    async hide({serverUrl, name}) {
      await keychain.clear();
      await keepOnlyOwn((await open(serverUrl, name)).store);
    },
    async wipe({name}) {
      await disk.remove([USER_KEY, name + ACCOUNT_KEY]);
      await clearLeftovers();
    },
  };
}
