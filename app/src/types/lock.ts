import type {Observable} from './index';

export interface LockState {
  /** `away`: the app is out of view, and not locked yet. */
  phase: 'off' | 'open' | 'away' | 'locked';
  /** At none, only `forget` opens it. */
  triesLeft: number;
  biometrics: boolean;
}

/** The account's PIN on this phone. It hides the screens, and encrypts nothing. */
export interface Lock extends Observable<LockState> {
  choosePin: (pin: string) => Promise<void>;
  turnOff: () => Promise<void>;
  /** Each resolves to whether it opened the lock. */
  tryPin: (pin: string) => Promise<boolean>;
  tryBiometrics: (prompt: BiometricPrompt) => Promise<boolean>;
  hasBiometrics: () => Promise<boolean>;
  allowBiometrics: (allowed: boolean, prompt: BiometricPrompt) => Promise<void>;
  /** Emails a sign-in code to the account's own address. */
  requestCode: () => Promise<void>;
  /** Clears the PIN, given that code. */
  forget: (code: string) => Promise<void>;
}

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

/** The phone's fingerprint or face. Whatever goes wrong, the answer is false. */
export interface Biometrics {
  isAvailable: () => Promise<boolean>;
  enrol: (prompt: BiometricPrompt) => Promise<boolean>;
  confirm: (prompt: BiometricPrompt) => Promise<boolean>;
}
