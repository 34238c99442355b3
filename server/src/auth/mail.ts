import {bestLanguage} from '@rvt/rules';
import nodemailer from 'nodemailer';
import {HttpError} from '../http/errors.ts';
import type {Log} from '../log.ts';
import {isLoopback, type Settings} from '../settings.ts';
import {CODE_MINUTES} from './codes.ts';
import {MAIL_WORDS} from './mail-words.ts';

/** Both reject with `mail_failed`, and log the cause. */
export interface Mailer {
  /** `language` is one that `mailLanguage` gave. */
  send(email: string, code: string, language: string): Promise<void>;
  /** Connects and logs in to the mail server, and sends nothing. */
  reach(): Promise<void>;
}

const TIMEOUT_MS = 10_000;

const CHECK_ADDRESS = 'Check the host and port in SMTP_URL: usually smtps:// with 465, or smtp:// with 587.';
/** By nodemailer's error code. Any other is a failure to connect. */
const ADVICE: Record<string, string> = {
  EAUTH: 'The mail server refused the user or the password in SMTP_URL.',
  EENVELOPE: 'The mail server refused MAIL_FROM, or the address that was typed.',
  EMESSAGE: 'The mail server refused the message. Check that this account may send as MAIL_FROM.',
};

/** The language to write in, for a request's `Accept-Language`. */
export function mailLanguage(header = ''): string {
  const wanted = header
    .split(',')
    .map(part => ({tag: part.replace(/;.*/, '').trim(), weight: Number(/;\s*q=([\d.]+)/i.exec(part)?.[1] ?? 1)}))
    .filter(({weight}) => weight > 0)
    .sort((a, b) => b.weight - a.weight);
  return bestLanguage(
    wanted.map(({tag}) => tag),
    Object.keys(MAIL_WORDS),
  );
}

export function createMailer(mail: Settings['mail'], log: Log): Mailer {
  if (!mail) {
    return {send: async (email, code) => log(`Sign-in code for ${email}: ${code}`), reach: async () => {}};
  }
  const local = isLoopback(new URL(mail.url).hostname.replace(/[[\]]/g, ''));
  const transport = nodemailer.createTransport({
    url: mail.url,
    // A code must not cross a network in the clear. A relay on this machine seldom has a valid certificate.
    requireTLS: !local,
    tls: {rejectUnauthorized: !local},
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const fail = (error: unknown): never => {
    // The mail server's own words are left out, since it may quote the message.
    const {code: kind, command, responseCode, message} = error as Record<string, string | undefined>;
    const answer = responseCode ?? message?.replace(/\d{6}/g, '…').trim();
    log(`Mail failed (${kind} at ${command}: ${answer}). ${ADVICE[kind ?? ''] ?? CHECK_ADDRESS}`);
    throw new HttpError(503, 'mail_failed');
  };
  return {
    reach: () => transport.verify().then(() => {}, fail),
    send: (email, code, language) =>
      transport
        .sendMail({
          from: mail.from,
          to: {name: '', address: email},
          subject: MAIL_WORDS[language]!.subject,
          text: MAIL_WORDS[language]!.text.replace('{{code}}', code).replace('{{minutes}}', String(CODE_MINUTES)),
        })
        .then(() => {}, fail),
  };
}
