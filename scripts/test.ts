// `npm test`. With `--all`, a suite that cannot run here is a failure.
import {chromiumPath} from '../e2e/support/chromium.ts';
import {hasCaddy} from '../server/test/support/caddy.ts';
import {findPostgres, startCluster} from '../server/test/support/cluster.ts';
import {runSteps} from './steps.ts';

const given = process.env.TEST_DATABASE_URL;
const canStartPostgres = !given && findPostgres() !== undefined;
const skipped = [
  !given &&
    !canStartPostgres &&
    'SKIPPED the PostgreSQL server suite: install PostgreSQL 15 or later, or set TEST_DATABASE_URL.',
  !hasCaddy() && 'SKIPPED the test of the hosting recipe: install Caddy.',
  !chromiumPath && 'SKIPPED the browser suite: install Chromium, or set CHROMIUM to its path.',
].filter(Boolean);

if (skipped.length > 0 && process.argv.includes('--all')) {
  console.error(skipped.join('\n'));
  process.exit(1);
}

const cluster = canStartPostgres ? await startCluster({max_connections: 300}) : undefined;
try {
  await runSteps(
    {
      'Rules, server and sync': 'npm run -s jest -- --maxWorkers=100%',
      ...(chromiumPath && {Browser: 'playwright test'}),
    },
    {TEST_DATABASE_URL: given ?? cluster?.url},
    // These keep only one core busy.
    {
      Lint: 'npm run -s lint',
      Types: 'npm run -s typecheck',
      'Native components': 'npm run -s jest:native',
      'Phone bundles': 'node scripts/check-phones.js',
    },
  );
} finally {
  cluster?.stop();
}
skipped.forEach(line => console.log(line));
