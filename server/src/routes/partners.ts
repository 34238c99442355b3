import {
  moveRequest,
  partnerRequest,
  rankPartners,
  type InvitationMove,
  type PartnerFit,
  type PartnerInvitation,
} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import {byId, callThenRead, type ById} from './records.ts';

export async function partnerRoutes(app: FastifyInstance): Promise<void> {
  app.get<ById>(
    '/rvs/:id/partners',
    {schema: {summary: 'Members ranked as partners for a return visit', params: byId}},
    async ({asMember, params}) => {
      const fits = await asMember(query => query<PartnerFit>('SELECT * FROM app.partner_fits($1)', [params.id]));
      return {partners: rankPartners(fits)};
    },
  );

  app.post<{Body: PartnerInvitation}>(
    '/partner-requests',
    {schema: {summary: 'Invite a partner', body: partnerRequest}},
    async ({asMember, body: {rvId, toId, proposedAt, message}}) =>
      callThenRead(
        asMember,
        'app.invite_partner($1, $2, $3, $4)',
        [rvId, toId, proposedAt, message],
        'partner_requests',
      ),
  );

  app.post<ById>(
    '/partner-requests/:id/cancel',
    {schema: {summary: 'Withdraw my invitation', params: byId}},
    async ({asMember, params}) =>
      callThenRead(asMember, 'app.withdraw_invitation($1)', [params.id], 'partner_requests'),
  );

  app.post<ById>(
    '/partner-requests/:id/back-out',
    {schema: {summary: 'Decline an invitation that I had accepted', params: byId}},
    async ({asMember, params}) =>
      callThenRead(asMember, 'app.back_out_of_invitation($1)', [params.id], 'partner_requests'),
  );

  app.post<ById & {Body: InvitationMove}>(
    '/partner-requests/:id/move',
    {schema: {summary: 'Replace my invitation by one for another time', params: byId, body: moveRequest}},
    async ({asMember, params, body: {proposedAt, message}}) =>
      callThenRead(
        asMember,
        'app.move_invitation($1, $2, $3)',
        [params.id, proposedAt, message === null ? '' : message],
        'partner_requests',
      ),
  );

  for (const answer of ['accept', 'decline']) {
    app.post<ById>(
      `/partner-requests/:id/${answer}`,
      {schema: {summary: `Answer an invitation: ${answer}`, params: byId}},
      async ({asMember, params}) =>
        callThenRead(
          asMember,
          'app.answer_partner_request($1, $2)',
          [params.id, answer === 'accept'],
          'partner_requests',
        ),
    );
  }
}
