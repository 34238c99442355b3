import {addDays} from '@rvt/rules';
import {inboxItems, noticeIdOf} from '../../src/services/inbox/items';
import {SEEN_AT, SEEN_KEYS, unsentMarks} from '../../src/services/inbox/marks';
import {underHeadings} from '../../src/services/inbox/sections';

const TODAY = '2027-03-10';
const NOON = `${TODAY}T12:00:00.000Z`;
const members = ['ana', 'ben', 'dan'].map(id => ({
  id,
  membership: 'active',
  role: id === 'dan' ? 'overseer' : 'publisher',
}));
const addressed = {id: 'x', rvId: 'rv', fromId: 'ana', toId: 'ben', createdAt: NOON, updatedAt: NOON};
const transfer = fields => ({
  transfers: [
    {
      ...addressed,
      kind: 'permanent',
      endsAt: null,
      suggestedBy: null,
      ownerApprovedAt: NOON,
      state: 'proposed',
      ...fields,
    },
  ],
});
const request = fields => ({partnerRequests: [{...addressed, proposedAt: null, state: 'pending', ...fields}]});
const quietFor = days => ({rv: {lastMetAt: addDays(TODAY, -days)}});

/** Ana owns the RV and Dan oversees it. Ben sees only what is addressed to him. */
function inboxOf(userId, {rv, ...lists}, {today = TODAY, seen = [], others = members, news = []} = {}) {
  const none = {transfers: [], partnerRequests: [], alerts: [], interventionNotes: []};
  const own = {id: 'rv', ownerId: 'ana', holderId: 'ana', status: 'active', lastMetAt: today, ...rv};
  const me = members.find(({id}) => id === userId);
  const account = {me, group: {createdBy: 'dan'}, members: others, news, ...none, ...(userId === 'ben' && lists)};
  const records = new Map(userId === 'ben' ? [] : [['rv', {rv: own, ...none, ...lists}]]);
  return inboxItems({account, records}, {[SEEN_KEYS]: seen}, today);
}
const summary = (...args) =>
  inboxOf(...args)
    .map(({section, unread}) => section + (unread ? '!' : ''))
    .join();

test.each([
  ['a proposal', transfer({}), ['underWay', 'yourMove!', '']],
  ['an acceptance', transfer({state: 'accepted'}), ['yourMove!', 'underWay', '']],
  ['a refusal', transfer({state: 'declined'}), ['news!', 'news', '']],
  ['a cancellation', transfer({state: 'cancelled'}), ['news', 'news!', '']],
  ['a suggestion', transfer({suggestedBy: 'dan', ownerApprovedAt: null}), ['yourMove!', '', 'underWay']],
  ['an approved suggestion', transfer({suggestedBy: 'dan'}), ['underWay', 'yourMove!', 'underWay!']],
  ['an invitation', request({}), ['underWay', 'yourMove!', '']],
  ['an accepted invitation', request({state: 'accepted', proposedAt: TODAY}), ['underWay!', 'underWay', '']],
  ['29 quiet days', quietFor(29), ['', '', '']],
  ['30 quiet days', quietFor(30), ['news!', '', '']],
  ['90 quiet days', quietFor(90), ['news!', '', 'news!']],
  ['an archived RV', {rv: {lastMetAt: '2026-01-01', status: 'archived'}}, ['', '', '']],
  ['a note', {interventionNotes: [{id: 'n', overseerId: 'dan', createdAt: NOON}]}, ['news!', '', '']],
])('%s is news (!) only to those who did not bring it about', (_, scene, expected) => {
  expect(['ana', 'ben', 'dan'].map(userId => summary(userId, scene))).toEqual(expected);
});

test('an answer is a new item, though the question had been seen', () => {
  const seen = inboxOf('ana', transfer({})).map(item => item.key);
  expect(summary('ben', transfer({}), {seen})).toBe('yourMove');
  expect(summary('ana', transfer({state: 'accepted'}), {seen})).toBe('yourMove!');
});

test('the sender is told when a transfer ends because its recipient left', () => {
  expect(summary('ana', transfer({state: 'cancelled'}), {others: [members[0], members[2]]})).toBe('news!');
});

