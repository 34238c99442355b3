import {readSecretKeys} from '../backup/encryption.ts';
import {restore} from '../backup/restore.ts';
import {backUp} from '../backup/by-hand.ts';
import {readBackupKeys, readStorage} from '../settings.ts';

const log = console.log;

const AFTER_A_RESTORE = `
Everyone must sign in again. Nobody sees another's return visits until their group's admin has confirmed its members.
Before you start the server, put right what has changed since the backup:
  return-visit-tracker replace-admin EMAIL NEW_EMAIL   if a group has had another admin since
  return-visit-tracker delete-account EMAIL            if someone has deleted their account since`;

/** By these the host can tell a backup of the wrong database. */
function describeCounts(counts: Record<string, number>): string {
  const [accounts, rvs, visits] = ['users', 'return_visits', 'visits'].map(table => counts[`public.${table}`] ?? 0);
  return `Accounts: ${accounts}. Return visits: ${rvs}. Visits: ${visits}.`;
}

export async function backupTo(file: string): Promise<void> {
  const publicKeys = readBackupKeys(process.env);
  const {counts} = await backUp(readStorage(process.env), file, publicKeys);
  log(
    publicKeys.length > 0
      ? `Saved an encrypted backup to ${file}.`
      : `Saved a backup to ${file}. It holds everyone's records unencrypted, so keep it private.`,
  );
  log(describeCounts(counts));
}

export async function restoreFrom(file: string, moved: boolean, identityFile?: string): Promise<void> {
  const secretKeys = identityFile === undefined ? [] : await readSecretKeys(identityFile);
  const {takenAt, counts, counted, groups} = await restore(readStorage(process.env), file, {moved, secretKeys});
  log(`Restored the backup taken at ${takenAt}. ${describeCounts(counts)}`);
  if (!counted) {
    log('Version 1.0.0 wrote no counts into its backups, so check that these are the numbers you expect.');
  }
  groups.forEach(line => log(line));
  log(moved ? 'This is a move, so everyone stays signed in.' : AFTER_A_RESTORE);
}
