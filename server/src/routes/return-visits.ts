import type {FastifyInstance} from 'fastify';
import {byId, callThenEnd, readRecord, type ById} from './records.ts';

export async function returnVisitRoutes(app: FastifyInstance): Promise<void> {
  app.get<ById>('/rvs/:id', {schema: {summary: 'One return visit', params: byId}}, async ({asMember, params}) =>
    asMember(query => readRecord(query, 'return_visits', params.id)),
  );

  app.post<ById>(
    '/rvs/:id/keep',
    {schema: {summary: "Decline an overseer's request to delete my return visit", params: byId}},
    async ({params}, reply) => callThenEnd(reply, 'app.keep_return_visit($1)', [params.id]),
  );

  app.delete<ById>(
    '/rvs/:id',
    {schema: {summary: 'Delete a return visit with its history', params: byId}},
    async ({asMember, params}, reply) => {
      await asMember(async query => {
        await query('SELECT app.take_turn()');
        await query('SELECT app.write(ARRAY[jsonb_populate_record(NULL::app.change, $1)])', [
          {op: 'delete', entity: 'returnVisit', id: params.id},
        ]);
      });
      return reply.code(204).send();
    },
  );
}
