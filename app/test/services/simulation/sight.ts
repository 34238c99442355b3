/** Moves that change who sees what. The server refuses those that make no sense just then, and that is fine. */
import {addDays} from '@rvt/rules';

export async function changeSight([admin, ...members], dice) {
  const member = dice.pick(members);
  const other = members.find(person => person !== member);
  const {me, returnVisits, transfers} = (await member.get('/sync')).body;
  const own = dice.pick(
    returnVisits
      .filter(rv => rv.ownerId === member.id)
      .map(rv => rv.id)
      .sort(),
  );
  const loan = transfers.find(({state, kind}) => state === 'completed' && kind === 'temporary');
  const act = action => admin.post(`/groups/members/${member.id}/${action}`);

  if (me.membership !== 'active') {
    await member.post('/groups/join', {joinCode: (await admin.get('/sync')).body.group.joinCode});
    await act('approve');
  } else if (loan && dice.oneIn(2)) {
    await member.post(`/transfers/${loan.id}/return`);
  } else if (own && dice.oneIn(2)) {
    const endsAt = addDays(new Date().toISOString(), 30);
    const terms = dice.oneIn(2) ? {kind: 'permanent'} : {kind: 'temporary', endsAt};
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
