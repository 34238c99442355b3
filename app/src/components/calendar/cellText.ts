import {textSize, useTextScale} from '../../theme';

/** Seven columns still fit across 320 dp at this scale. */
const LARGEST_SCALE = 1.6;

export function useCellText(points = 16): {fontSize: number} {
  return {fontSize: textSize(points * Math.min(1, LARGEST_SCALE / useTextScale()))};
}
