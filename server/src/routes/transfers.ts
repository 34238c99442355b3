import {TRANSFER_ACTIONS, transferRequest, type TransferAction, type TransferProposal} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import {byId, callThenRead, type ById} from './records.ts';

const SUMMARIES: Record<TransferAction, string> = {
  approve: "Approve an overseer's suggestion, which sends it to the recipient",
  accept: 'Accept a transfer',
  decline: 'Decline a transfer or a suggestion',
  cancel: 'Cancel my transfer, or withdraw my suggestion',
  return: 'End a loan early',
};

export async function transferRoutes(app: FastifyInstance): Promise<void> {
  app.post<{Body: TransferProposal}>(
    '/transfers',
    {schema: {summary: 'Propose a transfer, or as an overseer suggest one', body: transferRequest}},
    async ({asMember, body: {rvId, toId, kind, endsAt, reason}}) =>
      callThenRead(
        asMember,
        'app.propose_transfer($1, $2, $3, $4, $5)',
        [rvId, toId, kind, endsAt, reason],
        'transfers',
      ),
  );

  for (const action of TRANSFER_ACTIONS) {
    app.post<ById>(
      `/transfers/:id/${action}`,
      {schema: {summary: SUMMARIES[action], params: byId}},
      async ({asMember, params}) =>
        callThenRead(asMember, 'app.act_on_transfer($1, $2)', [params.id, action], 'transfers'),
    );
  }
}
