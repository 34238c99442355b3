import {LIMITS, values} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import {callThenEnd} from './records.ts';

const card = Joi.string().pattern(/^(transfer|partner):[\da-f-]{36}:[\w:.-]{1,40}$/);
const marks = Joi.object({
  ids: Joi.array().max(LIMITS.changesPerBatch).items(values.uuid).required(),
  cards: Joi.array().max(LIMITS.seenCards).items(card),
});

export async function newsRoutes(app: FastifyInstance): Promise<void> {
  app.post<{Body: {ids: string[]; cards?: string[]}}>(
    '/news/read',
    {schema: {summary: 'Mark my news as read', body: marks}},
    async ({body: {ids, cards = []}}, reply) =>
      callThenEnd(reply, 'app.mark_read($1), app.mark_seen($2)', [ids, cards]),
  );
}
