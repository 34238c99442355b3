import {changedFields} from '../../src/utils/changedFields';
import {dialLink} from '../../src/utils/phoneNumber';

test.each([
  ['020 7946 0000', 'tel:02079460000'],
  ['+44 (0)20 7946-0000', 'tel:+442079460000'],
  ['(+34) 612.345.678', 'tel:+34612345678'],
  ['(202) 555–0100', 'tel:2025550100'],
  ['030/901820', 'tel:030901820'],
  ['０３－１２３４－５６７８', 'tel:0312345678'],
  ['07700 900000 / 07700 900001', 'tel:07700900000'],
  ['Son: 07700 900000, after 6', 'tel:07700900000'],
  ['Ask at number 12', null],
])('the contact %s dials %s', (contact, link) => {
  expect(dialLink(contact)).toBe(link);
});

test('only changed fields are sent, and a pin goes whole', () => {
  const before = {alias: 'Rosa', area: 'Mill Lane', times: [{weekday: 1}], lat: 1, lng: 2};
  const changed = edits => changedFields(before, {...structuredClone(before), ...edits}, ['lat', 'lng']);
  expect(changed({})).toEqual({});
  expect(changed({area: null})).toEqual({area: null});
  expect(changed({lat: 3})).toEqual({lat: 3, lng: 2});
});
