/** Who is signed in on this phone, and the ways in and out. */
import type {SignIn, Tokens} from '@rvt/rules';
import pLimit from 'p-limit';
import type {Platform} from '../types/platform';
import type {AuthState, Client, Joining, Session} from '../types/services';
import {createAccounts, type OpenAccount} from './accounts';
import {isAlone} from './alone/fold';
import {whoWouldSee} from './alone/join';
import {Failure} from './failure';
import {authorize} from './http/authorize';
import {createCall, type Call} from './http/call';
import {serverUrlFrom} from './http/serverUrl';
import {createCell} from './observable';
import {createPublicConfig} from './publicConfig';
import {startSession, type RunningSession} from './session';
import {createDisk} from './storage/disk';
import {PREFERENCES_KEY, createPreferences} from './storage/preferences';

interface SignedIn extends RunningSession {
  account: OpenAccount;
  /** The `lastActivity` before a deletion that got no answer. */
  mayBeDeletedAfter?: string;
}

/** Changes with a sync, which shows that the account lives, and with a write, which shows that it is still wanted. */
const lastActivity = ({sync, store}: Session): string =>
  `${sync.getState().lastSyncedAt} ${store.getState().queue.at(-1)?.changeId}`;

type MayJoin = (joining: Joining) => Promise<boolean>;

/** The phone no longer has the tokens, so telling the server is a courtesy that need not be waited for. */
const tellOfSignOut = (call: Call | undefined): void =>
  void call?.({method: 'POST', url: '/auth/sign-out', data: {}}).catch(() => undefined);

export function createClient(platform: Platform): Client {
  const disk = createDisk(platform.storage);
  const accounts = createAccounts(disk, platform);
  const config = createPublicConfig(disk, platform);
  const preferences = createPreferences(disk);
  const auth = createCell<AuthState>({phase: 'opening'});
  /** Opening, signing in and signing out each finish before the next begins. */
  const inTurn = pLimit(1);
  let current: SignedIn | undefined;

  function begin(account: OpenAccount, tokens: Tokens | null): void {
    const running = startSession(platform, account, tokens, () => void inTurn(() => endByServer(running)));
    current = {...running, account};
    auth.set({phase: 'signedIn', session: running.session, serverUrl: account.serverUrl});
  }

  async function endByServer({session}: RunningSession): Promise<void> {
    if (current?.session !== session) {
      return;
    }
    if (current.mayBeDeletedAfter === lastActivity(session)) {
      return wipe().catch(platform.reportError);
    }
    const {stop, account} = current;
    current = undefined;
    await stop();
    await accounts.hide(account).catch(platform.reportError);
    auth.set({phase: 'signedOut', ended: true, serverUrl: account.serverUrl});
  }

  async function wipe(): Promise<void> {
    if (!current) {
      return;
    }
    const {stop, account} = current;
    current = undefined;
    await stop();
    try {
      await accounts.wipe(account);
    } catch (error) {
      auth.set({phase: 'unreadable'});
      throw error;
    }
    auth.set({phase: 'signedOut', ended: false, serverUrl: account.serverUrl});
  }

  async function load(): Promise<void> {
    try {
      const {serverUrl, account, tokens} = await accounts.load();
      await Promise.all([config.load(), disk.read([PREFERENCES_KEY]).then(preferences.load)]);
      const alone = account !== undefined && isAlone(account.store.replica.account.me);
      if (account && (tokens || alone)) {
        begin(account, tokens ?? null);
      } else {
        auth.set({phase: 'signedOut', ended: account !== undefined, serverUrl});
      }
      if (serverUrl && !alone) {
        config.refresh(serverUrl).catch(() => undefined);
      }
    } catch (error) {
      platform.reportError(error);
      auth.set({phase: 'unreadable'});
    }
  }

  async function join(serverUrl: string, reply: SignIn): Promise<void> {
    if (!current?.session.alone) {
      return;
    }
    const {stop, account} = current;
    current = undefined;
    await stop();
    try {
      begin(await accounts.enter(serverUrl, reply, account.name), reply);
    } catch (error) {
      // Storage says on which side of the join the phone has come to rest.
      await load();
      throw error;
    }
  }

  /** On a phone with no account it only returns the reply, since the user has yet to agree. */
  async function signIn(serverUrl: string, data: {email: string; code: string}): Promise<SignIn | void> {
    // A second tap on the button finds the first one's session.
    if (!current || current.session.alone) {
      const call = createCall(platform, serverUrl);
      const reply = await call<SignIn>({method: 'POST', url: '/auth/verify', data, expect: 'refreshToken'});
      return current ? reply : begin(await accounts.enter(serverUrl, reply), reply);
    }
  }

  async function askToJoin(serverUrl: string, reply: SignIn, mayJoin: MayJoin): Promise<void> {
    const call = authorize(createCall(platform, serverUrl), reply, {save: async () => {}, onRejected: () => {}});
    let agreed = false;
    try {
      agreed = current?.session.store.getState().records.size === 0 || (await mayJoin(await whoWouldSee(call, reply)));
    } finally {
      if (!agreed) {
        tellOfSignOut(call);
      }
    }
    if (agreed) {
      await inTurn(() => join(serverUrl, reply));
    }
  }

  async function startAlone(): Promise<void> {
    const state = auth.getState();
    if (state.phase === 'signedOut') {
      begin(await accounts.enterAlone(state.serverUrl), null);
    }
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
    open: () => inTurn(() => (['opening', 'unreadable'].includes(auth.getState().phase) ? load() : undefined)),
    preferences,
    config,
    async requestCode(typedUrl, email, joinCode) {
      const serverUrl = serverUrlFrom(typedUrl);
      // First, so that no code is sent by a server that this app could not work with.
      await config.refresh(serverUrl);
      await createCall(platform, serverUrl)({method: 'POST', url: '/auth/code', data: {email, joinCode}});
    },
    async verifyCode(typedUrl, email, code, mayJoin = async () => false) {
      const serverUrl = serverUrlFrom(typedUrl);
      const reply = await inTurn(() => signIn(serverUrl, {email, code}));
      if (reply) {
        await askToJoin(serverUrl, reply, mayJoin);
      }
    },
    startAlone: () => inTurn(startAlone),
    signOut: () =>
      inTurn(async () => {
        const call = current?.call;
        await wipe();
        tellOfSignOut(call);
      }),
    deleteAccount: choices => inTurn(() => deleteAccount(choices)),
  };
}
