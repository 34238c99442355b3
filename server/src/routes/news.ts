import {LIMITS, values} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';

const marks = Joi.object({ids: Joi.array().max(LIMITS.changesPerBatch).items(values.uuid).required()});

export async function newsRoutes(app: FastifyInstance): Promise<void> {
  app.post<{Body: {ids: string[]}}>(
    '/news/read',
    {schema: {summary: 'Mark my news as read', body: marks}},
    async ({asMember, body}, reply) => {
      await asMember(query => query('SELECT app.mark_read($1)', [body.ids]));
      return reply.code(204).send();
    },
  );
}