test('a loan is news again with three days left, and when it runs out, with no word from the server', () => {
  const loan = transfer({kind: 'temporary', state: 'completed', endsAt: '2027-04-20'});
  const on = today => inboxOf('ana', loan, {today}).map(({key, unread}) => [key, unread]);
  expect(on('2027-04-16')).toEqual([['transfer:x:lent', false]]);
  expect(on('2027-04-17')).toEqual([['transfer:x:due', true]]);
  expect(on('2027-04-21')).toEqual([['transfer:x:returned', true]]);
  expect(on('2027-05-06')).toEqual([]);
});

test('answered items go after two weeks, while a question or a date ahead stays', () => {
  const after = days => ({today: addDays(TODAY, days)});
  expect(summary('ana', transfer({state: 'declined'}), after(14))).toBe('news!');
  expect(summary('ana', transfer({state: 'declined'}), after(15))).toBe('');
  expect(summary('ben', request({state: 'accepted'}), after(15))).toBe('');
  expect(summary('ben', request({state: 'accepted', proposedAt: '2027-05-01T10:00'}), after(15))).toBe('underWay');
  expect(summary('ben', transfer({}), after(100))).toBe('yourMove!');
});

test('a lapse is one item with or without the server’s alert, whose read mark counts', () => {
  const withAlert = readAt => ({...quietFor(31), alerts: [{id: 'a', kind: 'dormant', readAt}]});
  expect(inboxOf('ana', withAlert(null)).map(item => item.key)).toEqual([inboxOf('ana', quietFor(31))[0].key]);
  expect(summary('ana', withAlert(NOON))).toBe('news');
  expect(summary('ana', {...withAlert(null), ...quietFor(0)})).toBe('');
});

test('a loan that has run out stops nudging its holder, with no word from the server', () => {
  const lentToDan = loanEndsAt => ({rv: {...quietFor(30).rv, holderId: 'dan', loanEndsAt}});
  expect(summary('dan', lentToDan('2999-01-01T00:00:00.000Z'))).toBe('news!');
  expect(summary('dan', lentToDan('2020-01-01T00:00:00.000Z'))).toBe('');
});

test('only the admin is asked about someone who wants to join', () => {
  const others = [...members, {id: 'pat', membership: 'pending'}];
  expect([summary('dan', {}, {others}), summary('ana', {}, {others})]).toEqual(['yourMove!', '']);
});

test('transfers that were proposed together are one item while they stand at the same step', () => {
  const one = (id, proposalId, state = 'proposed') => transfer({id, proposalId, state}).transfers[0];
  const transfers = [
    one('a', 'p'),
    one('b', 'p'),
    one('c', 'p', 'cancelled'),
    one('d', 'q'),
    one('e', null),
    one('f', null),
  ];
  const idsIn = item => item.transfers.map(({id}) => id).join('');
  expect(inboxOf('ben', {transfers}).map(idsIn).sort()).toEqual(['ab', 'c', 'd', 'e', 'f']);
});

test.each([
  ['withdrawn', {state: 'cancelled', ending: 'withdrawn'}, ['news', 'news!']],
  ['moved', {state: 'cancelled', ending: 'moved'}, ['', '']],
  ['ended', {state: 'cancelled', ending: 'ended'}, ['news!', 'news!']],
  ['past its day, though the server has not said so', {proposedAt: addDays(TODAY, -1)}, ['news!', 'news']],
])('an invitation that is %s waits for nobody', (_, fields, expected) => {
  expect(['ana', 'ben'].map(userId => summary(userId, request(fields)))).toEqual(expected);
});

const told = (kind, fields = {}) => ({
  id: kind,
  kind,
  groupName: null,
  otherId: 'ben',
  subjectId: null,
  readAt: null,
  createdAt: NOON,
  ...fields,
});

test('an unread note stays for good, and a read one for two weeks, but a request to delete until it is met', () => {
  const note = fields => ({interventionNotes: [{id: 'n', overseerId: 'dan', createdAt: NOON, ...fields}]});
  const after = (days, readAt) => ({today: addDays(TODAY, days), news: [told('note', {subjectId: 'n', readAt})]});
  expect(summary('ana', note({}), after(900, null))).toBe('news!');
  expect(summary('ana', note({}), after(14, NOON))).toBe('news');
  expect(summary('ana', note({}), after(15, NOON))).toBe('');
  expect(summary('ana', note({asksToDelete: true}), after(900, NOON))).toBe('yourMove');
});

