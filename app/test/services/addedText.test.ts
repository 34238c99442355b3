import {addedText} from '../../src/utils/addedText';
import {textIn} from '../../src/utils/drafts';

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
