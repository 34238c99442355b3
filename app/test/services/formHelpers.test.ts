import {changedFields} from '../../src/utils/changedFields';
import {phoneNumbersIn} from '../../src/utils/phoneNumber';

test.each([
  ['020 7946 0000', '02079460000'],
  ['+44 (0)20 7946-0000', '+442079460000'],
  ['(+34) 612.345.678', '+34612345678'],
  ['(202) 555–0100', '2025550100'],
  ['030/901820', '030901820'],
  ['06.12.34.56.78', '0612345678'],
  ['08-12 34 56', '08123456'],
  ['8 916 123-45-67', '89161234567'],
  ['0044 20 7946 0000', '00442079460000'],
  ['０３－１２３４－５６７８', '0312345678'],
  ['٥٥٥٠١٤٢', '5550142'],
  ['९८७६५ ४३२१०', '9876543210'],
  ['020 7946 0000 ext 12', '02079460000'],
  ['07700 900000 / 07700 900001', '07700900000 07700900001'],
  ['5550142/5550177', '5550142 5550177'],
  ['555 0142, 555 0177', '5550142 5550177'],
  ['555 0142 555 0177', '5550142 5550177'],
  ['13812345678或13912345678', '13812345678 13912345678'],
  ['Son: 07700 900000, after 6', '07700900000'],
  ['Flat 12-14, ring 555 0142', '5550142'],
  ['after 17.30 555 0142', '5550142'],
  ['555 0142 17:30', '5550142'],
  ['9-17 555 0142', '5550142'],
  ['from 12/03/2026 555 0142', '5550142'],
  ['Ask at number 12', ''],
  ['Ask at number 1214', ''],
])('the contact %s dials %s', (contact, numbers) => {
  expect(
    phoneNumbersIn(contact)
      .map(({dialled}) => dialled)
      .join(' '),
  ).toBe(numbers);
});

test('only changed fields are sent, and a pin goes whole', () => {
  const before = {alias: 'Rosa', area: 'Mill Lane', times: [{weekday: 1}], lat: 1, lng: 2};
  const changed = edits => changedFields(before, {...structuredClone(before), ...edits}, ['lat', 'lng']);
  expect(changed({})).toEqual({});
  expect(changed({area: null})).toEqual({area: null});
  expect(changed({lat: 3})).toEqual({lat: 3, lng: 2});
});
