import {
  TRANSFER_ACTIONS,
  transferRequest,
  transfersRequest,
  transfersStep,
  type Transfer,
  type TransferAction,
  type TransferProposal,
  type TransfersProposal,
} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import type {Transaction} from '../database/transactions.ts';
import {byId, callThenRead, type ById} from './records.ts';

const SUMMARIES: Record<TransferAction, string> = {
  approve: "Approve an overseer's suggestion, which sends it to the recipient",
  accept: 'Accept a transfer',
  decline: 'Decline a transfer or a suggestion',
  cancel: 'Cancel my transfer, or withdraw my suggestion',
  return: 'End a loan early',
};

/** Calls a SQL function that returns the ids of the transfers that it wrote, and answers with those. */
const callThenList = (asMember: Transaction, call: string, args: unknown[]): Promise<{transfers: Transfer[]}> =>
  asMember(async query => {
    const written = await query<{id: string}>(`SELECT unnest(${call}) AS id`, args);
    const found = await query<{record: Transfer}>(
      'SELECT to_json(t) AS record FROM app.wire_transfers t WHERE id = ANY ($1)',
      [written.map(({id}) => id)],
    );
    return {transfers: found.map(({record}) => record)};
  });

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

  app.post<{Body: TransfersProposal}>(
    '/transfers/batch',
    {schema: {summary: 'Propose or suggest several transfers to one member', body: transfersRequest}},
    async ({asMember, body: {rvIds, toId, kind, endsAt, reason}}) =>
      callThenList(asMember, 'app.propose_transfers($1, $2, $3, $4, $5)', [rvIds, toId, kind, endsAt, reason]),
  );

  for (const action of TRANSFER_ACTIONS) {
    app.post<{Body: {ids: string[]}}>(
      `/transfers/batch/${action}`,
      {schema: {summary: `${SUMMARIES[action]} (several at once)`, body: transfersStep}},
      async ({asMember, body}) => callThenList(asMember, 'app.act_on_transfers($1, $2)', [body.ids, action]),
    );
    app.post<ById>(
      `/transfers/:id/${action}`,
      {schema: {summary: SUMMARIES[action], params: byId}},
      async ({asMember, params}) =>
        callThenRead(asMember, 'app.act_on_transfer($1, $2)', [params.id, action], 'transfers'),
    );
  }
}
