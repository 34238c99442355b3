// Builds the package: the server as one file, its migrations, and the app's browser build.
import {cp, rm} from 'node:fs/promises';
import path from 'node:path';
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
    packages: 'external',
    alias: {'@rvt/rules': './rules/src/index.ts'},
  }),
  cp(path.join(root, 'server/migrations'), path.join(out, 'migrations'), {recursive: true}),
  vite.build({configFile: path.join(root, 'app/vite.config.mts'), build: {outDir: path.join(out, 'web')}}),
]);
