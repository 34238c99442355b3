import {PROTOCOL, PROTOCOL_HEADER} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import {HttpError} from './errors.ts';

/** A session outlasts the wait for an update, and can be ended or erased during it. */
const IN_EVERY_VERSION = ['/auth/refresh', '/auth/sign-out', '/auth/device', '/auth/device/erased'];

/** Names the version in every reply, and does nothing for a caller that names another. One that names none is current. */
export function agreeOnProtocol(app: FastifyInstance): void {
  app.addHook('onRequest', async (_request, reply) => void reply.header(PROTOCOL_HEADER, PROTOCOL));

  // After the session is looked up, so that a phone hears of its end whatever its version.
  app.addHook('preValidation', async request => {
    const {protocol, ...query} = request.query as Record<string, unknown>;
    request.query = query;
    const named = String(request.headers[PROTOCOL_HEADER] ?? protocol ?? PROTOCOL);
    if (!/^\d+$/.test(named)) {
      throw new HttpError(400, 'malformed.protocol');
    }
    if (Number(named) !== PROTOCOL && !IN_EVERY_VERSION.includes(request.routeOptions.url ?? '')) {
      throw new HttpError(412, Number(named) < PROTOCOL ? 'app_behind' : 'server_behind');
    }
  });
}
