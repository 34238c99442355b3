/** What the routes that need no session share. */
import type {RouteShorthandOptions} from 'fastify';
import type Joi from 'joi';
import type {Transactions} from '../database/transactions.ts';
import type {Settings} from '../settings.ts';
import type {Mailer} from './mail.ts';
import type {Secret} from './secret.ts';

export interface SignInParts {
  database: Transactions;
  secret: Secret;
  mailer: Mailer;
  signUp: Settings['signUp'];
  rateLimits: boolean;
  demo: boolean;
}

export const openToAll = (summary: string, body: Joi.Schema): RouteShorthandOptions => ({
  schema: {summary, body, security: []},
  bodyLimit: 2 ** 20,
});
