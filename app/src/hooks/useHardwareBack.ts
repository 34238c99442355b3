import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Android's Back button, for a step that is no screen of its own. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (onBack && Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true)).remove;
    }
  }, [onBack]);
}
