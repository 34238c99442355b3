import {partnerRequest, rankPartners, type PartnerFit, type PartnerInvitation} from '@rvt/rules';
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
