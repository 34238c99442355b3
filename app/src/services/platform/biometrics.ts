/** The keychain library has no prompt of its own, so the test is whether an item that needs one can be read. */
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {BiometricPrompt, Biometrics} from '../../types/lock';

const service = 'return-visits-lock';
const guarded = {service, accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET};

/** On a phone with no passcode the read succeeds and shows no prompt, so this is asked before every one. */
const isAvailable = async (): Promise<boolean> =>
  (await isPasscodeAuthAvailable()) && (await getSupportedBiometryType()) !== null;

async function confirm(authenticationPrompt: BiometricPrompt): Promise<boolean> {
  const found = (await isAvailable()) && (await getGenericPassword({...guarded, authenticationPrompt}));
  return found !== false && found.storage !== STORAGE_TYPE.AES_GCM_NO_AUTH;
}

async function enrol(authenticationPrompt: BiometricPrompt): Promise<boolean> {
  // A key that a new fingerprint has made invalid cannot be written to.
  await resetGenericPassword({service});
  await setGenericPassword('lock', 'open', {
    ...guarded,
    authenticationPrompt,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  });
  return confirm(authenticationPrompt);
}

const no = (): boolean => false;

export const biometrics: Biometrics | undefined = {
  isAvailable: () => isAvailable().catch(no),
  enrol: prompt => enrol(prompt).catch(no),
  confirm: prompt => confirm(prompt).catch(no),
};
