import {
  DEMO_SIGN_IN,
  INTEREST_LEVELS,
  localDay,
  monthOf,
  planOf,
  PROGRESS_STAGES,
  STATUSES,
  talliesOf,
  weekdayOf,
  weekOf,
} from '@rvt/rules';
import {recordsIn} from '../../../app/src/services/store/records.ts';
import {seedDemo} from '../../src/demo/index.ts';
import {startTestServer} from '../support/index.ts';

test('the demo shows its admin every state, every kind of alert, and a full Plan and Month', async () => {
  const server = await startTestServer();
  await seedDemo(server.database.unrestricted);
  await server.runJob();
  const admin = await server.signIn(DEMO_SIGN_IN.email);
  const {body: pull} = await admin.get('/sync').finally(server.close);

  const own = pull.returnVisits.filter(rv => rv.ownerId === admin.id);
  const seen = (rows, field) => new Set(rows.map(row => row[field]));
  expect(pull.group.createdBy).toBe(admin.id);
  expect(seen(own, 'status')).toEqual(new Set(STATUSES));
  expect(seen(own, 'interest')).toEqual(new Set(INTEREST_LEVELS));
  expect(seen(own, 'progressStage')).toEqual(new Set(PROGRESS_STAGES));
  expect(seen(pull.alerts, 'kind')).toEqual(new Set(['dormant', 'inactive', 'transfer_due', 'suggestion']));
  expect(seen(pull.transfers, 'state')).toEqual(new Set(['proposed', 'accepted', 'declined', 'completed']));
  expect(seen(pull.partnerRequests, 'state')).toEqual(new Set(['pending', 'accepted']));
  expect(seen(pull.members, 'membership')).toEqual(new Set(['active', 'pending']));

  const today = localDay(new Date());
  const records = [...recordsIn(pull).values()].filter(({rv}) => rv.holderId === admin.id);
  expect(planOf(records, {day: today, today}).booked).not.toEqual([]);
  for (const day of weekOf(today, weekdayOf(today))) {
    const {overdue, usuallyHome} = planOf(records, {day, today});
    expect(Math.min(overdue.length, usuallyHome.length)).toBeGreaterThan(0);
  }
  // Today's visits alone fill the month, as they must on the 1st.
  const todays = records
    .map(record => ({...record, visits: record.visits.filter(({visitedAt}) => visitedAt >= today)}))
    .filter(({visits}) => visits.length > 0);
  const [figures] = talliesOf(todays, {}, admin.id, [monthOf(today)]);
  expect(Object.values(figures).filter(({total}) => total === 0)).toEqual([]);
});
