import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Keychain} from '../../types/platform';

/** A browser has no keychain. Only pages of the server's own origin can read this database. */
const secrets = createAsyncStorage('return-visits-session');

export const keychain: Keychain = {
  read: () => secrets.getItem('session'),
  write: secret => secrets.setItem('session', secret),
  clear: () => secrets.clear(),
};
