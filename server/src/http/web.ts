import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the app's browser build. The build has already compressed each file, and put a hash in the assets' names. */
export async function webRoutes(app: FastifyInstance, {root}: {root: string}): Promise<void> {
  const assets = path.join(root, 'assets', path.sep);
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    globIgnore: ['**/*.{br,gz}'],
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header('cache-control', file.startsWith(assets) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
}
