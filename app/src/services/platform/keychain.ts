import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from '../../types/platform';

const service = 'return-visits';

export const keychain: Keychain = {
  async read() {
    try {
      const found = await getGenericPassword({service});
      return found ? found.password : null;
    } catch (error) {
      // Android's keystore can lose its key for good. The user then signs in again, and their records wait for them.
      if ((error as {code?: string}).code === ERROR_CODE.INTERNAL_ERROR) {
        return null;
      }
      throw error;
    }
  },
  async write(secret) {
    // Device-only, so that it is in no backup. Readable while locked, so that a sync under way can finish.
    await setGenericPassword('session', secret, {service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY});
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
