import {createContext} from 'react';
import type {View} from 'react-native';

/** Scrolls the form to one of its fields. A form in a dialog has nothing to scroll. */
export const RevealContext = createContext<((field: View | null) => void) | undefined>(undefined);
