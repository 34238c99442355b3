/** The rules that lean on the engine: dates, Unicode, regular expressions and sorting. */
import {
  addDays,
  daysBetween,
  fold,
  isDay,
  localInstant,
  localTime,
  readCoordinates,
  sortRecords,
  statusOn,
} from '@rvt/rules';
import {same} from './same';

const TODAY = '2027-03-01';

export function checkRules() {
  same('A leap day', [addDays('2028-02-28', 1), isDay('2027-02-29')], ['2028-02-29', false]);
  same('Days over a change of clocks', daysBetween('2027-04-03T23:30', '2027-04-05'), 2);
  same('The clock in summer', localTime(new Date('2027-01-31T11:30:00Z')), '2027-02-01T00:30');
  same('An instant in winter', localInstant('2027-07-01T09:00').toISOString(), '2027-06-30T21:00:00.000Z');

  const quietFor = days => statusOn({status: 'active', lastMetAt: addDays(TODAY, -days)}, TODAY);
  same('Dormancy', [29, 30, 89, 90].map(quietFor), ['active', 'dormant', 'dormant', 'inactive']);

  for (const [typed, stored] of [
    ['munoz', 'Muñoz'],
    ['ПЕТР', 'пётр'],
    ['ｒｏｓａ', 'ROSA'],
    ['محمد', 'مُحَمَّد'],
  ]) {
    same(`Searching for ${typed}`, fold(typed), fold(stored));
  }
  same('Different names', fold('李明') === fold('李朋'), false);
  same('A pin', readCoordinates('51°30′00″N 0°07′30″W'), {pin: {lat: 51.5, lng: -0.125}});

  const record = (id, interest, days) => ({rv: {id, interest, lastVisitAt: addDays(TODAY, -days), nextVisitAt: null}});
  const records = [record('a', 50, 1), record('b', 25, 400), record('c', 100, 1), record('d', 75, 1)];
  const order = sort => sortRecords(records, sort, TODAY).map(({rv}) => rv.id);
  same('Priority', order('priority'), ['c', 'b', 'd', 'a']);
  same('Interest', order('interest'), ['c', 'd', 'a', 'b']);
}
