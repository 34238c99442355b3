import {check, FIELD_SCHEMAS, joinRequest, transferRequest, values, verifyRequest} from '../src/index.ts';

const rv = {alias: 'Rosa', locationText: 'Green door'};
const problemIn = fields => check(FIELD_SCHEMAS.returnVisit.create, {...rv, ...fields}).problems[0];

test.each([
  ['interest', 60],
  ['interest', '50'],
  ['interest', null],
  ['alias', ''],
  ['alias', ' \u200b '],
  ['alias', undefined],
  ['alias', 'x'.repeat(41)],
  ['alias', 'a\0b'],
  ['notes', 'a\ud83d'],
  ['nextVisitAt', '2027-02-30'],
  ['nextVisitAt', '2027-02-01T24:00'],
  ['nextVisitAt', '2027-02-01T10:00Z'],
  ['bestTimes', [{weekday: 1, startMin: 600, endMin: 600}]],
  ['ownerId', 'x'],
  ['status', 'active'],
])('%s cannot be %j, and the problem names the field', (field, value) => {
  expect(problemIn({[field]: value})?.field).toBe(field);
});

test('length counts characters, not UTF-16 units', () => {
  expect(problemIn({alias: '😀'.repeat(40)})).toBeUndefined();
  expect(problemIn({alias: '😀'.repeat(41)}).message).toBe('alias can hold up to 40 characters.');
});

test('a pin comes whole', () => {
  expect(problemIn({lat: 1, lng: 2})).toBeUndefined();
  expect(problemIn({lat: null, lng: null})).toBeUndefined();
  expect(problemIn({lat: 1}).field).toBe('lng');
  expect(problemIn({lat: null, lng: 2}).field).toBe('lat');
});

test('codes and addresses are read as people type them', () => {
  expect(check(joinRequest, {joinCode: ' abcd–23 45 '}).value).toEqual({joinCode: 'ABCD2345'});
  expect(check(verifyRequest, {email: ' Ann@Example.ORG ', code: '123 456'}).value).toEqual({
    email: 'ann@example.org',
    code: '123456',
  });
});

test('only a loan has an end date', () => {
  const id = '0b0e5d0c-2f0a-4c53-9d55-3a5a1d3f6a10';
  const fieldAtFault = body => check(transferRequest, {rvId: id, toId: id, ...body}).problems[0]?.field;
  expect(fieldAtFault({kind: 'temporary'})).toBe('endsAt');
  expect(fieldAtFault({kind: 'permanent', endsAt: '2027-03-01'})).toBe('endsAt');
  expect(fieldAtFault({kind: 'temporary', endsAt: '2027-03-01'})).toBeUndefined();
});

test.each([
  ['2027-01-31T09:00:00.123Z', true],
  ['2027-01-31T09:00+13:00', true],
  ['2027-02-30T09:00:00Z', false],
  ['2027-01-31', false],
])('instant %s is valid: %s', (text, valid) => expect(check(values.instant, text).problems.length === 0).toBe(valid));
