/** Who is signed in on this phone, and the ways in and out. */
import {tidyEmail, type SignIn, type Tokens} from '@rvt/rules';
import pLimit from 'p-limit';
import type {Platform} from '../types/platform';
import type {AuthState, Client, Joining} from '../types/services';
import {createAccounts, type OpenAccount} from './accounts';
import {isAlone} from './alone/fold';
import {whoWouldSee} from './alone/join';
import {deviceHeaders, stayListed} from './devices';
import {isToErase, keyedAccounts, listenForErasures, tellOfErasure, type KeyedAccount} from './erasure';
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
}

interface Verified {
  reply: SignIn;
  key: string;
  /** The account has hidden records on this phone. */
  resumed: boolean;
}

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
  const heedErasures = listenForErasures(
    platform,
    async () => (await keyedAccounts(disk)).filter(({name}) => name !== current?.account.name),
    account => inTurn(erase, account),
  );

  function begin(account: OpenAccount, tokens: Tokens | null): void {
    const running = startSession(platform, account, tokens, () => void inTurn(() => endByServer(running)));
    current = {...running, account};
    auth.set({phase: 'signedIn', session: running.session, serverUrl: account.serverUrl});
  }

  async function endByServer({session}: RunningSession): Promise<void> {
    if (current?.session !== session) {
      return;
    }
    const {stop, account} = current;
    current = undefined;
    await stop();
    await accounts.hide(account).catch(platform.reportError);
    auth.set({phase: 'signedOut', ended: true, serverUrl: account.serverUrl});
    void heedErasures();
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

  async function erase(account: KeyedAccount): Promise<void> {
    if (current?.account.name === account.name) {
      await wipe();
    } else if (await accounts.wipe(account)) {
      auth.set({phase: 'signedOut', ended: false, serverUrl: account.serverUrl});
    }
    tellOfErasure(platform, account);
  }

  /** The key of the account that waits here for this user. Signing in is no way round an order to erase it. */
  async function keyToResume(serverUrl: string, email: string): Promise<string | undefined> {
    const waiting = (await keyedAccounts(disk)).find(
      account => account.serverUrl === serverUrl && tidyEmail(account.email) === tidyEmail(email),
    );
    if (waiting && (await isToErase(platform, waiting))) {
      await erase(waiting);
      return undefined;
    }
    return waiting?.deviceKey;
  }

  async function load(): Promise<void> {
    try {
      await disk
        .read([PREFERENCES_KEY])
        .then(preferences.load)
        .finally(() => platform.resumeLanguage?.(preferences.getState().language));
      const {serverUrl, account, tokens} = await accounts.load();
      await config.load();
      const alone = account !== undefined && isAlone(account.store.replica.account.me);
      if (account && (tokens || alone)) {
        begin(account, tokens ?? null);
      } else {
        auth.set({phase: 'signedOut', ended: account !== undefined, serverUrl});
      }
      void heedErasures();
      if (serverUrl && !alone) {
        config.refresh(serverUrl).catch(() => undefined);
      }
    } catch (error) {
      platform.reportError(error);
      auth.set({phase: 'unreadable'});
    }
  }

  async function join(serverUrl: string, {reply, key}: Verified): Promise<void> {
    if (!current?.session.alone) {
      return;
    }
    const {stop, account} = current;
    current = undefined;
    await stop();
    try {
      begin(await accounts.enter(serverUrl, reply, key, account.name), reply);
    } catch (error) {
      // Storage says on which side of the join the phone has come to rest.
      await load();
      throw error;
    }
  }

  /** On a phone with no account it only returns the reply, since the user has yet to agree. */
  async function signIn(serverUrl: string, data: {email: string; code: string}): Promise<Verified | void> {
    // A second tap on the button finds the first one's session.
    if (!current || current.session.alone) {
      const call = createCall(platform, serverUrl);
      const resumed = await keyToResume(serverUrl, data.email);
      const key = resumed ?? platform.newId();
      const headers = deviceHeaders(platform, key);
      const reply = await call<SignIn>({method: 'POST', url: '/auth/verify', data, headers, expect: 'refreshToken'});
      return current
        ? {reply, key, resumed: key === resumed}
        : begin(await accounts.enter(serverUrl, reply, key), reply);
    }
  }

  async function askToJoin(serverUrl: string, verified: Verified, mayJoin: MayJoin): Promise<void> {
    const {reply, resumed} = verified;
    const call = authorize(createCall(platform, serverUrl), reply, {save: async () => {}, onRejected: () => {}});
    let agreed = false;
    try {
      agreed = current?.session.store.getState().records.size === 0 || (await mayJoin(await whoWouldSee(call, reply)));
    } finally {
      if (!agreed && resumed) {
        stayListed(call).catch(() => undefined);
      } else if (!agreed) {
        tellOfSignOut(call);
      }
    }
    if (agreed) {
      await inTurn(() => join(serverUrl, verified));
    }
  }

  async function startAlone(): Promise<void> {
    const state = auth.getState();
    if (state.phase === 'signedOut') {
      begin(await accounts.enterAlone(state.serverUrl), null);
    }
  }

  /** The caller is among the devices that a deletion erases, so one whose reply is lost still hears of it. */
  async function deleteAccount(params: object): Promise<void> {
    const own = (await keyedAccounts(disk)).find(({name}) => name === current?.account.name);
    await current?.call({method: 'DELETE', url: '/me', params});
    await (own ? erase(own) : wipe());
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
    heedErasures,
    deleteAccount: choices => inTurn(() => deleteAccount(choices)),
  };
}
