import {readBackupPlan, readDemoSettings, readSettings, readStorage} from '../../src/settings.ts';

const MAIL = {SMTP_URL: 'smtps://me:hunter2@mail.example.org', MAIL_FROM: 'Tracker <rv@example.org>'};

test('with nothing set, or only blanks, the server stays on this machine', () => {
  const defaults = {
    port: 3000,
    host: '127.0.0.1',
    signUp: 'open',
    trustProxy: false,
    sentryDsn: null,
    mapboxToken: null,
    demoEmail: null,
  };
  expect(readSettings({})).toEqual(defaults);
  expect(readSettings({PORT: '', HOST: ' ', SMTP_URL: '', TLS_KEY_FILE: ''})).toEqual(defaults);
  expect(readStorage({})).toEqual({dataDir: expect.stringContaining('return-visit-tracker')});
});

test.each([
  [{PORT: '80a'}, /^PORT must be/],
  [{PORT: '65536'}, /^PORT must be/],
  [{HOST: 'localhost:3000'}, /^HOST must be/],
  [{DATABASE_URL: 'mysql://me:hunter2@db/x'}, /^DATABASE_URL must be/],
  ...[...'#/?'].map(sign => [{DATABASE_URL: `postgres://me:25${sign}hunter2==@db/x`}, /written as %23/]),
  ...['none', '~/backups', 's3://bucket'].map(BACKUP_DIR => [{BACKUP_DIR}, /^BACKUP_DIR must be the full path/]),
  [{...MAIL, SMTP_URL: 'me:hunter2@mail.example.org'}, /^SMTP_URL must be/],
  ...[...'#/?'].map(sign => [{...MAIL, SMTP_URL: `smtps://me:25${sign}hunter2@mail.example.org`}, /written as %23/]),
  [{...MAIL, MAIL_FROM: ''}, /^MAIL_FROM must be set/],
  [{...MAIL, MAIL_FROM: 'Tracker'}, /^MAIL_FROM must be an email/],
  [{TLS_CERT_FILE: 'package.json'}, /^TLS_KEY_FILE must be set/],
  [{TLS_CERT_FILE: 'nowhere.pem', TLS_KEY_FILE: 'package.json'}, /^TLS_CERT_FILE cannot be read/],
  [{TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json'}, /must be a PEM certificate and its key/],
  [{SIGN_UP: 'true'}, /^SIGN_UP must be/],
  [{SIGN_UP: 'ann@example.org ben@example.org'}, /^SIGN_UP must be/],
  [{SIGN_UP: 'open, ann@example.org'}, /^SIGN_UP must be/],
  [{TRUST_PROXY: 'nginx'}, /^TRUST_PROXY must be/],
  [{TRUST_PROXY: '2'}, /^TRUST_PROXY must be/],
  [{TRUST_PROXY: '0.0.0.0/0'}, /^TRUST_PROXY must be/],
  [{SENTRY_DSN: 'sentry.example.org'}, /^SENTRY_DSN must be/],
  [{MAPBOX_TOKEN: 'sk.hunter2'}, /^MAPBOX_TOKEN must be a public token/],
  [{HOST: '0.0.0.0'}, /SMTP_URL.*TLS_CERT_FILE.*TRUST_PROXY/],
  [{HOST: '::', TRUST_PROXY: 'true'}, /needs mail \(set SMTP_URL and MAIL_FROM\)\.$/],
  [{HOST: '127.example.org', TRUST_PROXY: 'false', ...MAIL}, /needs TLS/],
])('%j is refused in one line that holds no password', (env, cause) => {
  const read = () => [readSettings(env), readStorage(env), readBackupPlan(env)];
  expect(read).toThrow(cause);
  expect(read).not.toThrow(/hunter2|\n/);
});

test.each([
  [MAIL, {signUp: []}],
  [{...MAIL, SMTP_URL: 'smtp://me@example.org:a%23b@mail.example.org:587/?name=a.example.org'}, {signUp: []}],
  [{SIGN_UP: 'invitation'}, {signUp: []}],
  [{...MAIL, SIGN_UP: 'Open'}, {signUp: 'open'}],
  [{SIGN_UP: 'Ann@Example.org\u200e, ben@example.org,'}, {signUp: ['ann@example.org', 'ben@example.org']}],
  [{HOST: '::1'}, {host: '::1'}],
  [{HOST: 'localhost', PORT: ' 8080 '}, {port: 8080}],
  [{HOST: '0.0.0.0', TRUST_PROXY: '1', ...MAIL}, {trustProxy: true}],
  [{TRUST_PROXY: '10.0.0.0/8, ::1'}, {trustProxy: ['10.0.0.0/8', '::1']}],
])('%j is accepted', (env, settings) => {
  expect(readSettings(env)).toMatchObject(settings);
});

test.each([
  'postgres://me:a%23b@c@db:5432/x',
  'postgresql://db:5432/x?user=me@example.org',
  'postgres://me:hunter2@/x?host=/run/postgresql',
])('%s is accepted', DATABASE_URL => {
  expect(readStorage({DATABASE_URL}).databaseUrl).toBe(DATABASE_URL);
});

test('the demo cannot be opened to other machines', () => {
  expect(() => readDemoSettings({HOST: '0.0.0.0', TRUST_PROXY: 'true', ...MAIL}, 'demo@example.org')).toThrow(
    'loopback',
  );
});
