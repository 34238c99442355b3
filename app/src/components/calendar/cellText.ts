import {useSizeUpTo} from '../../theme';

/** Seven columns still fit across 320 dp at this scale. */
const LARGEST_SCALE = 1.6;

export const useCellText = (points = 16): {fontSize: number} => useSizeUpTo(points, LARGEST_SCALE);
