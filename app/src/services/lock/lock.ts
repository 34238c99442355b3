import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import type {Lock, LockState} from '../../types/lock';
import type {Platform} from '../../types/platform';
import {createCell} from '../observable';
import type {Folder} from '../storage/folders';
import {timeAbsence} from './away';
import type {AccountProof} from './proveAccount';

export const PIN_DIGITS = 4;
/** In a row. There is no wait between them, so no clock can be moved to gain more. */
const TRIES = 10;
const LOCK_KEY = 'lock';

interface Stored {
  salt: string;
  hash: string;
  triesLeft: number;
  biometrics: boolean;
}

/** A slow hash would gain nothing: whoever can read this one can read the records beside it. */
const hashOf = (salt: string, pin: string): string => bytesToHex(sha256(utf8ToBytes(salt + pin)));

/** `signedInNow`: the user has just proved more than a PIN would, so it starts open. */
export function openLock(
  {clock, foreground, biometrics, newId, reportError}: Platform,
  folder: Folder,
  proof: AccountProof,
  signedInNow: boolean,
): Lock & {stop: () => void} {
  let stored = folder.contents.get(LOCK_KEY) as Stored | undefined;
  let wasLongAway: (() => boolean) | undefined;
  const stateIn = (phase: LockState['phase']): LockState => ({
    phase,
    triesLeft: stored?.triesLeft ?? TRIES,
    biometrics: stored?.biometrics ?? false,
  });
  const state = createCell(stateIn(stored ? 'locked' : 'off'));
  const show = (phase = state.getState().phase): void => state.set(stateIn(phase));
  const inTurn = pLimit(1);

  function follow(): void {
    const {phase} = state.getState();
    if (phase === 'open' && !foreground.getState()) {
      wasLongAway = timeAbsence(clock);
      show('away');
    } else if (phase === 'away' && foreground.getState()) {
      show(wasLongAway!() ? 'locked' : 'open');
    }
  }

  async function save(next: Stored): Promise<void> {
    await folder.write({[LOCK_KEY]: next});
    stored = next;
  }

  async function open(lock: Stored): Promise<true> {
    stored = {...lock, triesLeft: TRIES};
    show('open');
    follow();
    if (lock.triesLeft < TRIES) {
      await save(stored).catch(reportError);
    }
    return true;
  }

  async function tryPin(pin: string): Promise<boolean> {
    if (!stored?.triesLeft) {
      return false;
    }
    // Counted before it is judged, so that neither a kill nor a full disk gives a free try.
    await save({...stored, triesLeft: stored.triesLeft - 1});
    if (hashOf(stored.salt, pin) === stored.hash) {
      return open(stored);
    }
    show(stored.triesLeft === 0 ? 'locked' : undefined);
    return false;
  }

  async function choosePin(pin: string): Promise<void> {
    const salt = newId();
    await save({salt, hash: hashOf(salt, pin), triesLeft: TRIES, biometrics: stored?.biometrics ?? false});
    await open(stored!);
  }

  async function turnOff(): Promise<void> {
    await folder.remove([LOCK_KEY]);
    stored = undefined;
    show('off');
  }

  if (stored && signedInNow) {
    void open(stored);
  }

  return {
    subscribe: state.subscribe,
    getState: state.getState,
    choosePin: pin => inTurn(choosePin, pin),
    turnOff: () => inTurn(turnOff),
    tryPin: pin => inTurn(tryPin, pin),
    async tryBiometrics(prompt) {
      const confirmed = stored?.biometrics && stored.triesLeft > 0 && (await biometrics?.confirm(prompt));
      return confirmed && stored ? open(stored) : false;
    },
    hasBiometrics: async () => biometrics?.isAvailable() ?? false,
    async allowBiometrics(allowed, prompt) {
      const enrolled = allowed && Boolean(await biometrics?.enrol(prompt));
      await inTurn(() => stored && save({...stored, biometrics: enrolled}));
      show();
    },
    requestCode: proof.requestCode,
    async forget(code) {
      await proof.verify(code);
      await inTurn(turnOff);
    },
    stop: foreground.subscribe(follow),
  };
}
