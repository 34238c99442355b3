import {values, type User} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import type {Query} from '../database/transactions.ts';
import {callThenEnd, readRecord} from './records.ts';

export const readMe = (query: Query): Promise<User> => readRecord(query, 'users');

export async function meRoutes(app: FastifyInstance): Promise<void> {
  app.delete<{Querystring: {cancelTransfers?: string; successorId?: string}}>(
    '/me',
    {
      schema: {
        summary: 'Delete my account and data',
        querystring: Joi.object({
          cancelTransfers: Joi.string().valid('true', 'false'),
          successorId: values.uuid.allow(''),
        }),
      },
    },
    async ({query: {cancelTransfers, successorId}}, reply) =>
      callThenEnd(reply, 'app.delete_account($1, $2)', [cancelTransfers, successorId || null]),
  );
}
