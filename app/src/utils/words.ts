/** Numbers, lists and the order of names, as the app's language has them. */
import {nameOrderIn} from '@rvt/rules';
import {directed, isolate, perLanguage, t, voice} from '../i18n';

const numberFormat = perLanguage(({locale}) => new Intl.NumberFormat(locale, {maximumFractionDigits: 1}));

const nameOrder = perLanguage(({spoken}) => nameOrderIn(spoken));

export const formatNumber = (number: number): string => numberFormat().format(number);

export const compareNames = (a: string, b: string): number => nameOrder()(a, b);

export const spokenLanguage = (): string => voice.getState().spoken;

export const formatList = (items: readonly string[]): string =>
  directed(items.map(isolate).join(t('common.listSeparator')));

/** Short facts on one line. An empty one is left out. */
export const dotted = (...facts: (string | null | undefined)[]): string =>
  directed(facts.flatMap(fact => (fact ? isolate(fact) : [])).join(' · '));
