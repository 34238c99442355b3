#!/usr/bin/env node
import {parseArgs} from 'node:util';
import {HELP} from './commands/help.ts';
import {describeError} from './log.ts';
import {OperatorError} from './operator-error.ts';
import {VERSION} from './package-files.ts';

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

// Loaded on demand, since the HTTP server's packages take longer to load than a small backup takes to make.
const serving = () => import('./commands/serve.ts');
const backups = () => import('./commands/backups.ts');
const accounts = () => import('./commands/accounts.ts');

const COMMANDS = new Map<string | undefined, [needs: string[], perform: (...given: string[]) => Promise<void>]>([
  [undefined, [[], async () => (await serving()).serve()]],
  ['demo', [[], async () => (await serving()).demo()]],
  ['backup', [['FILE'], async file => (await backups()).backupTo(file)]],
  [
    'restore',
    [['FILE'], async file => (await backups()).restoreFrom(file, move === true, identity as string | undefined)],
  ],
  ['groups', [[], async () => (await accounts()).listGroups()]],
  ['replace-admin', [['EMAIL', 'NEW_EMAIL'], async (email, newEmail) => (await accounts()).nameAdmin(email, newEmail)]],
  ['delete-account', [['EMAIL'], async email => (await accounts()).deleteAccountOf(email)]],
]);

function checkOptions(command: string | undefined): void {
  const [unknownOption] = Object.keys(unknownOptions);
  if (unknownOption) {
    throw new OperatorError(`Unknown option "${unknownOption}". Settings come from the environment; see --help.`);
  }
  if (move !== undefined && (move !== true || command !== 'restore')) {
    throw new OperatorError('--move goes with restore, and takes no value: return-visit-tracker restore --move FILE');
  }
  if (identity !== undefined && (typeof identity !== 'string' || command !== 'restore')) {
    throw new OperatorError('--identity goes with restore: return-visit-tracker restore --identity KEY_FILE FILE');
  }
}

async function run([command, ...given]: string[]): Promise<void> {
  if (help || version) {
    return console.log(help ? HELP : VERSION);
  }
  checkOptions(command);
  const [needs, perform] = COMMANDS.get(command) ?? [];
  if (!needs || !perform) {
    throw new OperatorError(`Unknown command "${command}". See --help.`);
  }
  if (given.length !== needs.length || given.includes('')) {
    throw new OperatorError(`Usage: return-visit-tracker ${[command, ...needs].join(' ')}`);
  }
  return perform(...given);
}

try {
  await run(positionals);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : `Stopped by a fault: ${describeError(error)}`);
  process.exitCode = 1;
}
