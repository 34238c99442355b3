// Only the phone's native edge is faked.
require('@rnmapbox/maps/setup-jest');
const {NativeModules} = require('react-native');

NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'maploadingerror';
NativeModules.RNKeychainManager = require('./fakes/keychain');

jest.mock('@notifee/react-native', () => require('./fakes/notifee'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-background-fetch/src/NativeBackgroundFetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  addListener() {},
  removeListeners() {},
}));
jest.mock('react-native-blob-util', () => require('./fakes/files'));
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock'),
  getLocales: jest.fn(require('react-native-localize/mock').getLocales),
  getTimeZone: jest.fn(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-share', () => ({open: jest.fn()}));
