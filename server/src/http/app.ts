import compress from '@fastify/compress';
import {LIMITS, type PublicConfig} from '@rvt/rules';
import Fastify, {type FastifyInstance} from 'fastify';
import {requireSession} from '../auth/authenticate.ts';
import type {SendCode} from '../auth/mail.ts';
import {sessionRoutes, signInRoutes} from '../auth/routes.ts';
import {readSecret} from '../auth/secret.ts';
import type {Database} from '../database/database.ts';
import type {Log} from '../log.ts';
import {memberRoutes} from '../routes/index.ts';
import type {Settings} from '../settings.ts';
import {errorHandler, HttpError} from './errors.ts';
import {acceptInput} from './input.ts';
import {describeRoutes} from './openapi.ts';
import {agreeOnProtocol} from './protocol.ts';
import {protect} from './security.ts';
import {webRoutes} from './web.ts';

export interface AppParts {
  settings: Settings;
  database: Database;
  sendCode: SendCode;
  log: Log;
  /** The app's browser build. */
  webDir?: string;
  /** Only tests and benchmarks turn these off. */
  rateLimits?: boolean;
}

export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const {settings, database, sendCode, log, webDir, rateLimits = true} = parts;
  const {demoEmail, mail, sentryDsn, mapboxToken} = settings;
  const handleError = errorHandler(log);
  const app = Fastify({
    https: settings.tls ?? null,
    // `true` believes the one proxy that connects, and nothing that a client wrote into the header before it.
    trustProxy: settings.trustProxy === true ? (_address, hop) => hop === 0 : settings.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 300_000,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found.address');
  });
  acceptInput(app);
  agreeOnProtocol(app);
  await protect(app, settings, rateLimits);
  if (webDir) {
    await app.register(webRoutes, {root: webDir});
  }
  await app.register(compress, {encodings: ['br', 'gzip'], globalDecompression: false});
  await describeRoutes(app);

  app.get('/health', {schema: {summary: 'Whether the server can work', security: []}}, async () => {
    await database.lookUp('SELECT');
    return {status: 'ok'};
  });
  app.get(
    '/config',
    {schema: {summary: 'What the app needs before sign-in', security: []}},
    async (): Promise<PublicConfig> => ({demoEmail, sendsMail: Boolean(mail), sentryDsn, mapboxToken}),
  );
  const secret = await readSecret(database.lookUp);
  await app.register(signInRoutes, {database, secret, sendCode, rateLimits, demo: demoEmail !== null});

  await app.register(async signedIn => {
    requireSession(signedIn, database);
    await signedIn.register(sessionRoutes, {database});
    await signedIn.register(memberRoutes);
  });
  return app;
}
