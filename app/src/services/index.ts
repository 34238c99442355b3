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

export {fixedServerUrl, newId};

const http = axios.create();
// The sign-in email is written in this language.
http.interceptors.request.use(request => (request.headers.set('Accept-Language', voice.getState().language), request));

export const client: Client = createClient({
  storage: createAsyncStorage('return-visits'),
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
