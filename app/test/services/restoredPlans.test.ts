import {owedVisit} from '@rvt/rules';
import {repairsOf} from '../../src/services/restore/repairs';
import {NO_TRAIL} from '../../src/services/restore/trail';

const at = (hour: string) => `2027-03-10T${hour}:00:00.000Z`;
const backedUp = {id: 'rv', status: 'active', nextVisitAt: '2027-03-10', plannedAt: at('07'), createdAt: at('06')};

/** The date, and whether it is still owed, once the phone's plan is sent to a server that has the backup's. */
function afterRestore(planned, metAt: string, written = {}) {
  const visits = [{visitedAt: '2027-03-10', outcome: 'met', createdAt: at(metAt)}];
  const rv = {...backedUp, ...planned, archived: false, updatedAt: at('15')};
  const gap = {backupAt: at('08'), ahead: true};
  const remnant = {owned: true, rv, visits: [], notes: [], trail: {...NO_TRAIL, written}, pulledAt: at('16'), gap};
  const [{fields, notBefore}] = repairsOf(remnant, {rv: backedUp, visits, interventionNotes: []}, {members: []});
  return owedVisit({rv: {...backedUp, ...fields, plannedAt: notBefore}, visits});
}

test('after a restore a plan is settled exactly if it was before', () => {
  const evening = {nextVisitAt: '2027-03-10T18:00', plannedAt: at('10')};
  expect(afterRestore(evening, '11')).toBeNull();
  expect(afterRestore(evening, '09')).toBe('2027-03-10T18:00');
  // Planned anew for the same date, by this phone or after it by another.
  expect(afterRestore({plannedAt: at('10')}, '09')).toBe('2027-03-10');
  expect(afterRestore({plannedAt: at('12')}, '11', {nextVisitAt: at('10')})).toBe('2027-03-10');
});
