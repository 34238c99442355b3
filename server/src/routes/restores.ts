import {LIMITS, values, type Restore} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import {callThenEnd} from './records.ts';

const claim = Joi.object({ids: Joi.array().max(LIMITS.changesPerBatch).items(values.uuid).required()});

export async function restoreRoutes(app: FastifyInstance): Promise<void> {
  app.get('/restores', {schema: {summary: 'When this database was restored from a backup'}}, async ({asMember}) => ({
    restores: await asMember(query => query<Restore>('SELECT * FROM app.restores()')),
  }));

  app.post('/groups/confirm', {schema: {summary: 'Confirm the members after a restore'}}, async (_request, reply) =>
    callThenEnd(reply, 'app.confirm_members()'),
  );

  app.post<{Body: {ids: string[]}}>(
    '/visits/claim',
    {schema: {summary: 'Take the credit for my visits that were put back without it', body: claim}},
    async ({asMember, body}) => {
      const claimed = await asMember(query => query<{id: string}>('SELECT app.claim_visits($1) AS id', [body.ids]));
      return {claimed: claimed.map(({id}) => id)};
    },
  );
}
