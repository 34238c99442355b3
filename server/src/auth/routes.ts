import {DEMO_SIGN_IN, verifyRequest, type SignIn, type Tokens} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import type {Transactions} from '../database/transactions.ts';
import {HttpError} from '../http/errors.ts';
import {clientOf} from '../http/security.ts';
import {readMe} from '../routes/me.ts';
import {addressFrom, findOrCreateAccount} from './addresses.ts';
import {notSignedIn} from './authenticate.ts';
import {codeRoute} from './code-route.ts';
import {identityOf} from './device-headers.ts';
import {deviceOrderRoutes, deviceRoutes} from './device-routes.ts';
import {redeemCode} from './guesses.ts';
import {openToAll, type SignInParts} from './parts.ts';
import {endOtherSessions, endSession, identifySession, openSession, refreshSession} from './sessions.ts';

/** The address as it was typed tells apart the accounts that 1.0.0 opened for its different spellings. */
const verifyAsTyped = verifyRequest.custom((body, {original}) => ({...body, email: original.email}));

const checkDemoCode = (code: string): HttpError | null =>
  code === DEMO_SIGN_IN.code ? null : new HttpError(400, 'wrong_code.demo', {field: 'code', code: DEMO_SIGN_IN.code});

export async function signInRoutes(app: FastifyInstance, parts: SignInParts): Promise<void> {
  const {database, secret, demo} = parts;
  await app.register(codeRoute, parts);
  await app.register(deviceOrderRoutes, parts);

  app.post<{Body: {email: string; code: string}}>(
    '/auth/verify',
    openToAll('Sign in with a code', verifyAsTyped),
    async (request): Promise<SignIn> => {
      const {email, code} = request.body;
      const caller = {email: addressFrom(email), client: clientOf(request)};
      const outcome = await database.forSignIn(async query => {
        const refusal = demo ? checkDemoCode(code) : await redeemCode(query, secret, caller, code);
        if (refusal) {
          return refusal;
        }
        const user = await findOrCreateAccount(query, email);
        return {...user, tokens: await openSession(query, secret, user.id, identityOf(request))};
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
    async (request): Promise<Tokens> => {
      const {refreshToken} = request.body;
      await identifySession(database.lookUp, refreshToken, identityOf(request));
      const tokens = await refreshSession(database.lookUp, secret, refreshToken);
      if (!tokens) {
        throw notSignedIn();
      }
      return tokens;
    },
  );
}

export async function sessionRoutes(app: FastifyInstance, {database}: {database: Transactions}): Promise<void> {
  await app.register(deviceRoutes, {database});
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
