/** The commands for what a restore cannot know. */
import {deleteAccount, describeGroups, replaceAdmin} from '../backup/accounts.ts';
import {migrate} from '../database/migrate.ts';
import {openDatabase, requireDatabase} from '../database/open.ts';
import type {Query} from '../database/transactions.ts';
import {readStorage} from '../settings.ts';

const log = console.log;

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
