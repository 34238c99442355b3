/** The services, wired to this phone or browser. */
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {voice} from '../i18n';
import type {Client} from '../types/services';
import {createClient} from './client';
import {reportError} from './device/crashReports';
import {resumeLanguage} from './language';
import {biometrics} from './platform/biometrics';
import {clock} from './platform/clock';
import {deviceName} from './platform/deviceName';
import {foreground} from './platform/foreground';
import {keychain} from './platform/keychain';
import {connected, fixedServerUrl} from './platform/network';
import {newId} from './platform/newId';
import {createDisk} from './storage/disk';
import {PREFERENCES_KEY} from './storage/preferences';

export {fixedServerUrl, newId};

const storage = createAsyncStorage('return-visits');

/** For a browser tab that may read the store but not open it, since another tab has. */
export const peekAtPreferences = (): Promise<Record<string, unknown> | undefined> =>
  createDisk(storage).get(PREFERENCES_KEY);

const http = axios.create();
// The sign-in email is written in this language.
http.interceptors.request.use(request => (request.headers.set('Accept-Language', voice.getState().language), request));

export const client: Client = createClient({
  storage,
  keychain,
  http,
  connected,
  foreground,
  clock,
  newId,
  reportError,
  fixedServerUrl,
  deviceName,
  biometrics,
  resumeLanguage,
});
