import {readdirSync, readFileSync} from 'node:fs';
import {asciiDigits, bestLanguage, check, joinRequest, verifyRequest} from '@rvt/rules';
import {translations} from '../../../scripts/languages/catalogues.ts';
import {faultsIn, flatten, stemOf} from '../../../scripts/languages/faults.ts';
import {GENERATED_WORDS} from '../../../scripts/languages/generated.ts';
import {learn, speak, t, tPlain} from '../../src/i18n';
import {en} from '../../src/i18n/en';
import {TRANSLATIONS} from '../../src/i18n/languages';
import {findHeadings} from '../../src/services/import/sheet/headings';
import {createDateReader} from '../../src/services/import/sheet/dates';
import {createValueReaders} from '../../src/services/import/sheet/values';
import {formatDay, formatTime} from '../../src/utils/dates';
import {ordinal} from '../../src/utils/ordinal';
import {weekdayName} from '../../src/utils/week';

const all = [{tag: 'en', words: en}, ...translations];
const US = {code: 'US', uses24HourClock: false};

afterEach(() => speak('en', US));

describe('the catalogues', () => {
  test.each(all)('$tag is complete', ({tag, words}) => {
    expect(
      faultsIn(
        tag,
        words,
        translations.map(other => other.words),
      ),
    ).toEqual([]);
  });

  test('each folder is listed, and each line loads its own folder', async () => {
    const folders = readdirSync('app/src/i18n', {withFileTypes: true}).filter(entry => entry.isDirectory());
    expect(folders.map(({name}) => name).sort()).toEqual(all.map(({tag}) => tag).sort());
    for (const {tag, words} of translations) {
      expect({...(await TRANSLATIONS[tag].load())}).toEqual(words);
    }
  });

  test('the check sees a lost key, a stray key, a changed placeholder and a missing form', () => {
    const {ok, ...common} = en.common;
    expect(faultsIn('en', {...en, common: {...common, okay: ok, showMore: 'More ({{number}})'}})).toEqual([
      'common.ok is missing',
      'common.showMore lacks {{count}}',
      'common.showMore has an unknown {{number}}',
      'common.okay is not used',
    ]);
    expect(faultsIn('ru', en)).toEqual(
      expect.arrayContaining(['list.found_few is missing', 'list.found_one lacks {{count}}']),
    );
  });

  test('the app uses every key', () => {
    const source = ['app/src', 'app/web']
      .flatMap(folder => readdirSync(folder, {recursive: true}).map(file => `${folder}/${file}`))
      .filter(file => /\.tsx?$/.test(file) && !file.includes('/i18n/'))
      .map(file => readFileSync(file, 'utf8'))
      .join('\n');
    const literals = new Set(source.match(/(?<=')\w+\.[\w.]+(?=')/g));
    const templates = source
      .match(/(?<=`)\w+\.[\w.]*\$\{[^`]*(?=`)/g)
      .map(key => new RegExp(`^${key.replace(/\$\{.*?\}/g, '.+')}$`));
    const groups = source.match(/(?<=')[\w.]+(?=', \{returnObjects)/g).map(key => new RegExp(`^${key}\\.`));
    const readByTheBuild = /^(outside\.|install\.(browser\.|description))/;
    const unused = flatten(en)
      .map(([key]) => stemOf(key))
      .filter(
        key => !literals.has(key) && ![readByTheBuild, ...templates, ...groups].some(pattern => pattern.test(key)),
      );
    expect(unused).toEqual([]);
  });

  test.each(Object.keys(GENERATED_WORDS))('%s is as `npm run generate` writes it', file => {
    expect(readFileSync(file, 'utf8')).toBe(GENERATED_WORDS[file]);
  });
});

test.each([
  [['pt-PT'], 'pt-BR'],
  [['zh-Hant-TW', 'es'], 'zh-Hans'],
  [['sv-SE', 'ES-419', 'en'], 'es'],
  [['en-GB', 'es'], 'en'],
  [['est'], 'en'],
])('a phone in %j gets %s', (wanted, language) => {
  expect(bestLanguage(wanted, ['en', 'es', 'pt-BR', 'zh-Hans'])).toBe(language);
});

test('digits of any script are digits', () => {
  expect(asciiDigits('٠٩ ۴ ७ ৮ ๓ ５ 𞥙 𝟡 7x')).toBe('09 4 7 8 3 5 9 9 7x');
  expect(check(verifyRequest, {email: 'a@example.org', code: '١٢٣ ٤٥٦'}).value.code).toBe('123456');
  expect(check(joinRequest, {joinCode: 'ａｂcd-٢٣۴۵'}).value.joinCode).toBe('ABCD2345');
});

test('a name that runs the other way is isolated on screen, and never in saved text', () => {
  expect(t('group.asks', {name: 'Ana'})).toBe('Ana asks to join');
  expect(t('group.asks', {name: 'ليلى'})).toBe('\u200e\u2068ليلى\u2069 asks to join');
  expect(tPlain('notSaved.line', {label: 'Name', value: 'ليلى'})).toBe('Name: ليلى');
  learn('he', {common: {ok: 'אישור'}, group: {asks: '{{name}} מבקש'}});
  speak('he', US);
  expect(t('group.asks', {name: 'Ana'})).toBe('\u200f\u2068Ana\u2069 מבקש');
});

test('Import reads what Export wrote in any other language', () => {
  const readers = createValueReaders();
  for (const {tag, words} of all) {
    speak(tag, US);
    const monday = weekdayName(1, 'short');
    speak('en', US);
    expect(findHeadings([Object.values(words.sheet.heading)]).columns).toEqual(Object.keys(words.sheet.heading));
    expect(Object.values(words.common.stage).map(readers.progressStage)).toEqual(Object.keys(words.common.stage));
    expect(Object.values(words.rv.outcome).map(readers.outcome)).toEqual(Object.keys(words.rv.outcome));
    expect(readers.flag(words.sheet.yes)).toBe(true);
    expect(readers.bestTimes(`${monday} 08:00-12:00`)).toEqual([{weekday: 1, startMin: 480, endMin: 720}]);
  }
});

test.each([
  ['de', ['Vorname', 'Straße', 'Handy'], 'nicht angetroffen', '9. März 2026'],
  ['ru', ['ФИО', 'Улица', 'Сотовый'], 'не открыли', '9 марта 2026 г.'],
  ['ar', ['صاحب البيت', 'الشارع', 'الجوال'], 'غائب', '٩ مارس ٢٠٢٦'],
  ['ar', ['صاحب البيت', 'الشارع', 'الجوال'], 'غائب', '9 آذار 2026'],
])('after a switch to %s, Import reads a sheet written by hand', async (tag, headings, outcome, day) => {
  learn(tag, await TRANSLATIONS[tag].load());
  speak(tag, US);
  const readers = createValueReaders();
  expect(findHeadings([headings]).columns).toEqual(['alias', 'locationText', 'contact']);
  expect(readers.outcome(outcome)).toBe('not_home');
  expect(Object.values(createDateReader('2027-01-01')(day, true))).toContain('2026-03-09');
});

test.each(all)('Import reads best times as $tag words them', ({tag, words}) => {
  learn(tag, words);
  speak(tag, US);
  const {bestTimes} = createValueReaders();
  const afternoon = words.rv.week.block.afternoon;
  expect(bestTimes(`${weekdayName(1, 'long')} ${afternoon}`)).toMatchObject([{weekday: 1, startMin: 720}]);
  for (const weekend of words.sheet.weekend.split(/[,，、]/)) {
    expect(bestTimes(`${weekend} ${afternoon}`)).toMatchObject([{weekday: 6}, {weekday: 0}]);
  }
});

describe('with only the Intl that Hermes has', () => {
  const nodeIntl = Intl;
  beforeAll(async () => {
    const {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales} = Intl;
    globalThis.Intl = {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales};
    await import('../../src/i18n/pluralRules');
    await import('@formatjs/intl-pluralrules/locale-data/uk.js');
    await import('@formatjs/intl-pluralrules/locale-data/hi.js');
  });
  afterAll(() => (globalThis.Intl = nodeIntl));

  test('plurals follow the language, and exactly one can have words of its own', () => {
    learn('uk', {
      list: {found_single: 'it', found_one: '{{count}} one', found_few: '{{count}} few', found_many: '{{count}} many'},
    });
    speak('uk', US);
    expect([1, 2, 11, 21].map(count => t('list.found', {count}))).toEqual(['it', '2 few', '11 many', '21 one']);
  });

  test.each([
    ['ru', ['21 день назад', '2 дня назад', '3 дня назад', '11 дней назад']],
    ['ar', ['قبل 21 يومًا', 'قبل يومين', 'قبل 3 أيام', 'قبل 11 يومًا']],
  ])('%s has its plural forms', async (tag, expected) => {
    learn(tag, await TRANSLATIONS[tag].load());
    speak(tag, US);
    expect([21, 2, 3, 11].map(count => tPlain('common.day.daysAgo', {count}))).toEqual(expected);
  });

  test('a tag with a region finds its language’s rules', () => {
    learn('hi-IN', {list: {found_one: 'one', found_other: 'other'}});
    speak('hi-IN', US);
    expect([0, 1, 2].map(count => t('list.found', {count}))).toEqual(['one', 'one', 'other']);
  });

  test('English has its ordinals', () => {
    expect([1, 2, 3, 11, 23].map(ordinal)).toEqual(['1st', '2nd', '3rd', '11th', '23rd']);
  });

  test('dates are in the language, and the clock is the region’s', () => {
    speak('de', {code: 'DE', uses24HourClock: true});
    expect([formatDay('2026-05-09', '2027-01-01'), formatTime('2026-05-09T14:10')]).toEqual(['9. Mai 2026', '14:10']);
    speak('de', US);
    expect(formatTime('2026-05-09T14:10')).toMatch(/^2:10\sPM$/);
    speak('ar', {code: 'SA', uses24HourClock: true});
    expect(formatDay('2026-05-09', '2027-01-01')).toBe('9 مايو 2026');
  });
});

test.each([
  ['9 كانون الثاني 2026', '2026-01-09'],
  ['الاثنين ٩ تشرين الأول ٢٠٢٦', '2026-10-09'],
  ['9 جويلية 2026', '2026-07-09'],
])('Import reads %s, as the Levant or the Maghreb names the month', async (text, day) => {
  learn('ar', await TRANSLATIONS.ar.load());
  speak('ar', US);
  expect(createDateReader('2027-01-01')(text, true).dayFirst).toBe(day);
});
