// Run once for each release: npx tsx scripts/write-server-fixtures.ts [a checkout of that release, installed]
// The release's own code writes an embedded database, a backup and a PostgreSQL database, which stay as test fixtures.
import {createWriteStream, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {DEMO_SIGN_IN} from '@rvt/rules';
import {create, granted, write} from '../server/test/privacy/actions.ts';
import {
  databaseOwnedBy,
  fixturesOf,
  HOSTED_ROLES,
  packFolder,
  runPostgresProgram,
} from '../server/test/support/fixtures.ts';
import {queryAt, ROOT, saveRv, startCluster} from '../server/test/support/index.ts';

const fromRelease = (file: string) => import(pathToFileURL(path.resolve(process.argv[2] ?? ROOT, 'server', file)).href);
const {VERSION} = await fromRelease('src/package-files.ts');
const {dump} = await fromRelease('src/backup/backup.ts');
const {restore} = await fromRelease('src/backup/restore.ts');
const {openDatabase} = await fromRelease('src/database/open.ts');
const {seedDemo} = await fromRelease('src/demo/index.ts');
const {startTestServer} = await fromRelease('test/support/index.ts');

const fixtures = fixturesOf(VERSION);
const dataDir = mkdtempSync(path.join(tmpdir(), 'rvt-fixture-'));
const server = await startTestServer({database: await openDatabase({dataDir})});
await seedDemo(server.database.unrestricted);

const overseer = await server.signIn(DEMO_SIGN_IN.email, {expiring: true});
await saveRv(overseer, {alias: '李明 👋', notes: 'Line one\n"Line two" \\', lat: 0.1 + 0.2, lng: -1e-7});
const deletedId = await saveRv(overseer);
await granted(write(overseer, 'delete', 'returnVisit', deletedId));
// A refusal leaves its error in a receipt.
await create(overseer, 'visit', {rvId: deletedId, visitedAt: '2020-01-01', outcome: 'met'});
await saveRv(await server.signIn('alone@example.org', {expiring: true}));
await server.runJob();

const {cursor: _, databaseId, ...pull} = (await overseer.get('/sync')).body;
const {accessToken, refreshToken} = overseer;
writeFileSync(fixtures.phone, `${JSON.stringify({accessToken, refreshToken, databaseId, deletedId, pull})}\n`);
await dump(server.database, createWriteStream(fixtures.backup));
await server.close();
packFolder(dataDir, fixtures.folder);
rmSync(dataDir, {recursive: true});

const cluster = await startCluster();
try {
  await queryAt(cluster.url, HOSTED_ROLES);
  const databaseUrl = await databaseOwnedBy('tracker', cluster.url);
  await restore({databaseUrl}, fixtures.backup);
  runPostgresProgram('pg_dump', '--format=custom', '--file', fixtures.dump, databaseUrl);
} finally {
  cluster.stop();
}
