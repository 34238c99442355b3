import type {Tokens} from '@rvt/rules';
import type {Platform} from '../types/platform';
import type {Session} from '../types/services';
import type {OpenAccount} from './accounts';
import {foldQueue} from './alone/fold';
import {createDevices, identifyWith} from './devices';
import {Failure} from './failure';
import {authorize} from './http/authorize';
import {createCall, type Call} from './http/call';
import {createOnlineActions} from './http/onlineActions';
import {openFormDrafts} from './storage/formDrafts';
import {openImportLog} from './storage/importLog';
import {keepSharesOfLeavers} from './keptShares';
import {openLock} from './lock/lock';
import {proveAccount} from './lock/proveAccount';
import {createCell} from './observable';
import {createPreferences} from './storage/preferences';
import {createLocalActions} from './store/localActions';
import {exchange} from './sync/exchange';
import {Pace} from './sync/pace';
import {startSyncer} from './sync/scheduler';

export interface RunningSession {
  session: Session;
  call: Call;
  /** After this resolves, nothing of the session writes to storage or to the keychain again. */
  stop: () => Promise<void>;
}

const noServer: Call = () => Promise.reject(new Failure('unreachable'));

/** Without tokens, it is the session of someone who has no account. */
export function startSession(
  platform: Platform,
  {serverUrl, folder, store, vault, signedInNow}: OpenAccount,
  tokens: Tokens | null,
  onEnded: () => void,
): RunningSession {
  let stopped = false;
  const unsigned = createCall(platform, serverUrl);
  const call = !tokens
    ? noServer
    : authorize(unsigned, tokens, {
        save: async renewed => (stopped ? undefined : vault.write(renewed)),
        onRejected: () => stopped || onEnded(),
        identify: identifyWith(platform, folder),
      });
  const pace = new Pace(platform.clock);
  if (!tokens) {
    store.replica.standAlone(platform.clock.now().toISOString());
  }
  const sync = tokens
    ? startSyncer(() => exchange(store, call, platform, pace), store, platform)
    : startSyncer(() => foldQueue(store), store, {...platform, connected: createCell(true)});
  const actions = createLocalActions(store, platform, sync.soon);
  const preferences = createPreferences(folder);
  preferences.load(folder.contents);
  const stopKeepingShares = keepSharesOfLeavers(store, preferences, platform.reportError);
  actions.keepTimeZone();
  const stopWatchingZone = platform.foreground.subscribe(actions.keepTimeZone);
  const lock = openLock(platform, folder, proveAccount(unsigned, store.replica.account.me), signedInNow);

  return {
    session: {
      userId: store.replica.account.me.id,
      alone: !tokens,
      store: actions,
      sync,
      online: createOnlineActions(call, sync),
      devices: createDevices(call),
      lock,
      preferences,
      importLog: openImportLog(folder),
      drafts: openFormDrafts(folder),
    },
    call,
    stop() {
      stopped = true;
      sync.stop();
      lock.stop();
      stopWatchingZone();
      stopKeepingShares();
      return folder.close();
    },
  };
}
