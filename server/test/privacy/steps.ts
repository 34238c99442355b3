/** The steps of a random history: what the rules say of each, the request that asks for it, and its effect. */
import type {Client, Reply} from '../support/index.ts';
import {create, day, introduce, write} from './actions.ts';
import {activeGroup, isAddressedTo, isAdmin, isPaused, openTransfer, oversees, together} from './model.ts';
import type {Invitation, Model, Person, Rv, Transfer} from './model.ts';

/** Every step is drawn with all of these, and uses the ones that it needs. */
export interface Draw {
  model: Model;
  actor: Person;
  other: Person;
  rv: Rv;
  transfer: Transfer;
  invitation: Invitation;
  /** Zero for a permanent transfer, or an invitation with no day. */
  days: number;
}

export interface Step {
  weight: number;
  needs?: 'rv' | 'transfer' | 'invitation';
  /** It may succeed with no effect, as a repeat does. What everyone sees afterwards shows that it had none. */
  mayDoNothing?: true;
  /** Whether the step takes effect. */
  allowed(draw: Draw): boolean;
  send(as: Client, draw: Draw): Promise<Reply>;
  apply(draw: Draw, reply: Reply['body']): void;
}

const manage = (action: string, weight: number, standing: Person['standing'] | null, apply: Step['apply']): Step => ({
  weight,
  mayDoNothing: true,
  allowed: ({actor, other}) =>
    isAdmin(actor) && other !== actor && other.group === actor.group && (!standing || other.standing === standing),
  send: (as, {other}) => as.post(`/groups/members/${other.id}/${action}`),
  apply,
});

const becomes =
  (standing: Person['standing'], lastTold: string): Step['apply'] =>
  ({other}) =>
    Object.assign(other, {standing, lastTold});

function putOut({model, other}: Draw): void {
  other.lastTold = other.standing === 'pending' ? 'turned_down' : 'removed';
  model.depart(other);
}

const act = (action: string, weight: number, allowed: Step['allowed'], effect: Partial<Transfer>): Step => ({
  weight,
  mayDoNothing: true,
  needs: 'transfer',
  allowed,
  send: (as, {transfer}) => as.post(`/transfers/${transfer.id}/${action}`),
  apply: ({transfer}) => Object.assign(transfer, effect),
});

const underWay = ({stage}: Transfer) => stage !== 'lent' && stage !== 'over';

const maySettle = ({model, actor, rv, invitation}: Draw) =>
  actor === invitation.from && model.sees(actor, rv) && invitation.stage !== 'over';

const mayPropose = ({actor, other, rv}: Draw) =>
  (actor === rv.owner ? !openTransfer(rv) : oversees(actor, rv)) &&
  other !== rv.owner &&
  together(other, rv.owner) &&
  !isPaused(actor);

const termsOf = ({other, days}: Draw) => ({
  toId: other.id,
  reason: crypto.randomUUID(),
  ...(days ? {kind: 'temporary', endsAt: day(days)} : {kind: 'permanent'}),
});

const addTransfer = ({actor, other, rv, days}: Draw, {id}: {id: string}) =>
  rv.transfers.push({
    id,
    from: rv.owner,
    to: other,
    group: activeGroup(rv.owner)!,
    lastDay: days ? day(days) : null,
    suggestedBy: actor === rv.owner ? null : actor,
    approved: actor === rv.owner,
    stage: 'proposed',
  });

/** The drawn RV and the newest, which may be anyone's. */
const pairOf = ({model, rv}: Draw) => [...new Set([rv, model.rvs.at(-1)!])];

const mayAccept = (actor: Person, transfer: Transfer) =>
  isAddressedTo(actor, transfer) && transfer.stage === 'proposed';

const mayDepart = ({model, actor, other}: Draw) =>
  !isAdmin(actor) || model.fellowsOf(actor).length === 0 || model.fellowsOf(actor).includes(other);

const depart = ({model, actor, other}: Draw) =>
  model.depart(actor, model.fellowsOf(actor).includes(other) ? other : undefined);

