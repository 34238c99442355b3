// Builds the package: the server as one file, its SQL, and the app's browser build.
import {cp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {brotliCompressSync, constants, gzipSync} from 'node:zlib';
import * as esbuild from 'esbuild';
import * as vite from 'vite';

const root = path.join(import.meta.dirname, '..');
const out = path.resolve(root, process.env.BUILD_DIR ?? 'dist');

await rm(out, {recursive: true, force: true});
await Promise.all([
  esbuild.build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli.ts'],
    outdir: path.join(out, 'server'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    // Keeps PGlite out of the memory of a server on PostgreSQL.
    splitting: true,
    packages: 'external',
    alias: {'@rvt/rules': './rules/src/index.ts'},
  }),
  ...['migrations', 'schema'].map(sql => cp(path.join(root, 'server', sql), path.join(out, sql), {recursive: true})),
  vite.build({configFile: path.join(root, 'app/vite.config.mts'), build: {outDir: path.join(out, 'web')}}),
]);

// The server sends these as they are, instead of compressing on every request.
for (const name of await readdir(path.join(out, 'web'), {recursive: true})) {
  if (/\.(html|js|css|svg|json)$/.test(name)) {
    const file = path.join(out, 'web', name);
    const content = await readFile(file);
    await writeFile(`${file}.gz`, gzipSync(content));
    // The slowest setting is worth it for what the first screen waits for.
    const quality = /(index|language)-/.test(name) ? 11 : 10;
    await writeFile(`${file}.br`, brotliCompressSync(content, {params: {[constants.BROTLI_PARAM_QUALITY]: quality}}));
  }
}
