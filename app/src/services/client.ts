/** All that the screens may ask before there is a session, and the ways into and out of one. */
import type {Platform} from '../types/platform';
import type {Client} from '../types/services';
import {createAccounts} from './accounts';
import {isAlone} from './alone/fold';
import {createErasures} from './erasure';
import {tellOfSignOut} from './http/authorize';
import {createCall} from './http/call';
import {serverUrlFrom} from './http/serverUrl';
import {createPublicConfig} from './publicConfig';
import {SessionKeeper} from './sessionKeeper';
import {createSignIn} from './signIn';
import {createDisk} from './storage/disk';
import {PREFERENCES_KEY, createPreferences} from './storage/preferences';

export function createClient(platform: Platform): Client {
  const disk = createDisk(platform.storage);
  const accounts = createAccounts(disk, platform);
  const config = createPublicConfig(disk, platform);
  const preferences = createPreferences(disk);
  const keeper: SessionKeeper = new SessionKeeper(platform, accounts, () => void erasures.heed());
  const erasures = createErasures(platform, disk, keeper);
  const {auth, inTurn} = keeper;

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
        keeper.begin(account, tokens ?? null);
      } else {
        auth.set({phase: 'signedOut', ended: account !== undefined, serverUrl});
      }
      void erasures.heed();
      if (serverUrl && !alone) {
        config.refresh(serverUrl).catch(() => undefined);
      }
    } catch (error) {
      platform.reportError(error);
      auth.set({phase: 'unreadable'});
    }
  }

  async function startAlone(): Promise<void> {
    const state = auth.getState();
    if (state.phase === 'signedOut') {
      keeper.begin(await accounts.enterAlone(state.serverUrl), null);
    }
  }

  async function signOut(): Promise<void> {
    const call = keeper.current?.call;
    await keeper.wipe();
    if (call) {
      tellOfSignOut(call);
    }
  }

  /** The caller is among the devices that a deletion erases, so one whose reply is lost still hears of it. */
  async function deleteAccount(params: object): Promise<void> {
    const own = await erasures.openAccount();
    await keeper.current?.call({method: 'DELETE', url: '/me', params});
    await (own ? erasures.erase(own) : keeper.wipe());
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
    verifyCode: createSignIn(platform, {accounts, keeper, erasures, reopen: load}),
    startAlone: () => inTurn(startAlone),
    signOut: () => inTurn(signOut),
    heedErasures: erasures.heed,
    deleteAccount: choices => inTurn(deleteAccount, choices),
  };
}
