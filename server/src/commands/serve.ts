import {once} from 'node:events';
import {DEMO_SIGN_IN} from '@rvt/rules';
import {createMailer} from '../auth/mail.ts';
import {adviceOnFirstAccount} from '../auth/sign-up.ts';
import {backupListener} from '../backup/by-hand.ts';
import type {BackupPlan} from '../backup/daily.ts';
import type {Database} from '../database/database.ts';
import {migrate} from '../database/migrate.ts';
import {adviceOnUnusedDatabase, openDatabase} from '../database/open.ts';
import {seedDemo} from '../demo/index.ts';
import {VERSION, WEB_DIR} from '../package-files.ts';
import {startServer} from '../server.ts';
import {readBackupPlan, readDemoSettings, readSettings, readStorage, type Settings, type Storage} from '../settings.ts';

const log = console.log;

/** Listens from before the database opens, so that a signal during start-up also stops the server cleanly. */
function stopRequested(): Promise<unknown> {
  const requests = new EventTarget();
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => requests.dispatchEvent(new Event('stop')));
  }
  return once(requests, 'stop');
}

async function serveUntil(
  stop: Promise<unknown>,
  settings: Settings,
  database: Database,
  notes: (string | undefined)[],
  backups?: BackupPlan,
): Promise<void> {
  const server = await startServer({settings, database, backups, log, webDir: WEB_DIR});
  const advice = await adviceOnFirstAccount(database.lookUp, settings);
  log([`Return Visit Tracker is running at ${server.url}`, ...notes, advice].filter(Boolean).join('\n'));
  // A wrong mail setting shows in the log now, and not only when someone waits for a code.
  createMailer(settings.mail, log)
    .reach()
    .catch(() => {});
  await stop;
  await server.stop();
}

function describeSetup({mail}: Settings, storage: Storage, backups?: BackupPlan): (string | undefined)[] {
  const encrypted = backups?.publicKeys.length ? 'encrypted, and ' : '';
  return [
    `Data is kept in ${storage.databaseUrl ? 'the database at DATABASE_URL' : storage.dataDir}`,
    `Daily backups are ${backups ? `${encrypted}kept in ${backups.folder}` : 'off'}`,
    `Codes for signing in are ${mail ? 'sent by email' : 'printed here, since SMTP_URL is not set'}.`,
    adviceOnUnusedDatabase(storage),
  ];
}

export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const storage = readStorage(process.env);
  const backups = readBackupPlan(process.env);
  const stop = stopRequested();
  const database = await openDatabase(storage);
  try {
    const former = await migrate(database);
    if (former) {
      log(`Upgraded the database from ${former} to ${VERSION}.`);
    }
    database.lock?.answerWith(backupListener(database, log));
    await serveUntil(stop, settings, database, describeSetup(settings, storage, backups), backups);
  } finally {
    await database.close();
  }
}

export async function demo(): Promise<void> {
  const settings = readDemoSettings(process.env, DEMO_SIGN_IN.email);
  const stop = stopRequested();
  const {openInMemory} = await import('../database/embedded.ts');
  const database = await openInMemory();
  try {
    await migrate(database);
    await seedDemo(database.unrestricted);
    const note = `This is the demo, and nothing is kept. Sign in as ${DEMO_SIGN_IN.email} with the code ${DEMO_SIGN_IN.code}.`;
    await serveUntil(stop, settings, database, [note]);
  } finally {
    await database.close();
  }
}
