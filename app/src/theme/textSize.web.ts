const USUAL_ROOT_SIZE = 16;

/** A browser's text size setting reaches only relative units, which react-native-web passes through. */
export const textSize = (points: number): number => `${points / USUAL_ROOT_SIZE}rem` as unknown as number;

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;

export const useTextScale = (): number => scale;
