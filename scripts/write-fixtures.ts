// `npm run fixtures`: keeps what this version stores, on a server and on phones, for the tests of every later one.
// It needs PostgreSQL's programs and tar.
import {createWriteStream, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dump} from '../server/src/backup/backup.ts';
import {openDatabase} from '../server/src/database/open.ts';
import {VERSION} from '../server/src/package-files.ts';
import {exampleRequests, fixturesOf, packFolder} from '../server/test/support/fixtures.ts';
import {startTestServer} from '../server/test/support/index.ts';
import {writePhones} from './fixtures/phones.ts';
import {writeDump} from './fixtures/postgres.ts';
import {playScene} from './fixtures/scene.ts';
import {assertEveryColumnUsed, rowsOutsideBackups} from './fixtures/tables.ts';

const fixtures = fixturesOf(VERSION);
const dataDir = mkdtempSync(path.join(tmpdir(), 'rvt-fixture-'));
try {
  const server = await startTestServer({database: await openDatabase({dataDir})});
  try {
    const {overseer, deletedId} = await playScene(server);
    await writePhones(server, overseer);
    await server.runJob();
    const {cursor: _, databaseId, ...pull} = (await overseer.get('/sync')).body;
    await assertEveryColumnUsed(server.sql);

    const {accessToken, refreshToken} = overseer;
    const outsideBackups = await rowsOutsideBackups(server.sql);
    const known = {accessToken, refreshToken, databaseId, deletedId, pull, outsideBackups};
    writeFileSync(fixtures.phone, `${JSON.stringify(known)}\n`);
    await dump(server.database, createWriteStream(fixtures.backup));
    await writeDump(fixtures, outsideBackups);
  } finally {
    await server.close();
  }
  rmSync(path.join(dataDir, 'spare-room'));
  packFolder(dataDir, fixtures.folder);
  writeFileSync(fixtures.requests, exampleRequests());
  console.log(`Wrote the fixtures of ${VERSION}.`);
} finally {
  rmSync(dataDir, {recursive: true});
}
