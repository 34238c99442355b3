/** Taking two people for one would lose one of them, and taking one for two would double them. */
import {preview, snapshotWith} from '../support/files';

const sheet = rows => ['Name,Address,Phone,Notes', ...rows].join('\n');

async function countsOf(held, arriving) {
  const {people} = await preview(sheet(held));
  const records = people.map(({fields}, at) => ({rv: {...fields, id: `held-${at}`, ownerId: 'me'}, visits: []}));
  const {counts} = await preview(sheet(arriving), {}, {snapshot: snapshotWith(records)});
  return {here: counts.here, new: counts.new};
}

test.each([
  [
    'the same name and address, however written',
    'María,"12, Mill Lane",,Has a dog',
    'MARIA,12 mill lane,,Works nights',
  ],
  ['the same name and number, at another address', 'Maria,Mill Lane,555 0142,', 'Maria,Hill Road,555-0142,'],
  ['no address, and every detail the same', 'Maria,,,Has a dog', 'Maria,,,Has a dog'],
])('someone with %s is already here', async (_, held, arriving) => {
  expect(await countsOf([held], [arriving])).toEqual({here: 1, new: 0});
});

test.each([
  ['the same name, and neither address nor number', 'Maria,,,Has a dog', 'Maria,,,Works nights'],
  ['the same name, at another address', 'Maria,Mill Lane,,', 'Maria,Hill Road,,'],
  ['the same address and number, and another name', 'Maria,Mill Lane,555 0142,', 'Rosa,Mill Lane,555 0142,'],
])('someone with %s is new', async (_, held, arriving) => {
  expect(await countsOf([held], [arriving])).toEqual({here: 0, new: 1});
});

test('a record stands for only one person of a file', async () => {
  const arriving = ['Maria,Mill Lane,,Mother', 'Maria,Mill Lane,,Daughter'];
  expect(await countsOf(['Maria,Mill Lane,,Daughter'], arriving)).toEqual({here: 1, new: 1});
});
