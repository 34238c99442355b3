// Run once for each release. Its backup of the sample group, and what one user saw in it, stay as test fixtures.
import {createWriteStream, writeFileSync} from 'node:fs';
import path from 'node:path';
import {DEMO_SIGN_IN} from '@rvt/rules';
import {dump} from '../server/src/backup/backup.ts';
import {seedDemo} from '../server/src/demo/index.ts';
import {VERSION} from '../server/src/package-files.ts';
import {ROOT, saveRv, startTestServer} from '../server/test/support/index.ts';

const name = path.join(ROOT, 'server/test/fixtures', VERSION);
const server = await startTestServer();
await seedDemo(server.database.unrestricted);
const overseer = await server.signIn(DEMO_SIGN_IN.email, {expiring: true});
await saveRv(overseer, {alias: '李明 👋', notes: 'Line one\n"Line two" \\'});
await server.runJob();

const {cursor, databaseId, ...pull} = (await overseer.get('/sync')).body;
writeFileSync(`${name}.json`, `${JSON.stringify(pull)}\n`);
await dump(server.database, createWriteStream(`${name}.backup`));
await server.close();
