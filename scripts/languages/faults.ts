/** What a translation must have in common with the English catalogue. */
import ISO6391 from 'iso-639-1';
import {en} from '../../app/src/i18n/en/index.ts';

const FORM = /_(one|other|ordinal_\w+)$/;
const COUNTS = Array.from({length: 1001}, (_, count) => count);
/** "{{count}} days" needs plural forms even where English never shows it for 1. */
const COUNTED_WORD = /\{\{count\}\} (?!of )\p{L}/u;

export const flatten = (words: object, prefix = ''): [string, string][] =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'object' ? flatten(value, `${prefix}${name}.`) : [[prefix + name, value]],
  );

/** For an English key. `too_many` is no plural form. */
export const stemOf = (key: string): string => key.replace(FORM, '');

const placeholdersIn = (text: string): string[] => [...text.matchAll(/{{(\w+)(, number)?}}/g)].map(([, name]) => name!);

/** Each plural form of a language, with the counts that take it. */
function formsOf(tag: string, type: Intl.PluralRuleType): Map<string, number[]> {
  const rules = new Intl.PluralRules(tag, {type});
  const forms = new Map<string, number[]>();
  for (const count of COUNTS) {
    const suffix = `${type === 'ordinal' ? '_ordinal' : ''}_${rules.select(count)}`;
    forms.set(suffix, [...(forms.get(suffix) ?? []), count]);
  }
  return forms;
}

/** `others` are the other translations, whose spreadsheets Import must tell from this one's. */
export function faultsIn(tag: string, words: typeof en, others: (typeof en)[] = []): string[] {
  const given = new Map(flatten(words));
  const english = new Map(flatten({...en, languageNames: {}}));
  const forms = {cardinal: formsOf(tag, 'cardinal'), ordinal: formsOf(tag, 'ordinal')};
  const faults: string[] = [];
  const known = new Set<string>();

  function expect(key: string, allowed: string[], needed: string[]): void {
    known.add(key);
    const text = given.get(key);
    if (text === undefined || (text === '' && english.get(key) !== '')) {
      faults.push(`${key} is missing`);
      return;
    }
    const used = placeholdersIn(text);
    faults.push(
      ...needed.filter(name => !used.includes(name)).map(name => `${key} lacks {{${name}}}`),
      ...used.filter(name => !allowed.includes(name)).map(name => `${key} has an unknown {{${name}}}`),
      ...(text.split(/[{}]/).length - 1 === 4 * used.length ? [] : [`${key} has a broken placeholder`]),
    );
  }

  for (const [key, text] of english) {
    const stem = stemOf(key);
    const names = placeholdersIn(text);
    const isCounted = key.endsWith('_other') || (key === stem && tag !== 'en' && COUNTED_WORD.test(text));
    if (isCounted || (key === stem && names.includes('count') && !given.has(key))) {
      const allowed = ['count', ...names, ...placeholdersIn(english.get(`${stem}_one`) ?? '')];
      const besidesCount = names.filter(name => name !== 'count');
      for (const [suffix, counts] of forms[key.includes('_ordinal_') ? 'ordinal' : 'cardinal']) {
        expect(stem + suffix, allowed, counts.length > 1 ? names : besidesCount);
      }
      if (given.has(`${stem}_single`)) {
        expect(`${stem}_single`, allowed, besidesCount);
      }
    } else if (key === stem) {
      expect(key, names, names);
    }
  }
  if (tag !== 'en') {
    ISO6391.getAllCodes().forEach(code => expect(`languageNames.${code}`, [], []));
  }
  faults.push(...[...given.keys()].filter(key => !known.has(key)).map(key => `${key} is not used`));

  for (const [column, heading] of Object.entries(words.sheet.heading)) {
    const clash = [words, en, ...others]
      .flatMap(({sheet}) => Object.entries(sheet.heading))
      .find(([other, text]) => other !== column && text.toLowerCase() === heading.toLowerCase());
    if (clash) {
      faults.push(`sheet.heading.${column} is "${heading}", which already heads ${clash[0]} in some language`);
    }
  }
  return faults;
}
