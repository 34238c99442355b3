import NetInfo from '@react-native-community/netinfo';
import type {Observable} from '../../types';
import {createCell} from '../observable';

export const fixedServerUrl: string | null = null;

/** The kind of link, since a phone can go from a dead Wi-Fi to mobile data without ever being offline. */
const link = createCell('unknown');

export const connected: Observable<boolean> = {subscribe: link.subscribe, getState: () => link.getState() !== 'none'};

// By default NetInfo probes a Google address. The sync itself is the only test of reachability that matters.
NetInfo.configure({reachabilityShouldRun: () => false});
NetInfo.addEventListener(({isConnected, type}) => link.set(isConnected === false ? 'none' : type));
