import type {KeptShares, Partner, Transfer} from '@rvt/rules';
import type {OnlineActions} from '../../types/services';
import {whatIsFull} from '../sync/noRoom';
import type {Syncer} from '../sync/scheduler';
import {isRefusal, type Call, type Request} from './call';

/** A full server must not keep the admin from removing someone. */
const NEEDS_NO_QUEUE = /^\/groups\/(members|join-code|confirm)/;

export function createOnlineActions(call: Call, sync: Syncer): OnlineActions {
  /** The server must have the queue first, or it would not know an RV that was made a moment ago. */
  async function ask<Reply>(request: Request): Promise<Reply> {
    await sync.sendQueue().catch((error: unknown) => {
      if (!(whatIsFull(error) && NEEDS_NO_QUEUE.test(request.url))) {
        throw error;
      }
    });
    return call(request);
  }

  /** A failed pull does not undo the action, so it shows in the sync status and not as this call's failure. */
  async function act<Reply = void>(request: Request): Promise<Reply> {
    const reply = await ask<Reply>(request).catch(async (error: unknown) => {
      // These refusals mean that the screen is out of date.
      if (isRefusal(error, 403, 404, 409)) {
        await sync.now();
      } else {
        // It may be only the reply that was lost.
        void sync.now();
      }
      throw error;
    });
    await sync.now();
    return reply;
  }

  const post = <Reply = void>(url: string, data: object, expect?: string): Promise<Reply> =>
    act({method: 'POST', url, data, expect});

  return {
    createGroup: name => post('/groups', {name}, 'id'),
    async joinGroup(joinCode) {
      await post('/groups/join', {joinCode}, 'id');
    },
    leaveGroup: successorId => post('/groups/leave', {successorId}),
    confirmMembers: () => post('/groups/confirm', {}),
    markRead: data => call({method: 'POST', url: '/news/read', data}),
    keepReturnVisit: rvId => post(`/rvs/${rvId}/keep`, {}),
    renewJoinCode: () => post('/groups/join-code', {}, 'id'),
    changeAreas: change => act({method: 'PATCH', url: '/groups/areas', data: change, expect: 'id'}),
    actOnMember: (userId, action) => post(`/groups/members/${userId}/${action}`, {}),
    proposeTransfers: async proposal =>
      (await post<{transfers: Transfer[]}>('/transfers/batch', proposal, 'transfers')).transfers,
    actOnTransfers: (ids, action) => post(`/transfers/batch/${action}`, {ids}, 'transfers'),
    findPartners: async rvId =>
      (await ask<{partners: Partner[]}>({method: 'GET', url: `/rvs/${rvId}/partners`, expect: 'partners'})).partners,
    invitePartner: invitation => post('/partner-requests', invitation, 'id'),
    answerPartnerRequest: (id, answer) => post(`/partner-requests/${id}/${answer}`, {}, 'id'),
    moveInvitation: (id, move) => post(`/partner-requests/${id}/move`, move, 'id'),
    keptShares: async () =>
      (await ask<{shares: KeptShares}>({method: 'GET', url: '/me/shares', expect: 'shares'})).shares,
    stopCounting: data => ask({method: 'POST', url: '/me/shares/drop', data}),
    areBackupsFailing: async () =>
      (await call<{failing: boolean}>({method: 'GET', url: '/backups', expect: 'failing'})).failing,
    signOutOtherDevices: () => call({method: 'POST', url: '/auth/sign-out-others', data: {}}),
  };
}
