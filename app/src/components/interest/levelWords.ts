import type {Interest} from '@rvt/rules';
import memoize from 'lodash/memoize';
import {t} from '../../i18n';

/** Looked up once, rather than in the frame of every tap. */
export const levelWords = memoize((level: Interest): {percent: string; word: string; spoken: string} => {
  const word = t(`common.interest.${level}`);
  return {percent: t('list.percent', {level}), word, spoken: t('list.interest.level', {level, word})};
});
