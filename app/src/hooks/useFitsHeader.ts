import {LARGEST_TITLE_SCALE, useTextScale} from '../theme';

/** About two lines of the header. A longer title would leave little room under it, so it scrolls with the page. */
const HEADER_LETTERS = 36;

export const useFitsHeader = (title: string): boolean =>
  title.length * Math.min(useTextScale(), LARGEST_TITLE_SCALE) ** 2 <= HEADER_LETTERS;
