import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {PALETTES, type Colors, type Scheme} from './colors';
import {textSize, useTextScale} from './textSize';

export * from './metrics';
export {textSize, useTextScale} from './textSize';
export type {Colors, Scheme};

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

export const useColors = (): Colors => PALETTES[useScheme()];

/** From this size on, things that stood side by side need a line each. */
export const useHasLargeText = (): boolean => useTextScale() >= 1.3;

/** A phone on its side has width to spare and little height, so the bars stand beside things instead of above them. */
export function useIsSideways(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= 640 && height < 480;
}

/** Text in a bar stops growing at `mostScale`, to leave the screen to the page. A browser has no such prop. */
export const useSizeUpTo = (points: number, mostScale: number): {fontSize: number} => ({
  fontSize: textSize(points * Math.min(1, mostScale / useTextScale())),
});

/** For the word under an icon. Four of them still fit across 320 dp. */
export const useLabelSize = (): {fontSize: number} => useSizeUpTo(13, 1.35);

export const LARGEST_TITLE_SCALE = 1.5;

/** Builds a file's styles once for each scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {light: StyleSheet.create(build(PALETTES.light)), dark: StyleSheet.create(build(PALETTES.dark))};
  return function useStyles() {
    return sheets[useScheme()];
  };
}
