import fc from 'fast-check';
import {fold, matchesIn, searchRecords} from '../src/index.ts';

const record = (fields = {}, topics: (string | null)[] = [], notes: string | null = null) => ({
  rv: {alias: 'Someone', area: null, locationText: 'No. 4', contact: null, notes: '', nextTopic: null, ...fields},
  visits: topics.map(topic => ({topic, notes})),
});
const finds = (query: string, one) => searchRecords([one], query).length === 1;
const anyText = fc.string({
  unit: fc.oneof(fc.string({unit: 'grapheme', maxLength: 1}), fc.constantFrom(...'aZé ßΣ’\n')),
});

test.each([
  ['munoz', 'Muñoz'],
  ['MUÑOZ', 'Munoz'],
  ['mun\u0303oz', 'Muñoz'],
  ['  rosa\u00a0', 'Rosa'],
  ['blue gate', 'Blue \n Gate'],
  ['李', '李明'],
  ['김', '김민준'],
  ['nguyen duc', 'Nguyễn Đức'],
  ['strasse', 'STRAẞE'],
  ['soren', 'Søren'],
  ['lukasz', 'Łukasz'],
  ['isik', 'IŞIK'],
  ['ismail', 'İsmail'],
  ['mensa', 'Mɛnsa'],
  ['οδυσ', 'Ὀδυσσεύς'],
  ['ΝΙΚΟΣ', 'Νίκος'],
  ['алена', 'Алёна'],
  ['محمد', 'مُحَمَّد'],
  ['\u0639\u0644\u064a', '\u0639\u0644\u06cc'],
  ['שרה', 'שָׂרָה'],
  ['タナカ', 'ﾀﾅｶ'],
  ['flat 12', 'ﬂat １２'],
  ["o'brien", 'O’Brien'],
  ['o’brien', "O'Brien"],
  ["o'brien", 'O´Brien'],
  ['"the hill"', '“The Hill”'],
  ['5:3-5', 'Matthew 5:3–5'],
  ['wait...', 'wait…'],
  ['1/2', '½'],
  ['rosa', '\u202aRo\u00adsa\u202c'],
  ['(back', 'Flat (back door)'],
  ['🌹', 'Rosa 🌹'],
  ['st marys', "St. Mary's Close"],
  ["St. Mary's", 'St Marys Close'],
  ['stmarys', 'St. Mary’s Close'],
  ['anne marie', 'Anne-Marie'],
  ['anne-marie', 'Anne Marie'],
  ['annemarie', '(Anne - Marie)'],
  ['anne marie', 'Annemarie'],
  ['valdes teodoro', 'Teodoro Valdés'],
  ['5550142', '(555) 01-42'],
  ['(555) 0142', '5550142'],
  ['0090012', '07700 900.123'],
  ['+447700', '(+44) 7700 900123'],
  ['0301234567', '030/1234567'],
  ['555 0142', '٥٥٥٠١٤٢'],
])('%j finds %j', (query, alias) => {
  expect(finds(query, record({alias}))).toBe(true);
});

test.each([
  ['李', '王明'],
  ['기', '김민준'],
  ['カ', 'ガ'],
  ['कल', 'काल'],
  ['rose', 'Rosa'],
  ['r.sa', 'Rosa'],
  ['.*', 'Rosa'],
  ['%', 'Rosa'],
  ['null', 'Rosa'],
  ['rosano', 'Rosa'],
  ['rosa', 'Zero sales'],
  ['rosa quarry', 'Rosa'],
  ['1/2', 'Flat 12'],
  ['a+b', 'ab'],
])('%j does not find %j', (query, alias) => {
  expect(finds(query, record({alias}, [null]))).toBe(false);
});

test.each([
  ['alias', record({alias: 'Blue gate'})],
  ['area', record({area: 'Blue gate'})],
  ['locationText', record({locationText: 'Blue gate'})],
  ['notes', record({notes: 'Blue gate'})],
  ['contact', record({contact: 'Blue gate'})],
  ['nextTopic', record({nextTopic: 'Blue gate'})],
  ['visitNotes', record({}, ['Blue'], 'Blue gate')],
  ['topic', record({}, [null, 'Psalm 37', 'Blue gate'])],
])('search looks in the %s', (field, one) => {
  expect(searchRecords([record(), one], 'blue gate')).toEqual([one]);
  expect(matchesIn(one, 'blue gate')).toEqual([{field, excerpt: 'Blue gate'}]);
});

test('words may lie in different texts, and each that is not in view is pointed out', () => {
  const one = record({alias: 'Teodoro Valdés', locationText: 'Quarry Road', contact: '555 0142'});
  expect(finds('0142 teodoro quarry', one)).toBe(true);
  expect(matchesIn(one, '0142 teodoro quarry', ['alias'])).toEqual([
    {field: 'locationText', excerpt: 'Quarry Road'},
    {field: 'contact', excerpt: '555 0142'},
  ]);
  expect(matchesIn(one, 'valdes', ['alias'])).toEqual([]);
});

test('a blank query finds everything and points at nothing', () => {
  expect(finds(' \t', record())).toBe(true);
  expect(matchesIn(record(), ' ')).toEqual([]);
});

test('an excerpt keeps the user’s spelling and a few words on either side', () => {
  const notes = 'Große Straße, größer als früher.\n\nThe café has a blue gate and a very loud dog';
  expect(matchesIn(record({notes}), 'CAFE')[0].excerpt).toBe('…als früher. The café has a blue…');
});

test('any run of whole words in the notes is found', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, words, after) =>
      finds(words, record({notes: `${before} ${words} ${after}`})),
    ),
    {seed: 1, numRuns: 1000},
  );
});

test('neither the order of the words nor their stops, hyphens and apostrophes matter', () => {
  const words = fc.array(fc.stringMatching(/^[a-cñ0-2]{1,4}$/), {minLength: 1, maxLength: 5});
  const gap = fc.constantFrom(' ', '-', '. ', '’', '', ' – ');
  fc.assert(
    fc.property(words, gap, gap, (parts, stored, typed) => {
      const one = record({notes: parts.join(stored)});
      return finds(parts.join(typed), one) && finds([...parts].reverse().join(' '), one);
    }),
    {seed: 3, numRuns: 500},
  );
});

test('folding ignores case and Unicode form, and a second fold changes nothing', () => {
  fc.assert(
    fc.property(anyText, text => {
      const folded = fold(text);
      expect([text.normalize('NFD'), text.toLowerCase(), ` ${text}\n`, folded].map(fold)).toEqual(
        Array(4).fill(folded),
      );
    }),
    {seed: 2, numRuns: 1000},
  );
});
