import {holderAt, viewersOf} from '../src/index.ts';

const NOW = '2027-03-10T12:00:00.000Z';
const member = (id, role = 'publisher', membership = 'active') => ({id, role, membership});
const members = [member('ana'), member('ben'), member('dan', 'overseer'), member('pat', 'overseer', 'pending')];
const own = {ownerId: 'ana', holderId: 'ana', groupId: 'group', loanEndsAt: null};
const viewers = rv => viewersOf({...own, ...rv}, members, NOW).map(({userId, standing}) => `${userId} ${standing}`);

test('names the owner and the active overseers, and no fellow member', () => {
  expect(viewers({})).toEqual(['ana owner', 'dan overseer']);
});

test('names nobody else for an RV outside any group', () => {
  expect(viewers({groupId: null})).toEqual(['ana owner']);
});

test('names a holder up to the instant that the loan ends', () => {
  expect(viewers({holderId: 'ben', loanEndsAt: '2027-03-10T12:00:00.001Z'})).toContain('ben holder');
  expect(viewers({holderId: 'ben', loanEndsAt: NOW})).toEqual(['ana owner', 'dan overseer']);
  expect(holderAt({...own, holderId: 'ben', loanEndsAt: NOW}, NOW)).toBe('ana');
});

test('names each person once, by their strongest standing', () => {
  expect(viewers({ownerId: 'dan', holderId: 'dan'})).toEqual(['dan owner']);
  expect(viewers({holderId: 'dan', loanEndsAt: '2027-04-01T00:00:00.000Z'})).toEqual(['ana owner', 'dan holder']);
});
