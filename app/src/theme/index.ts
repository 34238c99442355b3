import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {PALETTES, type Colors, type Scheme} from './colors';
import {useTextScale} from './textSize';

export * from './metrics';
export {textSize, useTextScale} from './textSize';
export type {Colors, Scheme};

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

export const useColors = (): Colors => PALETTES[useScheme()];

/** From this size on, things that stood side by side need a line each. */
export const useHasLargeText = (): boolean => useTextScale() >= 1.3;

/** Builds a file's styles once for each scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {light: StyleSheet.create(build(PALETTES.light)), dark: StyleSheet.create(build(PALETTES.dark))};
  return function useStyles() {
    return sheets[useScheme()];
  };
}
