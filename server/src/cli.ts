#!/usr/bin/env node
import {parseArgs} from 'node:util';
import {backupTo, demo, restoreFrom, serve} from './commands.ts';
import {describeError} from './log.ts';
import {OperatorError} from './operator-error.ts';
import {VERSION} from './package-files.ts';

const HELP = `Usage: return-visit-tracker [command]

Commands
  (none)          Serve the API and the app's browser build
  demo            The same on sample data, in memory, with the code 000000
  backup FILE     Save the whole database to FILE, even while the server runs
  restore FILE    Load FILE into an empty database
  -h, --help      Show this
  -v, --version   Show the version

Settings, from the environment
  PORT, HOST                    Where to listen (3000, 127.0.0.1)
  DATA_DIR                      Folder of the embedded database (your data folder)
  DATABASE_URL                  A PostgreSQL 15+ database to use instead (on another
                                machine: verified TLS, unless its sslmode says otherwise)
  SMTP_URL, MAIL_FROM           Mail for sign-in codes (unset: they are printed)
  SIGN_UP                       Addresses, with commas, that need no join code; or open
                                (unset: open without mail, else by join code only)
  TLS_CERT_FILE, TLS_KEY_FILE   Serve HTTPS with this PEM certificate and key
  TRUST_PROXY                   true, or addresses: a proxy in front does the TLS
  SENTRY_DSN, MAPBOX_TOKEN      Crash reports and maps in the app (unset: off)

A HOST that other machines can reach needs mail, and TLS here or in a proxy.`;

async function run(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {help: {type: 'boolean', short: 'h'}, version: {type: 'boolean', short: 'v'}},
    strict: false,
  });
  const {help, version, ...unknownOptions} = values;
  const [command, file, ...rest] = positionals;
  const [unknownOption] = Object.keys(unknownOptions);
  if (help || version) {
    return console.log(help ? HELP : VERSION);
  }
  if (unknownOption) {
    throw new OperatorError(`Unknown option "${unknownOption}". Settings come from the environment; see --help.`);
  }
  if (command === 'backup' || command === 'restore') {
    if (!file || rest.length > 0) {
      throw new OperatorError(`Name one file: return-visit-tracker ${command} FILE`);
    }
    return command === 'backup' ? backupTo(file) : restoreFrom(file);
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
