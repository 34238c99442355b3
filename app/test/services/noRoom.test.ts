import {LIMITS} from '@rvt/rules';
import {rvIds, saveRv, startTestServer} from '../../../server/test/support';
import {signedInPhone} from './support/phone';

test('a phone whose account is full keeps its queue, says why, still receives, and deletes its way out', async () => {
  LIMITS.bytesPerUser = 20_000;
  const server = await startTestServer({rateLimits: false});
  const ann = await server.signIn('ann@example.org');
  const phone = await signedInPhone(server, ann.email);
  const notes = '語'.repeat(2000);
  const [old] = [await saveRv(ann, {notes}), await saveRv(ann, {notes})];
  await phone.sync();
  const fromElsewhere = await saveRv(ann);

  const waiting = await phone.addRv({notes});
  await phone.sync();
  expect(phone.status).toMatchObject({phase: 'failed', noRoom: 'account'});
  expect(phone.snapshot).toMatchObject({notSaved: [], queue: [{id: waiting}]});
  expect(phone.snapshot.records.has(fromElsewhere)).toBe(true);

  await phone.write('delete', 'returnVisit', old);
  await phone.sync();
  await phone.sync();
  expect(phone.status).toMatchObject({phase: 'idle', noRoom: undefined});
  const saved = await rvIds(ann).finally(server.close);
  expect([saved.includes(waiting), saved.includes(old)]).toEqual([true, false]);
});
