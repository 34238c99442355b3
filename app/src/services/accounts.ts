/** The accounts that this phone stores. Each step that a kill cuts short is finished by the next `load`. */
import {withDefaults, type SignIn, type Tokens, type User} from '@rvt/rules';
import type {Account} from '../types';
import type {Platform} from '../types/platform';
import {isAlone} from './alone/fold';
import {copyRecords, takeBackCopies} from './alone/join';
import {DEVICE_KEY_KEY} from './devices';
import {guardKeychain, type Disk} from './storage/disk';
import {ACCOUNT_KEY, folderFor, openFolder, sweepFolders, type Folder} from './storage/folders';
import {DEVICE_KEY, FORMAT, upgrade, type Device} from './storage/formats';
import {createTokenVault, type TokenVault} from './storage/tokenVault';
import {handTo, keepOnlyOwn} from './store/signedOut';
import {openStore, type Store} from './store/store';

/** Names the folder of whoever last signed in and has not signed out. */
const USER_KEY = 'user';
/** Names the folder with no account whose records are being joined to the user's. */
const JOINING_KEY = 'joining';

export interface OpenAccount {
  name: string;
  serverUrl: string;
  folder: Folder;
  store: Store;
  vault: TokenVault;
  /** Opened by a sign-in, not by a start of the app. */
  signedInNow: boolean;
}

export interface Accounts {
  /** With no tokens, the server ended the session, or the user has no account. */
  load: () => Promise<{serverUrl: string; account?: OpenAccount; tokens?: Tokens | null}>;
  /** `joining` names a folder with no account, whose records this account takes over. */
  enter: (serverUrl: string, signIn: SignIn, deviceKey: string, joining?: string) => Promise<OpenAccount>;
  enterAlone: (serverUrl: string) => Promise<OpenAccount>;
  /** Keeps, hidden, what waits for the same user's next sign-in. */
  hide: (account: OpenAccount) => Promise<void>;
  /** Resolves to whether it was the last to be signed in. */
  wipe: (account: {name: string}) => Promise<boolean>;
}

export function createAccounts(disk: Disk, platform: Platform): Accounts {
  const {newId, fixedServerUrl} = platform;
  const keychain = guardKeychain(platform.keychain);
  const clearLeftovers = (): Promise<unknown> => Promise.all([keychain.clear(), sweepFolders(disk)]);

  async function open(serverUrl: string, name: string, signingIn?: User): Promise<OpenAccount> {
    const folder = await openFolder(disk, name);
    const me = signingIn ?? (folder.contents.get(ACCOUNT_KEY) as Account).me;
    const vault = createTokenVault(keychain, name);
    return {name, serverUrl, folder, store: openStore(folder, me), vault, signedInNow: signingIn !== undefined};
  }

  /** No session runs until this is done, so nothing is sent twice. If it fails, the user is alone as before. */
  async function finishJoining(serverUrl: string, name: string, joining: string): Promise<void> {
    const [alone, account] = [await open(serverUrl, joining), await open(serverUrl, name)];
    try {
      await copyRecords(alone, account, platform);
    } catch (error) {
      await takeBackCopies(alone, account);
      await disk.write({[USER_KEY]: joining, [JOINING_KEY]: ''});
      throw error;
    }
    await disk.remove([JOINING_KEY, joining + ACCOUNT_KEY]);
    await sweepFolders(disk);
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
      const joining = await disk.get<string>(JOINING_KEY);
      if (joining) {
        await finishJoining(serverUrl, name, joining);
      }
      const account = await open(serverUrl, name);
      if (isAlone(account.store.replica.account.me)) {
        await clearLeftovers();
        return {serverUrl, account};
      }
      const tokens = await account.vault.read();
      if (!tokens) {
        await keepOnlyOwn(account.store);
      }
      return {serverUrl, account, tokens};
    },
    async enter(serverUrl, {user, ...tokens}, deviceKey, joining) {
      await sweepFolders(disk);
      const name = await folderFor(disk, {serverUrl, email: user.email}, newId);
      await disk.write({[name + DEVICE_KEY_KEY]: deviceKey});
      const account = await open(serverUrl, name, user);
      await handTo(account.store, user);
      await account.vault.write(tokens);
      await disk.write({
        [DEVICE_KEY]: {format: FORMAT, serverUrl} satisfies Device,
        [USER_KEY]: account.name,
        ...(joining && {[JOINING_KEY]: joining}),
      });
      if (!joining) {
        return account;
      }
      await finishJoining(serverUrl, account.name, joining);
      return open(serverUrl, account.name, user);
    },
    async enterAlone(serverUrl) {
      await sweepFolders(disk);
      const name = await folderFor(disk, {serverUrl: '', email: ''}, newId);
      const now = platform.clock.now().toISOString();
      const nobody: User = withDefaults('user', {id: newId(), email: '', createdAt: now, updatedAt: now});
      const account = await open(serverUrl, name, nobody);
      await account.store.replica.save();
      await disk.write({[USER_KEY]: name});
      return account;
    },
    async hide({serverUrl, name}) {
      await keychain.clear();
      await keepOnlyOwn((await open(serverUrl, name)).store);
    },
    async wipe({name}) {
      const wasLast = (await disk.get(USER_KEY)) === name;
      await disk.remove([...(wasLast ? [USER_KEY] : []), name + ACCOUNT_KEY]);
      await (wasLast ? clearLeftovers() : sweepFolders(disk));
      return wasLast;
    },
  };
}
