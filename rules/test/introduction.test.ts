import {introductionLacks} from '../src/index.ts';

const accepted = {state: 'accepted', acceptedOn: '2027-03-10'};

test.each([
  ['on the day of acceptance', '2027-03-10T08:00', 'met', accepted, null],
  ['the day before', '2027-03-09T23:59', 'met', accepted, 'date'],
  ['with nobody home', '2027-03-11', 'not_home', accepted, 'meeting'],
  ['that was declined', '2027-03-11', 'declined', accepted, 'meeting'],
  ['before acceptance', '2027-03-11', 'met', {state: 'proposed', acceptedOn: null}, 'acceptance'],
  ['after a cancellation', '2027-03-11', 'met', {...accepted, state: 'cancelled'}, 'acceptance'],
])('what a joint visit %s lacks', (_, visitedAt, outcome, transfer, lacks) => {
  expect(introductionLacks({visitedAt, outcome}, transfer)).toBe(lacks);
});
