import {BackHandler} from 'react-native';
import type {Screens} from '../../types/platform';

/** Until it is given back, Back calls `onBack`. Whoever took it last has it. */
export const takeBackButton = (onBack: () => void): (() => void) =>
  BackHandler.addEventListener('hardwareBackPress', () => (onBack(), true)).remove;

/** On a phone, React Navigation hears Back by itself. */
export const followScreens: (screens: Screens) => void = () => {};
