import {addDays, lastDatesOf, statusOn} from '../src/index.ts';

describe('status', () => {
  const TODAY = '2027-01-06';
  test.each([
    [29, 'active'],
    [30, 'dormant'],
    [89, 'dormant'],
    [90, 'inactive'],
  ])('after %i days is %s, counted from the last met visit or else from creation', (days, status) => {
    const then = addDays(TODAY, -days);
    expect(statusOn({status: 'inactive', lastMetAt: `${then}T23:59`, createdOn: TODAY}, TODAY)).toBe(status);
    expect(statusOn({status: 'active', lastMetAt: null, createdOn: then}, TODAY)).toBe(status);
  });

  test('stays archived', () => {
    expect(statusOn({status: 'archived', lastMetAt: null, createdOn: '2020-01-01'}, TODAY)).toBe('archived');
  });

  test('ignores a back-dated visit until the later one is deleted', () => {
    const [january, june] = ['2027-01-05', '2026-06-10'].map(visitedAt => ({visitedAt, outcome: 'met'}));
    const after = visits => statusOn({status: 'active', createdOn: TODAY, ...lastDatesOf(visits)}, TODAY);
    expect([after([january, june]), after([june, january]), after([june])]).toEqual(['active', 'active', 'inactive']);
  });

  test('rests on met visits only, while the last visit is of any outcome', () => {
    const visits = [
      {visitedAt: '2026-11-01', outcome: 'met'},
      {visitedAt: '2027-01-05', outcome: 'not_home'},
      {visitedAt: '2026-12-01', outcome: 'declined'},
    ];
    expect(lastDatesOf(visits)).toEqual({lastVisitAt: '2027-01-05', lastMetAt: '2026-11-01'});
    expect(lastDatesOf([])).toEqual({lastVisitAt: null, lastMetAt: null});
  });
});
