import NetInfo from '@react-native-community/netinfo';
import {createCell} from '../observable';

export const fixedServerUrl: string | null = null;

export const connected = createCell(true);

// By default NetInfo probes a Google address. The sync itself is the only test of reachability that matters.
NetInfo.configure({reachabilityShouldRun: () => false});
NetInfo.addEventListener(({isConnected}) => connected.set(isConnected !== false));
