/** `restore`, and the commands for what it cannot know. */
import {migrate} from '../database/migrate.ts';
import {openDatabase, requireDatabase} from '../database/open.ts';
import type {Query} from '../database/transactions.ts';
import {readStorage} from '../settings.ts';
import {deleteAccount, describeGroups, replaceAdmin} from './accounts.ts';
import {readSecretKeys} from './encryption.ts';
import {restore} from './restore.ts';

const log = console.log;

const AFTER_A_RESTORE = `
Everyone must sign in again. Nobody sees another's return visits until their group's admin has confirmed its members.
Before you start the server, put right what has changed since the backup:
  return-visit-tracker replace-admin EMAIL NEW_EMAIL   if a group has had another admin since
  return-visit-tracker delete-account EMAIL            if someone has deleted their account since`;

async function inDatabase<T>(work: (query: Query) => Promise<T>): Promise<T> {
  const storage = readStorage(process.env);
  requireDatabase(storage);
  const database = await openDatabase(storage);
  try {
    await migrate(database);
    return await database.unrestricted(work);
  } finally {
    await database.close();
  }
}

export async function listGroups(): Promise<void> {
  log((await inDatabase(describeGroups)).join('\n') || 'There are no groups.');
}

export async function restoreFrom(file: string, moved: boolean, identityFile?: string): Promise<void> {
  const secretKeys = identityFile === undefined ? [] : await readSecretKeys(identityFile);
  const {takenAt, counts, counted} = await restore(readStorage(process.env), file, {moved, secretKeys});
  const [accounts, rvs, visits] = ['users', 'return_visits', 'visits'].map(table => counts[`public.${table}`] ?? 0);
  log(`Restored the backup taken at ${takenAt}. Accounts: ${accounts}. Return visits: ${rvs}. Visits: ${visits}.`);
  if (!counted) {
    log('Version 1.0.0 wrote no counts into its backups, so check that these are the numbers you expect.');
  }
  await listGroups();
  log(moved ? 'This is a move, so everyone stays signed in.' : AFTER_A_RESTORE);
}

export async function nameAdmin(email: string, newEmail: string): Promise<void> {
  const isNew = await inDatabase(query => replaceAdmin(query, email, newEmail));
  log(
    `${newEmail} is now the admin${isNew ? ', with a new account' : ''}, and ${email} an ordinary member.\n` +
      "Nobody in that group sees another's return visits until the new admin has confirmed its members.",
  );
}

export async function deleteAccountOf(email: string): Promise<void> {
  await inDatabase(query => deleteAccount(query, email));
  log(`Deleted the account of ${email}, with all its records.`);
}
