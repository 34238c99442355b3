import helmet from '@fastify/helmet';
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {Log} from '../log.ts';
import type {Settings} from '../settings.ts';
import {HttpError, TooManyRequests} from './errors.ts';

const REQUESTS_PER_MINUTE = 6000;
const FORWARDING = ['x-forwarded-for', 'x-forwarded-proto', 'x-real-ip', 'forwarded'];

/** One IPv4 address, or one IPv6 site: a single subscriber can be given a whole /48. */
export const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? '', 48);

function warnOfUntrustedProxy(app: FastifyInstance, log: Log): void {
  let warned = false;
  app.addHook('onRequest', async ({headers}) => {
    if (!warned && FORWARDING.some(name => name in headers)) {
      warned = true;
      log(
        'A request came through a proxy, but TRUST_PROXY is not set, so everyone behind it shares one client’s limits.',
      );
    }
  });
}

/** The limiter's own hook runs last, so a request that was refused earlier is counted here. None counts twice. */
export const countRefused = (app: FastifyInstance, request: FastifyRequest, reply: FastifyReply): Promise<unknown> =>
  app.rateLimit().call(app, request, reply);

export async function protect(app: FastifyInstance, settings: Settings, rateLimits: boolean, log: Log): Promise<void> {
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

  if (!settings.trustProxy) {
    warnOfUntrustedProxy(app, log);
  }

  // Signed-in requests count for their user, so that a whole congregation can share one address.
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: request => request.userId || clientOf(request),
    allowList: () => !rateLimits,
    errorResponseBuilder: (_request, {ttl}) => new TooManyRequests('rate_limited.requests', ttl),
  });
}
