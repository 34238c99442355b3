import {useWindowDimensions} from 'react-native';
import {LARGEST_TITLE_SCALE, useTextScale} from '../theme';

/** About two lines of the header. A longer title would leave little room under it, so it scrolls with the page. */
const HEADER_LETTERS = 36;
const LETTER_WIDTH = 11.5;
/** Back, two actions and the margins. */
const CONTROLS_WIDTH = 160;

/** False for a title that is too long, or that has a word which the header would break. */
export function useFitsHeader(title: string): boolean {
  const scale = Math.min(useTextScale(), LARGEST_TITLE_SCALE);
  const lineLetters = (useWindowDimensions().width - CONTROLS_WIDTH) / (LETTER_WIDTH * scale);
  return title.length * scale ** 2 <= HEADER_LETTERS && title.split(/[\s-]/).every(word => word.length <= lineLetters);
}
