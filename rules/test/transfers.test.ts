import fc from 'fast-check';
import {isOpen, LIVE_STEPS, partyTo, stepOf} from '../src/index.ts';

const TODAY = '2027-03-10';
const NOON = '2027-03-10T12:00:00.000Z';
const transfer = fields => ({
  fromId: 'ana',
  toId: 'ben',
  suggestedBy: null,
  kind: 'permanent',
  endsAt: null,
  state: 'proposed',
  ownerApprovedAt: NOON,
  updatedAt: NOON,
  ...fields,
});
const suggestion = {suggestedBy: 'dan', ownerApprovedAt: null};
const until = endsAt => ({kind: 'temporary', endsAt});

test.each([
  ['suggested', false, suggestion],
  ['rejected', false, {...suggestion, state: 'declined'}],
  ['withdrawn', false, {...suggestion, state: 'cancelled'}],
  ['proposed', true, {suggestedBy: 'dan'}],
  ['accepted', true, {state: 'accepted'}],
  ['accepted', true, {state: 'introduced'}],
  ['given', false, {state: 'completed'}],
  ['lent', true, {state: 'completed', ...until(TODAY)}],
  ['returned', false, {state: 'returned', ...until('2027-04-01')}],
  ['declined', false, {state: 'declined'}],
  ['cancelled', false, {state: 'cancelled', ...until('2027-04-01')}],
  ['expired', false, {state: 'cancelled', ...until('2027-03-08')}],
])('is %s, and open is %s, with %j', (step, open, fields) => {
  expect(stepOf(transfer(fields), TODAY)).toBe(step);
  expect(isOpen(transfer(fields))).toBe(open);
});

test.each([
  ['returned', {state: 'completed'}],
  ['expired', {state: 'accepted'}],
  ['withdrawn', suggestion],
])('is %s on the day after its last, before the server has said so', (step, fields) => {
  expect(stepOf(transfer({...fields, ...until(TODAY)}), TODAY) in LIVE_STEPS).toBe(true);
  expect(stepOf(transfer({...fields, ...until(TODAY)}), '2027-03-11')).toBe(step);
});

test('the person suggested is no party to it until the owner approves', () => {
  const parties = fields => ['ana', 'ben', 'dan', 'eve'].map(id => partyTo(transfer(fields), id));
  expect(parties(suggestion)).toEqual(['sender', 'onlooker', 'suggester', 'onlooker']);
  expect(parties({suggestedBy: 'dan'})).toEqual(['sender', 'recipient', 'suggester', 'onlooker']);
  expect(parties({...suggestion, toId: 'dan'})[2]).toBe('suggester');
  expect(parties({suggestedBy: 'dan', toId: 'dan'})[2]).toBe('recipient');
});

test('an open transfer is never a dead end: either person can end it', () => {
  const fields = fc.record({
    state: fc.constantFrom('proposed', 'accepted', 'introduced', 'completed', 'declined', 'cancelled', 'returned'),
    terms: fc.constantFrom({}, until(TODAY), until('2027-06-01')),
  });
  fc.assert(
    fc.property(fields, ({state, terms}) => {
      const one = transfer({state, ...terms});
      const {sender = [], recipient = []} = LIVE_STEPS[stepOf(one, TODAY)]?.actions ?? {};
      const canEnd = actions => actions.some(action => ['cancel', 'decline', 'return'].includes(action));
      expect([canEnd(sender), canEnd(recipient)]).toEqual([isOpen(one), isOpen(one)]);
    }),
    {seed: 1},
  );
});
