import fc from 'fast-check';
import {addDays, dashboardOf, INTEREST_LEVELS, matchesFilter, PROGRESS_STAGES, STATUSES} from '../src/index.ts';

const moment = {today: '2027-03-10', now: '2027-03-10T12:00:00.000Z'};
const member = (id, homeArea = '', membership = 'active') => ({id, displayName: id, homeArea, membership});
const members = [member('ana'), member('ben'), member('cy')];
const rv = (id, {quietDays = 0, visits = [], transfers = [], interventionNotes = [], ...fields} = {}) => ({
  visits,
  interventionNotes,
  transfers,
  rv: {
    id,
    ownerId: 'ana',
    holderId: 'ana',
    loanEndsAt: null,
    area: null,
    interest: 50,
    status: 'active',
    createdOn: '2026-01-01',
    lastMetAt: addDays(moment.today, -quietDays),
    progressStage: 'initial',
    nextVisitAt: null,
    lastVisitAt: null,
    ...fields,
  },
});

test('counts by today’s status, whatever the last sync said, and lists the longest quiet first', () => {
  const rvs = [
    rv('a', {quietDays: 29}),
    rv('b', {quietDays: 30, interest: 100}),
    rv('c', {quietDays: 90}),
    rv('d', {quietDays: 200, status: 'archived'}),
    rv('e', {status: 'inactive'}),
  ];
  const dashboard = dashboardOf(rvs, [], members, moment);
  expect(dashboard).toMatchObject({
    total: 4,
    byStatus: {active: 2, dormant: 1, inactive: 1, archived: 1},
    byInterest: {25: 0, 50: 3, 75: 0, 100: 1},
  });
  expect(dashboard.lapsed.map(({id}) => id)).toEqual(['c', 'b']);
});

test('counts a loan for its holder until it ends, and shows members who have none', () => {
  const lent = loanEndsAt => ({holderId: 'ben', loanEndsAt});
  const rvs = [rv('a', lent('2027-03-11T00:00:00.000Z')), rv('b', lent('2027-03-10T00:00:00.000Z')), rv('c')];
  const {byMember} = dashboardOf(rvs, [], [...members, member('pat', '', 'pending')], moment);
  expect(byMember.map(({member: {id}, count}) => `${id} ${count}`)).toEqual(['ana 2', 'ben 1', 'cy 0']);
});

test('finds the listed and home areas with no active RV, whatever their case or accents', () => {
  const rvs = [
    rv('a', {area: ' SAO JOÃO'}),
    rv('b', {area: 'Mill Lane', quietDays: 30}),
    rv('c', {area: 'Docks', status: 'archived'}),
    rv('d', {area: 'Unlisted', quietDays: 30}),
  ];
  const homes = [member('ana', 'mill lane'), member('ben', 'Hillside'), member('cy'), member('pat', 'Moor', 'pending')];
  expect(
    dashboardOf(rvs, ['São João', 'Mill Lane', 'Docks'], homes, moment).uncoveredAreas.map(({name}) => name),
  ).toEqual(['Docks', 'Hillside', 'Mill Lane']);
});

function idsIn(list, rvs) {
  const listed = dashboardOf(rvs, [], members, moment)[list];
  return listed.map(({id}) => id).join('');
}
const ago = days => addDays(moment.today, -days);

test('the keen go cold after three weeks, unless a visit is booked soon or they asked to be forgotten', () => {
  const keen = (id, fields = {}) => rv(id, {interest: 75, quietDays: 21, ...fields});
  const rvs = [
    keen('a'),
    keen('b', {quietDays: 20}),
    keen('c', {interest: 50}),
    keen('d', {nextVisitAt: ago(0)}),
    keen('e', {nextVisitAt: ago(1), interest: 100}),
    keen('f', {nextVisitAt: ago(-22)}),
    keen('g', {status: 'archived'}),
    keen('h', {interventionNotes: [{asksToDelete: true}]}),
  ];
  expect(idsIn('cold', rvs)).toBe('eaf');
});

