import {codeRequest, DEMO_SIGN_IN, verifyRequest, type SignIn, type Tokens} from '@rvt/rules';
import type {FastifyInstance, RouteShorthandOptions} from 'fastify';
import Joi from 'joi';
import type {Query, Transactions} from '../database/transactions.ts';
import {HttpError} from '../http/errors.ts';
import {clientOf} from '../http/security.ts';
import {readMe} from '../routes/me.ts';
import {notSignedIn} from './authenticate.ts';
import {enforceCodeLimits, issueCode, redeemCode, withdrawCode} from './codes.ts';
import type {SendCode} from './mail.ts';
import type {Secret} from './secret.ts';
import {endOtherSessions, endSession, openSession, refreshSession} from './sessions.ts';

interface SignInParts {
  database: Transactions;
  secret: Secret;
  sendCode: SendCode;
  rateLimits: boolean;
  demo: boolean;
}

const openToAll = (summary: string, body: Joi.Schema): RouteShorthandOptions => ({
  schema: {summary, body, security: []},
  bodyLimit: 2 ** 20,
});

const checkDemoCode = (code: string): HttpError | null =>
  code === DEMO_SIGN_IN.code ? null : new HttpError(400, 'wrong_code.demo', {field: 'code', code: DEMO_SIGN_IN.code});

async function findOrCreateUser(query: Query, email: string): Promise<{id: string; isNew: boolean}> {
  const created = await query('INSERT INTO users (email) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id', [email]);
  const [{id}] = (await query('SELECT id FROM users WHERE email = $1', [email])) as [{id: string}];
  return {id, isNew: created.length > 0};
}

export async function signInRoutes(app: FastifyInstance, parts: SignInParts): Promise<void> {
  const {database, secret, sendCode, rateLimits, demo} = parts;

  async function mailCode(email: string, client: string): Promise<void> {
    const {id, code} = await database.forSignIn(async query => {
      if (rateLimits) {
        await enforceCodeLimits(query, secret, email, client);
      }
      return issueCode(query, secret, email, client);
    });
    try {
      await sendCode(email, code);
    } catch (error) {
      await withdrawCode(database.lookUp, id);
      throw error;
    }
  }

  app.post<{Body: {email: string}}>(
    '/auth/code',
    openToAll('Email a one-time code', codeRequest),
    async (request, reply) => {
      if (!demo) {
        await mailCode(request.body.email, clientOf(request));
      }
      return reply.code(204).send();
    },
  );

  app.post<{Body: {email: string; code: string}}>(
    '/auth/verify',
    openToAll('Sign in with a code', verifyRequest),
    async ({body: {email, code}}): Promise<SignIn> => {
      const outcome = await database.forSignIn(async query => {
        const refusal = demo ? checkDemoCode(code) : await redeemCode(query, secret, email, code);
        if (refusal) {
          return refusal;
        }
        const user = await findOrCreateUser(query, email);
        return {...user, tokens: await openSession(query, secret, user.id)};
      });
      if (outcome instanceof HttpError) {
        throw outcome;
      }
      return {...outcome.tokens, user: await database.asMember(outcome.id)(readMe), isNew: outcome.isNew};
    },
  );

  app.post<{Body: {refreshToken: string}}>(
    '/auth/refresh',
    openToAll('Exchange a refresh token for new tokens', Joi.object({refreshToken: Joi.string().required()})),
    async ({body}): Promise<Tokens> => {
      const tokens = await refreshSession(database.lookUp, secret, body.refreshToken);
      if (!tokens) {
        throw notSignedIn();
      }
      return tokens;
    },
  );
}

export async function sessionRoutes(app: FastifyInstance, {database}: {database: Transactions}): Promise<void> {
  for (const [url, summary, end] of [
    ['/auth/sign-out', 'Sign this device out', endSession],
    ['/auth/sign-out-others', 'Sign every other device out', endOtherSessions],
  ] as const) {
    app.post(url, {schema: {summary}}, async ({sessionId, userId}, reply) => {
      await end(database.lookUp, {id: sessionId, userId});
      return reply.code(204).send();
    });
  }
}
