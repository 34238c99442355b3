import {INTEREST_LEVELS, NO_FILTER, PROGRESS_STAGES, STATUSES, type Filter} from '@rvt/rules';
import {t} from '../../i18n';
import type {Option} from '../controls/Choices';
import {levelWords} from '../interest/levelWords';

export const ONLY_ARCHIVED: Filter = {...NO_FILTER, statuses: ['archived']};

/** Each part of a filter, with what it offers. */
export const filterOptions = (): [keyof Filter, Option<string | number>[]][] => [
  ['statuses', STATUSES.map(value => ({value, label: t(`common.status.${value}`)}))],
  ['levels', INTEREST_LEVELS.map(value => ({value, label: levelWords(value).percent}))],
  ['stages', PROGRESS_STAGES.map(value => ({value, label: t(`common.stage.${value}`)}))],
];

export const chosenLabels = (filter: Filter): string[] =>
  filterOptions().flatMap(([part, options]) =>
    options.filter(({value}) => filter[part].some(chosen => chosen === value)).map(({label}) => label),
  );
