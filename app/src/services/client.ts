/** Who is signed in on this phone, and the ways in and out. */
import type {PublicConfig, SignIn, Tokens, User} from '@rvt/rules';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import type {Account} from '../types';
import type {Platform} from '../types/platform';
import type {AuthState, Client, Session} from '../types/services';
import {Failure} from './failure';
import {createCall} from './http/call';
import {serverUrlFrom} from './http/serverUrl';
import {createCell} from './observable';
import {startSession, type OpenAccount, type RunningSession} from './session';
import {createDisk, guardKeychain} from './storage/disk';
import {ACCOUNT_KEY, folderName, openFolder, sweepFolders} from './storage/folders';
import {PREFERENCES_KEY, createPreferences} from './storage/preferences';
import {createTokenVault} from './storage/tokenVault';
import {handTo, keepOnlyOwn} from './store/signedOut';
import {openStore} from './store/store';

const FORMAT = 1;
const DEVICE_KEY = 'device';
const USER_KEY = 'user';
const CONFIG_KEY = 'config';

interface Device {
  format: number;
  serverUrl: string;
}

interface SignedIn extends RunningSession {
  name: string;
  serverUrl: string;
  /** The `lastActivity` before a deletion that got no answer. */
  mayBeDeletedAfter?: string;
}

/** Changes with a sync, which shows that the account lives, and with a write, which shows that it is still wanted. */
const lastActivity = ({sync, store}: Session): string =>
  `${sync.getState().lastSyncedAt} ${store.getState().queue.at(-1)?.changeId}`;

