import {DEMO_SIGN_IN, INTEREST_LEVELS, PROGRESS_STAGES, STATUSES} from '@rvt/rules';
import {seedDemo} from '../../src/demo/index.ts';
import {startTestServer} from '../support/index.ts';

test("the demo shows its admin every state, and every kind of the server's alerts", async () => {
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
});