export const STEPS: Record<string, Step> = {
  found: {
    mayDoNothing: true,
    weight: 2,
    allowed: ({actor}) => !actor.group,
    send: as => as.post('/groups', {name: 'Group'}),
    apply: ({actor}, {joinCode}) => Object.assign(actor, {group: {joinCode, admin: actor}, standing: 'overseer'}),
  },
  join: {
    mayDoNothing: true,
    weight: 20,
    allowed: ({actor, other}) => !actor.group && other.group !== null,
    send: (as, {other}) => as.post('/groups/join', {joinCode: other.group?.joinCode ?? 'ZZZZZZZZ'}),
    apply: ({actor, other}) => Object.assign(actor, {group: other.group, standing: 'pending'}),
  },
  admit: manage('approve', 20, 'pending', becomes('publisher', 'approved')),
  promote: manage('promote', 2, 'publisher', becomes('overseer', 'made_overseer')),
  demote: manage('demote', 2, 'overseer', becomes('publisher', 'stood_down')),
  remove: manage('remove', 2, null, putOut),
  turnDown: {...manage('decline', 3, 'pending', putOut), mayDoNothing: undefined},
  readNews: {
    weight: 3,
    allowed: () => true,
    send: async as => as.post('/news/read', {ids: (await as.get('/sync')).body.news.map(({id}) => id)}),
    apply: ({actor}) => delete actor.lastTold,
  },
  editAreas: {
    weight: 1,
    allowed: ({actor}) => actor.standing === 'overseer' && !isPaused(actor),
    send: as => as.send('PATCH', '/groups/areas', {add: ['Mill Lane']}),
    apply() {},
  },
  confirm: {
    weight: 4,
    mayDoNothing: true,
    allowed: ({actor}) => isAdmin(actor) && isPaused(actor),
    send: as => as.post('/groups/confirm'),
    apply({model, actor}) {
      actor.group!.paused = false;
      model.rvs
        .filter(rv => together(actor, rv.owner) && openTransfer(rv)?.stage === 'introduced')
        .forEach(rv => model.complete(rv));
    },
  },
  leave: {
    weight: 2,
    allowed: mayDepart,
    send: (as, {other}) => as.post('/groups/leave', {successorId: other.id}),
    apply: depart,
  },
  deleteAccount: {
    weight: 1,
    allowed: mayDepart,
    send: (as, {other}) => as.delete(`/me?cancelTransfers=true&successorId=${other.id}`),
    apply(draw) {
      const {model, actor} = draw;
      depart(draw);
      model.people = model.people.filter(person => person !== actor);
      model.rvs = model.rvs.filter(rv => rv.owner !== actor);
    },
  },

  addRv: {
    weight: 4,
    allowed: () => true,
    send: as => create(as, 'returnVisit', {alias: 'Maria', locationText: 'Blue gate'}),
    apply: ({model, actor}, {id}) =>
      model.rvs.push({id, owner: actor, visits: [], notes: [], transfers: [], invitations: []}),
  },
  editRv: {
    weight: 2,
    needs: 'rv',
    allowed: ({model, actor, rv}) => model.tends(actor, rv),
    send: (as, {rv}) => write(as, 'update', 'returnVisit', rv.id, {interest: 75}),
    apply() {},
  },
  deleteRv: {
    weight: 2,
    needs: 'rv',
    allowed: ({actor, rv}) => rv.owner === actor && !openTransfer(rv),
    send: (as, {rv}) => as.delete(`/rvs/${rv.id}`),
    apply: ({model, rv}) => model.rvs.splice(model.rvs.indexOf(rv), 1),
  },
  logVisit: {
    weight: 2,
    needs: 'rv',
    allowed: ({model, actor, rv}) => model.tends(actor, rv),
    send: (as, {rv}) => create(as, 'visit', {rvId: rv.id, visitedAt: day(), outcome: 'not_home'}),
    apply: ({rv}, {id}) => rv.visits.push(id),
  },
  // Made when the actor last looked after the RV, and sent now.
  logLate: {
    mayDoNothing: true,
    weight: 6,
    needs: 'rv',
    allowed: ({model, actor, rv}) => !model.tends(actor, rv) && (model.stintOf(actor, rv)?.endedOn ?? '') > day(-14),
    async send(as, {model, actor, rv}) {
      const fields = {rvId: rv.id, visitedAt: day(), outcome: 'not_home'};
      const during = model.stintOf(actor, rv)?.during;
      const reply = await write(as, 'create', 'visit', crypto.randomUUID(), fields, during && {updatedAt: during});
      if (model.tends(actor, rv)) {
        rv.visits.push(reply.body.id);
      }
      return reply;
    },
    apply: ({rv}, {id}) => rv.visits.push(id),
  },
  addNote: {
    weight: 2,
    needs: 'rv',
    allowed: ({actor, rv}) => oversees(actor, rv),
    send: (as, {rv, days}) => create(as, 'interventionNote', {rvId: rv.id, text: 'Hello', asksToDelete: days > 0}),
    apply: ({rv}, {id}) => rv.notes.push(id),
  },
  invite: {
    weight: 6,
    needs: 'rv',
    allowed: ({model, actor, other, rv}) =>
      model.tends(actor, rv) && other !== actor && together(actor, other) && !isPaused(actor),
    send: (as, {rv, other, days}) =>
      as.post('/partner-requests', {
        rvId: rv.id,
        toId: other.id,
        proposedAt: days ? day(days) : null,
        message: crypto.randomUUID(),
      }),
    apply: ({actor, other, rv, days}, {id}) =>
      rv.invitations.push({
        id,
        from: actor,
        to: other,
        group: actor.group!,
        day: days ? day(days) : null,
        stage: 'pending',
      }),
  },
  comeAlong: {
    weight: 4,
    mayDoNothing: true,
    needs: 'invitation',
    allowed: ({actor, invitation}) => isAddressedTo(actor, invitation) && invitation.stage === 'pending',
    send: (as, {invitation}) => as.post(`/partner-requests/${invitation.id}/accept`),
    apply: ({invitation}) => Object.assign(invitation, {stage: 'accepted', goodUntil: day(14)}),
  },
  backOut: {
    weight: 2,
    mayDoNothing: true,
    needs: 'invitation',
    allowed: ({actor, invitation}) => isAddressedTo(actor, invitation) && invitation.stage !== 'over',
    send: (as, {invitation}) => as.post(`/partner-requests/${invitation.id}/back-out`),
    apply: ({invitation}) => (invitation.stage = 'over'),
  },
  withdraw: {
    weight: 2,
    mayDoNothing: true,
    needs: 'invitation',
    allowed: maySettle,
    send: (as, {invitation}) => as.post(`/partner-requests/${invitation.id}/cancel`),
    apply: ({invitation}) => (invitation.stage = 'over'),
  },
  move: {
    weight: 3,
    needs: 'invitation',
    allowed: draw => maySettle(draw) && !isPaused(draw.actor),
    send: (as, {invitation, days}) =>
      as.post(`/partner-requests/${invitation.id}/move`, {proposedAt: day(days), message: crypto.randomUUID()}),
    apply({rv, invitation, days}, {id}) {
      rv.invitations.push({...invitation, id, day: day(days), stage: 'pending'});
      invitation.stage = 'over';
    },
  },

  propose: {
    weight: 12,
    needs: 'rv',
    allowed: mayPropose,
    send: (as, draw) => as.post('/transfers', {rvId: draw.rv.id, ...termsOf(draw)}),
    apply: addTransfer,
  },
  proposeSeveral: {
    weight: 5,
    needs: 'rv',
    allowed: draw => pairOf(draw).every(rv => mayPropose({...draw, rv})),
    send: (as, draw) => as.post('/transfers/batch', {rvIds: pairOf(draw).map(({id}) => id), ...termsOf(draw)}),
    apply: (draw, {transfers}) =>
      pairOf(draw).forEach(rv =>
        addTransfer(
          {...draw, rv},
          transfers.find(({rvId}) => rvId === rv.id),
        ),
      ),
  },
  // All that are addressed to the actor and all that are hidden from them.
  acceptSeveral: {
    weight: 6,
    mayDoNothing: true,
    allowed: ({model, actor}) => model.rvs.some(rv => rv.transfers.some(transfer => mayAccept(actor, transfer))),
    send: (as, {model, actor}) =>
      as.post('/transfers/batch/accept', {
        ids: model.rvs.flatMap(rv =>
          rv.transfers.filter(one => isAddressedTo(actor, one) || !model.sees(actor, rv)).map(({id}) => id),
        ),
      }),
    apply: ({model, actor}) =>
      model.rvs
        .flatMap(rv => rv.transfers.filter(transfer => mayAccept(actor, transfer)))
        .forEach(transfer => (transfer.stage = 'accepted')),
  },
  approve: act(
    'approve',
    8,
    ({actor, rv, transfer: t}) => actor === t.from && t.stage === 'proposed' && !t.approved && !openTransfer(rv),
    {approved: true},
  ),
  accept: act('accept', 14, ({actor, transfer}) => mayAccept(actor, transfer), {
    stage: 'accepted',
  }),
  decline: act(
    'decline',
    3,
    ({actor, transfer: t}) => (t.approved ? isAddressedTo(actor, t) : actor === t.from) && underWay(t),
    {
      stage: 'over',
    },
  ),
  cancel: act(
    'cancel',
    4,
    ({model, actor, rv, transfer: t}) =>
      (actor === t.from || (actor === t.suggestedBy && !t.approved && model.sees(actor, rv))) && underWay(t),
    {stage: 'over'},
  ),
  endLoan: act(
    'return',
    4,
    ({actor, transfer: t}) => (actor === t.from || isAddressedTo(actor, t)) && t.stage === 'lent',
    {
      stage: 'over',
    },
  ),
  // Anyone who may log a visit may call it an introduction. Only the right one moves the RV.
  introduce: {
    mayDoNothing: true,
    weight: 20,
    needs: 'transfer',
    allowed: ({actor, rv, transfer: {to}}) => {
      const open = openTransfer(rv);
      return open?.stage === 'accepted' && open.from === actor && open.to === to;
    },
    async send(as, {rv, transfer}) {
      const reply = await introduce(as, rv.id, transfer.to.id);
      if (reply.status === 200) {
        rv.visits.push(reply.body.id);
      }
      return reply;
    },
    apply: ({model, rv}) => model.complete(rv),
  },
};
