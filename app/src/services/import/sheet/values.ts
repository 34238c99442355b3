/** Cells that hold a choice or a number. Each reader gives undefined for what it does not understand. */
import {INTEREST_LEVELS, OUTCOMES, PROGRESS_STAGES, check, readCoordinates, values} from '@rvt/rules';
import type {Interest, Outcome, Pin, ProgressStage, TimeRange} from '@rvt/rules';
import ISO6391 from 'iso-639-1';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import {t} from '../../../i18n';
import {languageOptions} from '../../../utils/languages';
import {createTimesReader} from './bestTimes';
import {dictionary, keyOf, listed, lookUp, plain, vocabulary} from './words';

type Reader<Value> = (cell: string) => Value | undefined;

export interface ValueReaders {
  isNothing: (cell: string) => boolean;
  isTotal: (cell: string) => boolean;
  flag: Reader<boolean>;
  outcome: Reader<Outcome>;
  progressStage: Reader<ProgressStage>;
  language: Reader<string>;
  bestTimes: Reader<TimeRange[]>;
  /** From 0 to 100, and not always one of the four levels. */
  percent: Reader<number>;
}

export const nearestLevel = (percent: number): Interest => minBy(INTEREST_LEVELS, level => Math.abs(level - percent))!;

function percentOf(cell: string): number | undefined {
  const [, digits, sign] = /^(\d*[.,٫]?\d+) ?([%٪])?$/.exec(plain(cell)) ?? [];
  const number = Number(digits?.replace(/[,٫]/, '.'));
  if (!sign && number <= 1) {
    return Math.round(number * 100);
  }
  // A bare 3 is a mark on some scale of the user's own.
  return number <= 100 && (sign || number > 10) ? number : undefined;
}

export function pinOf(cell: string): Pin | undefined {
  const reading = readCoordinates(cell);
  return 'pin' in reading ? reading.pin : undefined;
}

/** Plain numbers keep every digit, so that an exported pin comes back as it was. */
export function pinFrom(latCell: string, lngCell: string): Pin | undefined {
  const [lat, lng] = [latCell, lngCell].map(cell => Number(cell.replace(',', '.') || NaN)) as [number, number];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : pinOf(`${latCell}; ${lngCell}`);
}

const byWord = <Value>(words: Map<string, Value>): Reader<Value> => memoize((cell: string) => words.get(keyOf(cell)));

function createLanguageReader(): Reader<string> {
  const names = new Map(languageOptions([]).map(({value, label}) => [value, label]));
  const byName = byWord(
    dictionary([...names.keys()], code =>
      [names.get(code)!, ISO6391.getName(code), ISO6391.getNativeName(code), code].map(keyOf).filter(Boolean),
    ),
  );
  return memoize((cell: string) => byName(cell) ?? (check(values.language, cell).problems[0] ? undefined : cell));
}

export function createValueReaders(): ValueReaders {
  const nothing = new Set(['', ...listed(options => t('sheet.nothing', options))]);
  const totals = new Set(listed(options => t('sheet.total', options)));
  const levels = vocabulary(INTEREST_LEVELS, (value, options) => t(`common.interest.${value}`, options));
  return {
    isNothing: memoize((cell: string) => nothing.has(keyOf(cell))),
    isTotal: cell => totals.has(keyOf(cell).replace(/\d+$/, '')),
    flag: byWord(
      vocabulary([true, false], (yes, options) =>
        yes ? `1,${t('sheet.yes', options)},${t('sheet.otherYes', options)}` : `0,${t('sheet.no', options)}`,
      ),
    ),
    outcome: byWord(
      vocabulary(
        OUTCOMES,
        (value, options) => `${value},${t(`rv.outcome.${value}`, options)},${t(`sheet.outcome.${value}`, options)}`,
      ),
    ),
    progressStage: byWord(
      vocabulary(
        PROGRESS_STAGES,
        (value, options) => `${value},${t(`common.stage.${value}`, options)},${t(`sheet.stage.${value}`, options)}`,
      ),
    ),
    language: createLanguageReader(),
    bestTimes: memoize(createTimesReader()),
    percent: memoize((cell: string) => lookUp(levels, keyOf(cell)) ?? percentOf(cell)),
  };
}
