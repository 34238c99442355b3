import {AppState} from 'react-native';
import type {Observable} from '../../types';

export const foreground: Observable<boolean> = {
  getState: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
