import {FIGURES, LIMITS, type Share, type Uncounted} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import {callThenEnd} from './records.ts';

const uncounted = Joi.object({
  keys: Joi.array().max(LIMITS.changesPerBatch).items(Joi.string().hex().length(12)).required(),
  month: Joi.string().pattern(/^\d{4}-\d\d$/),
  figure: Joi.string().valid(...FIGURES),
}).and('month', 'figure');

export async function monthRoutes(app: FastifyInstance): Promise<void> {
  app.get(
    '/me/shares',
    {schema: {summary: 'What deleted and transferred return visits add to my months'}},
    async ({asMember}) => {
      const rows = await asMember(query => query<{rv_key: string; share: Share}>('SELECT * FROM app.kept_shares()'));
      return {shares: Object.fromEntries(rows.map(row => [row.rv_key, row.share]))};
    },
  );

  app.post<{Body: Uncounted}>(
    '/me/shares/drop',
    {schema: {summary: 'Stop counting some of them', body: uncounted}},
    async ({body: {keys, month = null, figure = null}}, reply) =>
      callThenEnd(reply, 'app.stop_counting($1, $2, $3)', [keys, month, figure]),
  );
}
