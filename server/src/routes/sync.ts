import {LIMITS, values} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import {push, type Batch} from '../sync/push.ts';

const batch = Joi.object({
  sentAt: values.instant.required(),
  changes: Joi.array()
    .max(LIMITS.changesPerBatch)
    .required()
    .description('Each is {changeId, op, entity, id, fields, updatedAt, notBefore?, saw?}, and gets its own verdict.'),
});

const pushOptions = Joi.object({
  rows: Joi.string().valid('none').description('Leaves out the merged rows, for a client that pulls next.'),
});

export async function syncRoutes(app: FastifyInstance): Promise<void> {
  app.post<{Body: Batch; Querystring: {rows?: 'none'}}>(
    '/sync',
    {schema: {summary: 'Apply queued changes, in order', body: batch, querystring: pushOptions}},
    async ({asMember, body, query: {rows}}) => ({results: await push(asMember, body, rows !== 'none')}),
  );
}
