/** Decides when to sync, and says how it went. */
import isEqual from 'lodash/isEqual';
import type {SyncStatus} from '../../types';
import type {Platform} from '../../types/platform';
import type {Sync} from '../../types/services';
import {Failure} from '../failure';
import {isRefusal} from '../http/call';
import {createCell} from '../observable';
import type {Store} from '../store/store';
import {whatIsFull} from './noRoom';

const POLL_MS = 20_000;
/** Long enough for a few quick taps to share a request. */
const AFTER_WRITE_MS = 300;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;
/** With the 15 s that a request may hang, waiting changes arrive within 30 s of the server's return. */
const LONGEST_RETRY_WITH_CHANGES_MS = 10_000;

export interface Syncer extends Sync {
  /** Syncs shortly, whatever the backoff. */
  soon: () => void;
  /** Rejects when something waits and could not be sent, and while one side is behind. */
  sendQueue: () => Promise<void>;
  stop: () => void;
}

type Outcome = {error: unknown} | undefined;

export function startSyncer(
  exchange: () => Promise<void>,
  {replica, outbox, snapshot}: Store,
  {clock, connected, foreground, reportError}: Platform,
): Syncer {
  let behind: SyncStatus['behind'];
  let noRoom: SyncStatus['noRoom'];
  let storageFull: true | undefined;
  const statusIn = (phase: SyncStatus['phase']): SyncStatus => {
    const {lastSyncedAt, receiving} = replica.progress;
    const hasPulled = lastSyncedAt !== null;
    return {
      phase,
      behind: phase === 'failed' ? behind : undefined,
      lastSyncedAt,
      hasPulled,
      receiving,
      storageFull,
      noRoom,
    };
  };
  const status = createCell(statusIn(connected.getState() ? 'idle' : 'offline'));
  /** Only a round finds out that a server is of release 1.0.0, which would carry out any other request. */
  let knowsServer = false;
  let failures = 0;
  let askedToSlowDown = false;
  let reported = false;
  let stopped = false;
  let cancelTimer: (() => void) | undefined;
  let latest: Promise<Outcome> = Promise.resolve(undefined);
  let notStarted = false;

  function show(phase: SyncStatus['phase']): void {
    const next = statusIn(phase);
    if (!isEqual(next, status.getState())) {
      status.set(next);
    }
  }

  function schedule(delay: number): void {
    cancelTimer?.();
    cancelTimer = stopped
      ? undefined
      : clock.after(delay, () => {
          cancelTimer = undefined;
          void nextRound();
        });
  }

  function fail(error: unknown): void {
    behind = error instanceof Failure ? error.behind : undefined;
    noRoom = whatIsFull(error);
    // Waiting for an update or for room is no fault, and is polled for like any other news.
    failures = behind || noRoom ? 0 : failures + 1;
    storageFull = (error instanceof Failure && error.kind === 'storage') || undefined;
    askedToSlowDown = isRefusal(error, 429);
    const offline = !connected.getState();
    show(offline ? 'offline' : 'failed');
    // One report for each run of failures.
    if (!offline && !behind && !noRoom && !reported && !stopped) {
      reported = true;
      reportError(error);
    }
  }

  function backoff(): number {
    const urgent = outbox.hasReady() && !askedToSlowDown;
    return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), urgent ? LONGEST_RETRY_WITH_CHANGES_MS : LONGEST_RETRY_MS);
  }

  /** A page that has arrived shows that the link works again. */
  function showProgress(): void {
    const {receiving} = replica.progress;
    if (receiving && receiving.done !== status.getState().receiving?.done) {
      failures = 0;
      show('syncing');
    }
  }

  async function round(): Promise<Outcome> {
    notStarted = false;
    if (stopped) {
      return undefined;
    }
    cancelTimer?.();
    cancelTimer = undefined;
    // A quiet poll shows nothing, and a retry leaves the banner up until it has worked.
    const {phase, hasPulled} = status.getState();
    if (phase === 'idle' && (!hasPulled || outbox.hasReady())) {
      show('syncing');
    }
    try {
      await exchange();
      knowsServer = true;
      failures = 0;
      reported = false;
      behind = noRoom = storageFull = undefined;
      show('idle');
      return undefined;
    } catch (error) {
      fail(error);
      return {error};
    } finally {
      if (!cancelTimer && foreground.getState()) {
        schedule(failures === 0 ? POLL_MS : backoff());
      }
    }
  }

  /** A round that starts after this call, and so sees all that came before it. Callers share it until it starts. */
  function nextRound(): Promise<Outcome> {
    if (!notStarted) {
      notStarted = true;
      latest = latest.then(round);
    }
    return latest;
  }

  function restartIn(delay: number): void {
    failures = 0;
    schedule(delay);
  }

  const unsubscribes = [
    snapshot.subscribe(showProgress),
    connected.subscribe(() => {
      show(connected.getState() ? 'syncing' : 'offline');
      if (connected.getState()) {
        restartIn(0);
      }
    }),
    foreground.subscribe(() => foreground.getState() && restartIn(0)),
  ];
  schedule(0);

  return {
    subscribe: status.subscribe,
    getState: status.getState,
    async now() {
      if (connected.getState()) {
        show('syncing');
      }
      await nextRound();
    },
    soon: () => restartIn(AFTER_WRITE_MS),
    async sendQueue() {
      await outbox.saved();
      const waits = outbox.lineup.queued.length > 0;
      const outcome = waits || behind || !knowsServer ? await nextRound() : undefined;
      if (outcome && (waits || behind)) {
        throw outcome.error;
      }
    },
    stop() {
      stopped = true;
      cancelTimer?.();
      unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}
