#!/usr/bin/env node
import {parseArgs} from 'node:util';
import {deleteAccountOf, listGroups, nameAdmin, restoreFrom} from './backup/commands.ts';
import {backupTo, demo, serve} from './commands.ts';
import {describeError} from './log.ts';
import {OperatorError} from './operator-error.ts';
import {VERSION} from './package-files.ts';

const HELP = `Usage: return-visit-tracker [command]

Commands
  (none)          Serve the API and the app's browser build
  demo            The same on sample data, in memory, with the code 000000
  backup FILE     Save the whole database to FILE, even while the server runs
  restore FILE    Load FILE into an empty database. Everyone signs in again, and each
                  group's admin confirms its members
      --move      FILE is from a server that stayed stopped since, so skip both
      --identity KEY_FILE
                  The secret key of an encrypted FILE
  groups          List each group with its admin
  replace-admin EMAIL NEW_EMAIL
                  Give a group another admin, who then confirms its members
  delete-account EMAIL
                  Delete an account with all its records, for good
  -h, --help      Show this
  -v, --version   Show the version

Settings, from the environment
  PORT, HOST                    Where to listen (3000, 127.0.0.1)
  DATA_DIR                      Folder of the embedded database (your data folder)
  DATABASE_URL                  A PostgreSQL 15+ database to use instead (on another
                                machine: verified TLS, unless its sslmode says otherwise)
  BACKUP_DIR                    Folder of the daily backups (DATA_DIR/backups), or off
  BACKUP_PUBLIC_KEY             An age public key to encrypt backups to (unset: plain)
  SMTP_URL, MAIL_FROM           Mail for sign-in codes (unset: they are printed)
  SIGN_UP                       Addresses, with commas, that need no join code; or open
                                (unset: open without mail, else by join code only)
  TLS_CERT_FILE, TLS_KEY_FILE   Serve HTTPS with this PEM certificate and key
  TRUST_PROXY                   true, or addresses: a proxy in front does the TLS
  SENTRY_DSN, MAPBOX_TOKEN      Crash reports and maps in the app (unset: off)

A HOST that other machines can reach needs mail, and TLS here or in a proxy.`;

const HOST_COMMANDS = new Map<string, [needs: string[], perform: (...given: string[]) => Promise<void>]>([
  ['groups', [[], listGroups]],
  ['replace-admin', [['EMAIL', 'NEW_EMAIL'], nameAdmin]],
  ['delete-account', [['EMAIL'], deleteAccountOf]],
]);

async function run(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {
      help: {type: 'boolean', short: 'h'},
      version: {type: 'boolean', short: 'v'},
      move: {type: 'boolean'},
      identity: {type: 'string', short: 'i'},
    },
    strict: false,
  });
  const {help, version, move, identity, ...unknownOptions} = values;
  const [command, file, ...rest] = positionals;
  const [unknownOption] = Object.keys(unknownOptions);
  if (help || version) {
    return console.log(help ? HELP : VERSION);
  }
  if (unknownOption) {
    throw new OperatorError(`Unknown option "${unknownOption}". Settings come from the environment; see --help.`);
  }
  if (move !== undefined && (move !== true || command !== 'restore')) {
    throw new OperatorError('--move goes with restore, and takes no value: return-visit-tracker restore --move FILE');
  }
  if (identity !== undefined && (typeof identity !== 'string' || command !== 'restore')) {
    throw new OperatorError('--identity goes with restore: return-visit-tracker restore --identity KEY_FILE FILE');
  }
  const hostCommand = HOST_COMMANDS.get(command ?? '');
  if (hostCommand) {
    const [needs, perform] = hostCommand;
    if (positionals.length !== needs.length + 1) {
      throw new OperatorError(`Usage: return-visit-tracker ${[command, ...needs].join(' ')}`);
    }
    return perform(...positionals.slice(1));
  }
  if (command === 'backup' || command === 'restore') {
    if (!file || rest.length > 0) {
      throw new OperatorError(`Name one file: return-visit-tracker ${command} FILE`);
    }
    return command === 'backup' ? backupTo(file) : restoreFrom(file, move === true, identity);
  }
  if (command === undefined || (command === 'demo' && file === undefined)) {
    return command ? demo() : serve();
  }
  throw new OperatorError(`Unknown command "${positionals.join(' ')}". See --help.`);
}

try {
  await run();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : `Stopped by a fault: ${describeError(error)}`);
  process.exitCode = 1;
}
