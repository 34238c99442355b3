import {constants} from 'node:zlib';
import compress from '@fastify/compress';
import {LIMITS, type PublicConfig} from '@rvt/rules';
import Fastify, {type FastifyInstance, type FastifyReply, type FastifyRequest} from 'fastify';
import {requireSession} from '../auth/authenticate.ts';
import {createMailer, type Mailer} from '../auth/mail.ts';
import {sessionRoutes, signInRoutes} from '../auth/routes.ts';
import {readSecret} from '../auth/secret.ts';
import type {Database} from '../database/database.ts';
import type {Log} from '../log.ts';
import {guardAllowances, guardDisk} from '../room/guard.ts';
import {memberRoutes} from '../routes/index.ts';
import type {Settings} from '../settings.ts';
import {errorHandler, HttpError} from './errors.ts';
import {acceptInput} from './input.ts';
import {describeRoutes} from './openapi.ts';
import {agreeOnProtocol} from './protocol.ts';
import {countRefused, protect} from './security.ts';
import {webRoutes} from './web.ts';

export interface AppParts {
  settings: Settings;
  database: Database;
  /** Tests and benchmarks collect the codes themselves. */
  sendCode?: Mailer['send'];
  log: Log;
  /** The app's browser build. */
  webDir?: string;
  /** Only tests and benchmarks turn these off. */
  rateLimits?: boolean;
}

/** At the default of 4, a full page takes over twice as long to compress, to save a twentieth of its bytes. */
const brotliOptions = {params: {[constants.BROTLI_PARAM_QUALITY]: 2}};

const notFound = (): Promise<never> => Promise.reject(new HttpError(404, 'not_found.address'));

export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const {settings, database, sendCode, log, webDir, rateLimits = true} = parts;
  const {demoEmail, mail, signUp, sentryDsn, mapboxToken} = settings;
  const answerError = errorHandler(log);
  const handleError = (error: Error, request: FastifyRequest, reply: FastifyReply): void =>
    void countRefused(app, request, reply).then(
      () => answerError(error, request, reply),
      (tooMany: Error) => answerError(tooMany, request, reply),
    );
  const app: FastifyInstance = Fastify({
    https: settings.tls ?? null,
    // `true` believes the one proxy that connects, and nothing that a client wrote into the header before it.
    trustProxy: settings.trustProxy === true ? (_address, hop) => hop === 0 : settings.trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 300_000,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(notFound);
  acceptInput(app);
  agreeOnProtocol(app);
  await protect(app, settings, rateLimits, log);
  // Before the body is read, since anyone can send one here.
  app.addHook('onRequest', async request => (request.is404 ? notFound() : undefined));
  guardDisk(app, database, log);
  if (webDir) {
    await app.register(webRoutes, {root: webDir});
  }
  await app.register(compress, {encodings: ['br', 'gzip'], brotliOptions, globalDecompression: false});
  await describeRoutes(app);

  app.get('/health', {schema: {summary: 'Whether the server can work', security: []}}, async () => {
    await database.lookUp('SELECT');
    return {status: 'ok'};
  });
  app.get(
    '/config',
    {schema: {summary: 'What the app needs before sign-in', security: []}},
    async (): Promise<PublicConfig> => ({
      demoEmail,
      sendsMail: Boolean(mail),
      byInvitation: signUp !== 'open',
      sentryDsn,
      mapboxToken,
    }),
  );
  const secret = await readSecret(database.lookUp);
  const mailer = {...createMailer(mail, log), ...(sendCode && {send: sendCode})};
  await app.register(signInRoutes, {database, secret, mailer, signUp, rateLimits, demo: demoEmail !== null});

  await app.register(async signedIn => {
    requireSession(signedIn, database);
    guardAllowances(signedIn, database);
    await signedIn.register(sessionRoutes, {database});
    await signedIn.register(memberRoutes);
  });
  return app;
}