export function createClient(platform: Platform): Client {
  const disk = createDisk(platform.storage);
  const keychain = guardKeychain(platform.keychain);
  const auth = createCell<AuthState>({phase: 'opening'});
  const config = createCell<PublicConfig | null>(null);
  const preferences = createPreferences(disk);
  /** Opening, signing in and signing out each finish before the next begins. */
  const inTurn = pLimit(1);
  let current: SignedIn | undefined;

  async function refreshConfig(serverUrl: string): Promise<void> {
    const call = createCall(platform.http, serverUrl);
    const latest = await call<PublicConfig>({method: 'GET', url: '/config', expect: 'sentryDsn'}).catch(() => null);
    if (latest && !isEqual(latest, config.getState())) {
      config.set(latest);
      await disk.write({[CONFIG_KEY]: latest}).catch(platform.reportError);
    }
  }

  async function openAccount(serverUrl: string, name: string, signingIn?: User): Promise<OpenAccount> {
    const folder = await openFolder(disk, name);
    const me = signingIn ?? (folder.contents.get(ACCOUNT_KEY) as Account).me;
    return {serverUrl, folder, store: openStore(folder, me), vault: createTokenVault(keychain, name)};
  }

  function begin(account: OpenAccount, name: string, tokens: Tokens): void {
    const {serverUrl} = account;
    const running = startSession(platform, account, tokens, () => void inTurn(() => endByServer(running)));
    current = {...running, name, serverUrl};
    auth.set({phase: 'signedIn', session: running.session, serverUrl});
  }

  /** A step that fails here is finished by the next `open`. */
  async function endByServer({session}: RunningSession): Promise<void> {
    if (current?.session !== session) {
      return;
    }
    if (current.mayBeDeletedAfter === lastActivity(session)) {
      return wipe().catch(platform.reportError);
    }
    const {stop, serverUrl, name} = current;
    current = undefined;
    await stop();
    try {
      await keychain.clear();
      await keepOnlyOwn((await openAccount(serverUrl, name)).store);
    } catch (error) {
      platform.reportError(error);
    }
    auth.set({phase: 'signedOut', ended: true, serverUrl});
  }

  /** Removes the current account from the phone. One removal decides it, and the next `open` can do the rest. */
  async function wipe(): Promise<void> {
    if (!current) {
      return;
    }
    const {stop, serverUrl, name} = current;
    current = undefined;
    await stop();
    try {
      await disk.remove([USER_KEY, name + ACCOUNT_KEY]);
      await Promise.all([keychain.clear(), sweepFolders(disk)]);
    } catch (error) {
      auth.set({phase: 'unreadable'});
      throw error;
    }
    auth.set({phase: 'signedOut', ended: false, serverUrl});
  }

  /** Returns the server that the phone last used. */
  async function load(): Promise<string> {
    const stored = await disk.read([DEVICE_KEY, USER_KEY, CONFIG_KEY, PREFERENCES_KEY]);
    const device = stored.get(DEVICE_KEY) as Device | undefined;
    if (device && device.format !== FORMAT) {
      throw new Failure('storage');
    }
    preferences.load(stored);
    config.set((stored.get(CONFIG_KEY) as PublicConfig | undefined) ?? null);
    const serverUrl = device?.serverUrl ?? platform.fixedServerUrl ?? '';
    const name = stored.get(USER_KEY) as string | undefined;
    if (name === undefined) {
      // The iOS keychain outlives an uninstall, and a sign-out may have been cut short.
      await Promise.all([keychain.clear(), sweepFolders(disk)]);
      auth.set({phase: 'signedOut', ended: false, serverUrl});
      return serverUrl;
    }
    const account = await openAccount(serverUrl, name);
    const tokens = await account.vault.read();
    if (tokens) {
      begin(account, name, tokens);
    } else {
      await keepOnlyOwn(account.store);
      auth.set({phase: 'signedOut', ended: true, serverUrl});
    }
    return serverUrl;
  }

  async function open(): Promise<void> {
    if (!['opening', 'unreadable'].includes(auth.getState().phase)) {
      return;
    }
    try {
      const serverUrl = await load();
      if (serverUrl) {
        void refreshConfig(serverUrl);
      }
    } catch (error) {
      platform.reportError(error);
      auth.set({phase: 'unreadable'});
    }
  }

  async function signIn(serverUrl: string, data: {email: string; code: string}): Promise<void> {
    // A second tap on the button finds the first one's session.
    if (current) {
      return;
    }
    const call = createCall(platform.http, serverUrl);
    const {user, ...tokens} = await call<SignIn>({method: 'POST', url: '/auth/verify', data, expect: 'refreshToken'});
    const name = folderName(serverUrl, user.email);
    await sweepFolders(disk);
    const account = await openAccount(serverUrl, name, user);
    await handTo(account.store, user);
    await disk.write({[DEVICE_KEY]: {format: FORMAT, serverUrl} satisfies Device, [USER_KEY]: name});
    await account.vault.write(tokens);
    begin(account, name, tokens);
  }

  async function deleteAccount(params: object): Promise<void> {
    try {
      await current?.call({method: 'DELETE', url: '/me', params});
    } catch (error) {
      if (current && error instanceof Failure && error.kind === 'unreachable') {
        current.mayBeDeletedAfter = lastActivity(current.session);
      }
      throw error;
    }
    await wipe();
  }

  return {
    subscribe: auth.subscribe,
    getState: auth.getState,
    open: () => inTurn(open),
    preferences,
    config,
    async requestCode(typedUrl, email) {
      const serverUrl = serverUrlFrom(typedUrl);
      await Promise.all([
        createCall(platform.http, serverUrl)({method: 'POST', url: '/auth/code', data: {email}}),
        refreshConfig(serverUrl),
      ]);
    },
    verifyCode: (typedUrl, email, code) => inTurn(() => signIn(serverUrlFrom(typedUrl), {email, code})),
    signOut: () =>
      inTurn(async () => {
        const call = current?.call;
        await wipe();
        // The phone no longer has the tokens, so telling the server is a courtesy that need not be waited for.
        call?.({method: 'POST', url: '/auth/sign-out', data: {}}).catch(() => undefined);
      }),
    deleteAccount: choices => inTurn(() => deleteAccount(choices)),
  };
}
