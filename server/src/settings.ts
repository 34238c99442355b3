import {readFileSync} from 'node:fs';
import {BlockList, isIPv6} from 'node:net';
import path from 'node:path';
import {createSecureContext} from 'node:tls';
import envPaths from 'env-paths';
import Joi from 'joi';
import addressparser from 'nodemailer/lib/addressparser/index.js';
import {addressFrom, isEmail} from './auth/addresses.ts';
import type {BackupPlan} from './backup/daily.ts';
import {isPublicKey} from './backup/encryption.ts';
import {OperatorError} from './operator-error.ts';

type Environment = Record<string, string | undefined>;

export interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

export interface Settings {
  port: number;
  host: string;
  mail?: {url: string; from: string};
  /** Open to anyone, or the addresses that need no join code. */
  signUp: 'open' | string[];
  tls?: {cert: Buffer; key: Buffer};
  /** True for whichever peer connects; otherwise the proxies' addresses. */
  trustProxy: boolean | string[];
  sentryDsn: string | null;
  mapboxToken: string | null;
  /** Set for the demo alone, where one fixed code signs anyone in. */
  demoEmail: string | null;
}

const fits = (schema: Joi.Schema) => (value: string) => !schema.validate(value).error;
const isUrl = (scheme: RegExp) => (value: string) => URL.canParse(value) && scheme.test(value);
const listed = (value: string): string[] => value.split(',').map(item => item.trim());
const ON = /^(true|yes|on|1)$/i;
const OFF = /^(false|no|off|0)$/i;
const SIGN_UP_MODE = /^(open|invitation)$/i;
const isProxy = fits(Joi.alternatives(Joi.string().ip().pattern(/\/0$/, {invert: true}), 'loopback', 'uniquelocal'));

