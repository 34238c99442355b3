import fc from 'fast-check';
import {addedText} from '../../src/utils/addedText';
import {textIn} from '../../src/utils/drafts';
import {mergeNotes} from '../../src/utils/mergeNotes';

test.each([
  ['Has a dog', 'Has a dog\nWorks nights', 'Works nights'],
  ['Has a dog.', 'Has a dog. Works nights.', 'Works nights.'],
  ['Has a dog', 'Deaf. Has a dog and a cat', 'Deaf. … and a cat'],
  ['有狗。', '有狗。上夜班', '上夜班'],
  ['One\nTwo', 'Two\r\nOne', ''],
  ['Not home', 'Not home\nNot home', 'Not home'],
  ['No', 'Not interested', 'Not interested'],
  ['Ring', 'Ring\nRing twice', 'Ring twice'],
  ['Flat 1', 'Flat 12', 'Flat 12'],
  ['Not home', 'Not interested', 'Not interested'],
  ['Has a dog', 'Has a big dog', 'big dog'],
  ['Lost her son. Drinks a lot.', 'Lost her son. Likes Psalm 37. Drinks a lot.', 'Likes Psalm 37'],
  ['Lost her son in May and drinks a lot', 'Lost her only son in May and now drinks a lot', 'only … now'],
  ['She is home on Mondays', 'She is home on Mondays, he is home on Fridays', ', he is home on Fridays'],
  ['她有一只狗。丈夫反对。', '她有一只狗。上夜班，丈夫反对。', '上夜班，'],
])('from %j to %j, %j was typed', (before, after, typed) => expect(addedText(before, after)).toBe(typed));

test('a draft whose return visit has gone shows none of the notes that were there', () => {
  const draft = {began: {notes: 'Has a dog', contact: ''}, entered: {notes: 'Has a dog\nWorks nights', contact: '555'}};
  expect(textIn(draft)).toBe('555\nWorks nights');
});

test.each([
  ['Has a dog\nWorks nights', 'Has a dog\nSpeaks Polish', 'Has a dog\nWorks nights\nSpeaks Polish'],
  [
    'Has a dog. Deaf.\nRing first and wait',
    'Has a dog. Likes Psalm 37. Deaf.\nRing first',
    'Has a dog. Likes Psalm 37. Deaf.\nRing first and wait',
  ],
  ['Ask for Mr. Smith', 'Ask for Mr. Jones', 'Ask for Mr. Smith\nAsk for Mr. Jones'],
  ['Flat 1', 'Flat 12', 'Flat 1\nFlat 12'],
  ['有狗。上夜班。', '有狗。耳背。', '有狗。上夜班。耳背。'],
])('%j and %j merge as %j', (standing, other, merged) => expect(mergeNotes(standing, other)).toBe(merged));

test('a merge has every word of either version, as often as that one has it', () => {
  const notes = fc
    .array(fc.constantFrom('dog ', 'cat. ', 'Mr. ', 'no\n', '\n', 'is ', '3.5 ', '狗。 '))
    .map(all => all.join(''));
  const times = (word, text) => text.split(/\s+/).filter(each => each === word).length;
  fc.assert(
    fc.property(notes, notes, (...versions) =>
      versions.every(version =>
        (version.match(/\S+/g) ?? []).every(
          word => times(word, mergeNotes(...versions).replaceAll('。', '。 ')) >= times(word, version),
        ),
      ),
    ),
    {seed: 1, numRuns: 500},
  );
});
