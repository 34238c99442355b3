import type {FastifyInstance} from 'fastify';
import type {Database} from '../database/database.ts';
import type {Transaction} from '../database/transactions.ts';
import {HttpError} from '../http/errors.ts';
import {findSession} from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    sessionId: string;
    userId: string;
    /** The only way from a signed-in route to the database. */
    asMember: Transaction;
  }
}

export const notSignedIn = (): HttpError => new HttpError(401, 'not_signed_in');

/** Looks the session up on every request, before the body is read, so that revoking it takes effect at once. */
export function requireSession(app: FastifyInstance, database: Database): void {
  app.decorateRequest('sessionId', '').decorateRequest('userId', '').decorateRequest('asMember');
  app.addHook('onRequest', async request => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(database, token));
    if (!session) {
      throw notSignedIn();
    }
    request.sessionId = session.id;
    request.userId = session.userId;
    request.asMember = database.asMember(session.userId);
  });
}
