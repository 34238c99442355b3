import {useWindowDimensions} from 'react-native';

/** A phone scales text by itself. */
export const textSize = (points: number): number => points;

/** 1 at the usual text size, 2 at 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
