import helmet from '@fastify/helmet';
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Settings} from '../settings.ts';
import {HttpError, TooManyRequests} from './errors.ts';

const REQUESTS_PER_MINUTE = 6000;

/** One IPv4 address, or one IPv6 network. */
export const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? '');

export async function protect(app: FastifyInstance, settings: Settings, rateLimits: boolean): Promise<void> {
  const self = "'self'";
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // react-native-web writes its styles into the page.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'data:'],
        fontSrc: [self, 'data:'],
        connectSrc: settings.sentryDsn ? [self, new URL(settings.sentryDsn).origin] : [self],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [self],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: Boolean(settings.tls || settings.trustProxy) && {includeSubDomains: false},
    xFrameOptions: {action: 'deny'},
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (settings.trustProxy && request.headers['x-forwarded-proto'] === 'http') {
      throw new HttpError(403, 'https_required');
    }
  });

  // Signed-in requests count for their user, so that a whole congregation can share one address.
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: request => request.userId || clientOf(request),
    allowList: () => !rateLimits,
    errorResponseBuilder: (_request, {ttl}) => new TooManyRequests('rate_limited.requests', ttl),
  });
}
