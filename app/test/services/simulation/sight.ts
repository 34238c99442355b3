/** Moves that change who sees what. The server refuses those that make no sense just then, and that is fine. */
import {addDays, isRunningLoan} from '@rvt/rules';
import {clock, HOUR} from '../../../../server/test/support';

const tomorrow = () => addDays(new Date().toISOString(), 1);

export async function offerLoan(rvId, from, to) {
  const {body} = await from.post('/transfers', {rvId, toId: to.id, kind: 'temporary', endsAt: tomorrow()});
  await to.post(`/transfers/${body.id}/accept`);
}

export const runningLoan = async person => (await person.get('/sync')).body.transfers.find(isRunningLoan);

/** Early, or by letting its last day pass. */
export async function endLoan(loan, people, dice) {
  if (dice.oneIn(2)) {
    await people.find(({id}) => id === loan.fromId).post(`/transfers/${loan.id}/return`);
  } else {
    clock.set(Math.max(Date.now(), Date.parse(addDays(loan.endsAt, 1)) + HOUR));
  }
}

export async function changeSight([admin, ...members], dice) {
  const member = dice.pick(members);
  const other = members.find(person => person !== member);
  const {me, returnVisits} = (await member.get('/sync')).body;
  const own = dice.pick(
    returnVisits
      .filter(rv => rv.ownerId === member.id)
      .map(rv => rv.id)
      .sort(),
  );
  const act = action => admin.post(`/groups/members/${member.id}/${action}`);

  if (me.membership !== 'active') {
    await member.post('/groups/join', {joinCode: (await admin.get('/sync')).body.group.joinCode});
    await act('approve');
  } else if (own && dice.oneIn(2)) {
    const terms = dice.oneIn(2) ? {kind: 'permanent'} : {kind: 'temporary', endsAt: tomorrow()};
    const {status, body} = await member.post('/transfers', {rvId: own, toId: other.id, ...terms});
    if (status < 300) {
      await other.post(`/transfers/${body.id}/accept`);
    }
  } else if (own && dice.oneIn(4)) {
    await member.post('/partner-requests', {rvId: own, toId: other.id});
  } else {
    await act(dice.oneIn(2) ? 'remove' : me.role === 'overseer' ? 'demote' : 'promote');
  }
}