test('a second request to join is unread, though the first had been seen', () => {
  const others = [...members, {id: 'pat', membership: 'pending'}];
  const asked = id => ({others, news: [told('asked_to_join', {id, otherId: 'pat'})]});
  const seen = inboxOf('dan', {}, asked('first')).map(item => item.key);
  expect(['first', 'second'].map(id => summary('dan', {}, {...asked(id), seen}))).toEqual(['yourMove', 'yourMove!']);
});

test('news of a loan that ended early takes the place of its transfer, and keeps its RV', () => {
  const loan = transfer({kind: 'temporary', state: 'returned', endsAt: '2027-04-20'});
  const news = [told('other_ended_loan', {subjectId: 'x'})];
  expect(inboxOf('ana', loan, {news})).toMatchObject([{what: 'other_ended_loan', record: {rv: {id: 'rv'}}}]);
});

test('hundreds who arrive dormant are one item and one notification, and the next after reading is another', () => {
  const lists = {transfers: [], partnerRequests: [], alerts: [], interventionNotes: []};
  const account = {me: members[0], group: null, members, news: [], ...lists};
  const inboxWith = (count, preferences) => {
    const rvs = Array.from({length: count}, (_, id) => ({id, ownerId: 'ana', ...quietFor(30 + (id % 50)).rv}));
    const items = inboxItems({account, records: new Map(rvs.map(rv => [rv.id, {rv, ...lists}]))}, preferences, TODAY);
    expect(items).toHaveLength(1);
    return {...items[0], notice: noticeIdOf(items[0], preferences)};
  };
  const whole = inboxWith(300, {});
  expect(inboxWith(20, {}).notice).toBe(whole.notice);
  const read = {[SEEN_KEYS]: whole.parts.map(({key}) => key), [SEEN_AT]: NOON};
  expect([whole, inboxWith(299, read), inboxWith(301, read)].map(item => item.unread)).toEqual([true, false, true]);
  expect(inboxWith(301, read).notice).not.toBe(whole.notice);
});

test.each([
  ['ben', transfer({state: 'cancelled'})],
  ['ana', transfer({state: 'cancelled', suggestedBy: 'dan', ownerApprovedAt: null})],
  ['ben', request({state: 'cancelled', ending: 'withdrawn'})],
])('a withdrawal waits for %s, whose phone was off for months', (userId, scene) => {
  const later = readAt => ({today: addDays(TODAY, 90), news: [told('withdrawn', {subjectId: 'x', readAt})]});
  expect([summary(userId, scene, later(null)), summary(userId, scene, later(NOON))]).toEqual(['news!', '']);
});

test.each([
  ['a transfer', transfer],
  ['an invitation', request],
])('%s that was read on one phone is read on the next, until its next step', (_, scene) => {
  const seen = inboxOf('ben', scene({})).map(item => item.key);
  const unsent = news => unsentMarks(inboxOf('ben', scene({}), {seen, news}), {news}, seen).cards;
  const news = unsent([]).map(card => told('seen', {card, readAt: NOON}));
  expect(summary('ben', scene({}), {news})).toBe('yourMove');
  expect(summary('ben', scene({state: 'cancelled'}), {news})).toBe('news!');
  expect(unsent(news)).toEqual([]);
});

test('a request to join that was read on one phone is read on the next', () => {
  const others = [...members, {id: 'pat', membership: 'pending'}];
  const news = [told('asked_to_join', {otherId: 'pat', readAt: NOON})];
  expect(summary('dan', {}, {others, news})).toBe('yourMove');
});

test('what raised the badge leads the news, though it is under way or old', () => {
  const loan = transfer({kind: 'temporary', state: 'completed', endsAt: TODAY, updatedAt: '2027-01-01T12:00:00.000Z'});
  const items = inboxOf('ana', loan, {news: [told('approved', {groupName: 'Riverside', readAt: NOON})]});
  const lines = fresh => underHeadings(items, new Set(fresh)).map(line => line.key);
  expect(lines(['transfer:x:due'])).toEqual(['news', 'transfer:x:due', 'news:approved']);
  expect(lines([])).toEqual(['news', 'news:approved', 'underWay', 'transfer:x:due']);
});