test('a transfer stalls after a week without an answer, or two without its introduction', () => {
  const waited = (id, days, state, fields = {}) => {
    const at = `${ago(days)}T12:00:00`;
    const acceptedOn = state === 'proposed' ? null : ago(days);
    return rv(id, {transfers: [{state, endsAt: null, createdAt: at, ownerApprovedAt: at, acceptedOn, ...fields}]});
  };
  const rvs = [
    waited('a', 6, 'proposed'),
    waited('b', 7, 'proposed'),
    waited('c', 7, 'proposed', {ownerApprovedAt: null}),
    waited('d', 13, 'accepted'),
    waited('e', 14, 'accepted'),
    waited('f', 30, 'accepted', {endsAt: ago(1)}),
    waited('g', 30, 'completed', {kind: 'temporary', endsAt: ago(-9)}),
  ];
  expect(idsIn('stalled', rvs)).toBe('bce');
});

test('counts each person once among this month’s studies, and gives each area its last visit', () => {
  const study = days => ({isStudy: true, outcome: 'met', visitedAt: ago(days)});
  const rvs = [
    rv('a', {visits: [study(0), study(7)], area: 'Docks', lastVisitAt: ago(0)}),
    rv('b', {visits: [study(10)], area: 'docks', lastVisitAt: ago(10), quietDays: 40}),
    rv('c', {visits: [study(9)], status: 'archived'}),
  ];
  expect(idsIn('studies', rvs)).toBe('ac');
  expect(dashboardOf(rvs, [], [], moment).areas).toEqual([{name: 'Docks', active: 1, total: 2, lastVisitAt: ago(0)}]);
});

test('every count is the length of the list that it opens', () => {
  const anyRv = fc.record({
    quietDays: fc.nat(120),
    interest: fc.constantFrom(...INTEREST_LEVELS),
    status: fc.constantFrom(...STATUSES),
    progressStage: fc.constantFrom(...PROGRESS_STAGES),
    area: fc.constantFrom(null, 'Docks', ' docks', 'Moor'),
    holderId: fc.constantFrom('ana', 'ben', 'cy'),
    loanEndsAt: fc.constantFrom(null, '2027-03-01T00:00:00.000Z', '2027-04-01T00:00:00.000Z'),
  });
  fc.assert(
    fc.property(fc.array(anyRv, {maxLength: 40}), list => {
      const rvs = list.map((fields, index) => rv(`${index}`, fields));
      const listed = filter => rvs.filter(one => matchesFilter(one, filter, moment)).length;
      const {total, byInterest, byStatus, byStage, byMember, lapsed, cold, areas} = dashboardOf(
        rvs,
        [],
        members,
        moment,
      );
      expect(cold).toHaveLength(listed({pick: 'cold'}));
      PROGRESS_STAGES.forEach(stage => expect(byStage[stage]).toBe(listed({stages: [stage]})));
      areas.forEach(({name: area, ...figures}) =>
        expect(figures).toMatchObject({total: listed({area}), active: listed({area, statuses: ['active']})}),
      );
      expect(total).toBe(listed({}));
      expect(lapsed).toHaveLength(listed({statuses: ['dormant', 'inactive']}));
      INTEREST_LEVELS.forEach(level => expect(byInterest[level]).toBe(listed({levels: [level]})));
      STATUSES.forEach(status => expect(byStatus[status]).toBe(listed({statuses: [status]})));
      byMember.forEach(({member: {id}, count}) => expect(count).toBe(listed({memberId: id})));
    }),
    {seed: 1},
  );
});

test('orders areas and members as the user’s language does', () => {
  const people = [member('Åsa'), member('Zack')];
  const {areas, byMember} = dashboardOf([], ['Åby', 'Zinken'], people, moment, new Intl.Collator('sv').compare);
  expect(areas.map(({name}) => name)).toEqual(['Zinken', 'Åby']);
  expect(byMember.map(({member}) => member.id)).toEqual(['Zack', 'Åsa']);
});
