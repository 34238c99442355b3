import NetInfo from '@react-native-community/netinfo';
import {connected} from '../../src/services/platform/network';

test('a move from Wi-Fi to mobile data counts as reconnecting, and a weaker signal does not', () => {
  const [[report]] = NetInfo.addEventListener.mock.calls;
  report({type: 'wifi', isConnected: true});
  const heard = [];
  connected.subscribe(() => heard.push(connected.getState()));

  report({type: 'wifi', isConnected: true, details: {strength: 20}});
  report({type: 'cellular', isConnected: true});
  report({type: 'none', isConnected: false});
  report({type: 'unknown', isConnected: null});
  expect(heard).toEqual([true, false, true]);
});