/** It would end the password early, and what is left may still read as a host and a port. */
const BARE_SIGN_IN_PASSWORD = /^\w+:\/\/[^@/?#]*:[^@/?#]*[/?#][^=]*(==?)?@/;
const ENCODE_SIGNS = 'with any # / ? in the password written as %23 %2F %3F';

/** No message repeats the value, which may hold a password. */
const RULES = {
  PORT: [value => /^\d+$/.test(value) && Number(value) <= 65535, 'a whole number from 0 to 65535'],
  HOST: [fits(Joi.string().hostname()), 'an IP address or a host name, with no port'],
  DATABASE_URL: [
    value => /^postgres(ql)?:\/\//.test(value) && !BARE_SIGN_IN_PASSWORD.test(value),
    `a URL like postgres://user:password@host/database, ${ENCODE_SIGNS}`,
  ],
  // A word such as "none", or another machine's address, would become a local folder that holds everyone's records.
  BACKUP_DIR: [value => OFF.test(value) || path.isAbsolute(value), 'the full path of a folder on this machine, or off'],
  BACKUP_PUBLIC_KEY: [
    value => listed(value).every(isPublicKey),
    'a public key from age-keygen (age1…), or several with commas between them',
  ],
  SMTP_URL: [
    isUrl(/^smtps?:\/\/[^/?#]+\/?(\?\w[\w.]*=[^#]*)?$/),
    `a URL like smtps://user:password@mail.example.org, ${ENCODE_SIGNS}`,
  ],
  MAIL_FROM: [value => /.@./.test(addressparser(value, {flatten: true})[0]?.address ?? ''), 'an email address'],
  SIGN_UP: [
    value => SIGN_UP_MODE.test(value) || listed(value).filter(Boolean).every(isEmail),
    'open, invitation, or email addresses with commas between them',
  ],
  TRUST_PROXY: [
    value => ON.test(value) || OFF.test(value) || listed(value).every(isProxy),
    "true, false, or the proxies' IP addresses or ranges with commas between them",
  ],
  SENTRY_DSN: [isUrl(/^https?:\/\/\w+(:\w*)?@.+\/\w+$/), 'a DSN like https://key@sentry.example.org/1'],
  MAPBOX_TOKEN: [value => value.startsWith('pk.'), 'a public token (pk.…), because every phone is given it'],
} satisfies Record<string, [(value: string) => boolean, string]>;

/** A blank setting counts as unset. */
const given = (env: Environment, name: string): string | undefined => env[name]?.trim() || undefined;

function read(env: Environment, name: keyof typeof RULES): string | undefined {
  const value = given(env, name);
  const [accepts, wanted] = RULES[name];
  if (value !== undefined && !accepts(value)) {
    throw new OperatorError(`${name} must be ${wanted}.`);
  }
  return value;
}

function readTls(env: Environment): Settings['tls'] {
  const names = ['TLS_CERT_FILE', 'TLS_KEY_FILE'];
  if (!names.some(name => given(env, name))) {
    return undefined;
  }
  const [cert, key] = names.map(name => {
    const file = given(env, name);
    if (!file) {
      throw new OperatorError(`${name} must be set too: TLS needs both the certificate and its key.`);
    }
    try {
      return readFileSync(file);
    } catch (error) {
      throw new OperatorError(`${name} cannot be read: ${(error as Error).message}.`);
    }
  }) as [Buffer, Buffer];
  try {
    createSecureContext({cert, key});
  } catch (error) {
    const cause = (error as Error).message;
    throw new OperatorError(`TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key: ${cause}.`);
  }
  return {cert, key};
}

function readMail(env: Environment): Settings['mail'] {
  const [url, from] = [read(env, 'SMTP_URL'), read(env, 'MAIL_FROM')];
  if (url && !from) {
    throw new OperatorError('MAIL_FROM must be set too: it is the address that sign-in codes come from.');
  }
  return url && from ? {url, from} : undefined;
}

/** Without mail, codes appear only in the host's terminal, so the host already decides who gets in. */
function readSignUp(env: Environment): Settings['signUp'] {
  const value = read(env, 'SIGN_UP') ?? (given(env, 'SMTP_URL') ? 'invitation' : 'open');
  return value.toLowerCase() === 'open' ? 'open' : listed(value).filter(isEmail).map(addressFrom);
}

const loopback = new BlockList();
loopback.addSubnet('127.0.0.0', 8);
loopback.addAddress('::1', 'ipv6');

export const isLoopback = (host: string): boolean =>
  host.toLowerCase() === 'localhost' || loopback.check(host, isIPv6(host) ? 'ipv6' : 'ipv4');

export function readStorage(env: Environment): Storage {
  return {
    dataDir: path.resolve(given(env, 'DATA_DIR') ?? envPaths('return-visit-tracker', {suffix: ''}).data),
    databaseUrl: read(env, 'DATABASE_URL'),
  };
}

export function readBackupKeys(env: Environment): string[] {
  const keys = read(env, 'BACKUP_PUBLIC_KEY');
  return keys ? listed(keys) : [];
}

export function readBackupPlan(env: Environment): BackupPlan | undefined {
  const folder = read(env, 'BACKUP_DIR') ?? path.join(readStorage(env).dataDir, 'backups');
  const publicKeys = readBackupKeys(env);
  return OFF.test(folder) ? undefined : {folder, publicKeys};
}

export function readSettings(env: Environment): Settings {
  const proxy = read(env, 'TRUST_PROXY') ?? 'false';
  const settings = {
    port: Number(read(env, 'PORT') ?? 3000),
    host: read(env, 'HOST') ?? '127.0.0.1',
    mail: readMail(env),
    signUp: readSignUp(env),
    tls: readTls(env),
    trustProxy: ON.test(proxy) || (!OFF.test(proxy) && listed(proxy)),
    sentryDsn: read(env, 'SENTRY_DSN') ?? null,
    mapboxToken: read(env, 'MAPBOX_TOKEN') ?? null,
    demoEmail: null,
  };
  const missing = [
    !settings.mail && 'mail (set SMTP_URL and MAIL_FROM)',
    !settings.tls && !settings.trustProxy && 'TLS (set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy)',
  ].filter(Boolean);
  if (!isLoopback(settings.host) && missing.length > 0) {
    throw new OperatorError(`HOST is reachable from other machines, so the server needs ${missing.join(' and ')}.`);
  }
  return settings;
}

/** Anyone can sign in to the demo as anyone, so it stays on this machine whatever else is set. */
export function readDemoSettings(env: Environment, demoEmail: string): Settings {
  if (!isLoopback(read(env, 'HOST') ?? 'localhost')) {
    throw new OperatorError('HOST must be a loopback address for the demo, since anyone can sign in to it.');
  }
  const {PORT, HOST, SENTRY_DSN, MAPBOX_TOKEN} = env;
  return {...readSettings({PORT, HOST, SENTRY_DSN, MAPBOX_TOKEN}), demoEmail};
}
