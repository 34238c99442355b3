import type {RefObject} from 'react';
import type {View} from 'react-native';

// A phone moves its screen reader between screens and dialogs by itself.
export const useScreenFocus = (): RefObject<View | null> | undefined => undefined;
export const useReturnFocus = (): void => {};
export const NEVER_FOCUSED = {tabIndex: -1} as const;
