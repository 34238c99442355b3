/** The phone's edge: all that the services need from outside, so that the rest runs anywhere. */
import type {AxiosInstance} from 'axios';
import type {Observable} from './index';
import type {Biometrics} from './lock';

/** Each call is one transaction. Calls made at the same time may land in either order. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

/** Holds one secret. */
export interface Keychain {
  read: () => Promise<string | null>;
  write: (secret: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Clock {
  now: () => Date;
  /** Milliseconds on a clock that nobody can set. It may stop while the phone sleeps. */
  steady: () => number;
  timeZone: () => string;
  /** Returns a function that calls it off. */
  after: (milliseconds: number, action: () => void) => () => void;
}

export interface Platform {
  storage: KeyValueStorage;
  keychain: Keychain;
  http: AxiosInstance;
  connected: Observable<boolean>;
  foreground: Observable<boolean>;
  clock: Clock;
  newId: () => string;
  reportError: (error: unknown) => void;
  /** Null where the user names the server. */
  fixedServerUrl: string | null;
  deviceName?: string;
  biometrics?: Biometrics;
  /** Loads the stored choice of language, before a screen or a notification needs words. */
  resumeLanguage?: (choice: unknown) => Promise<void>;
}

/** The open screens, as the Back button sees them. */
export interface Screens {
  /** How many times Back can be pressed before it leaves the app. */
  depth: () => number;
  goBack: () => void;
}
