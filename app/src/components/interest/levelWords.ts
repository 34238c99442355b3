import type {Interest} from '@rvt/rules';
import memoize from 'lodash/memoize';
import {perLanguage, t} from '../../i18n';

interface LevelWords {
  percent: string;
  word: string;
  spoken: string;
}

const lookUp = perLanguage(() =>
  memoize((level: Interest): LevelWords => {
    const word = t(`common.interest.${level}`);
    return {percent: t('list.percent', {level}), word, spoken: t('list.interest.level', {level, word})};
  }),
);

/** Looked up once, rather than in the frame of every tap. */
export const levelWords = (level: Interest): LevelWords => lookUp()(level);
