import {setTimeout as sleep} from 'node:timers/promises';
import {codeRequest} from '@rvt/rules';
import type {FastifyInstance} from 'fastify';
import type {Query} from '../database/transactions.ts';
import {HttpError} from '../http/errors.ts';
import {clientOf} from '../http/security.ts';
import {addressFrom, findAccount} from './addresses.ts';
import {enforceCodeLimits, issueCode, withdrawCode, type Caller} from './codes.ts';
import {mailLanguage} from './mail.ts';
import {openToAll, type SignInParts} from './parts.ts';
import {checkJoinCode} from './sign-up.ts';

/** Far longer than finding an account and composing its mail, which could otherwise be felt in the answer's timing. */
const COVER_MS = 300;

export async function codeRoute(app: FastifyInstance, parts: SignInParts): Promise<void> {
  const {database, secret, mailer, rateLimits, demo, signUp} = parts;
  const sending = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => void (await Promise.all(sending)));

  /**
   * For a request whose mail depends on who the address is. The answer waits for the mail server's greeting, and never
   * for the mail itself, so neither its timing nor a failure tells whether one was sent.
   */
  async function sendUnseen(send: () => Promise<void>, admitted: boolean, spentMs: number): Promise<void> {
    await mailer.reach();
    const cover = sleep(Math.max(0, COVER_MS - spentMs));
    if (admitted) {
      // The mailer has logged the cause.
      const sent: Promise<unknown> = send()
        .catch(() => {})
        .finally(() => sending.delete(sent));
      sending.add(sent);
    }
    await cover;
  }

  async function mailCode(caller: Caller, language: string, joinCode?: string): Promise<void> {
    const began = performance.now();
    const {email, client} = caller;
    const refusal = joinCode && (await database.forSignIn(query => checkJoinCode(query, secret, client, joinCode)));
    if (refusal instanceof HttpError) {
      throw refusal;
    }
    const anyoneMay = signUp === 'open' || Boolean(joinCode);
    const isAdmitted = async (query: Query): Promise<boolean> =>
      anyoneMay || Boolean(await findAccount(query, email)) || signUp.includes(email);
    const {id, code, admitted} = await database.forSignIn(async query => {
      if (rateLimits) {
        await enforceCodeLimits(query, secret, caller);
      }
      const admitted = await isAdmitted(query);
      return {admitted, ...(await issueCode(query, secret, caller, admitted))};
    });
    const send = (): Promise<void> => mailer.send(email, code, language);
    try {
      await (anyoneMay ? send() : sendUnseen(send, admitted, performance.now() - began));
    } catch (error) {
      await withdrawCode(database.lookUp, id);
      throw error;
    }
  }

  app.post<{Body: {email: string; joinCode?: string}}>(
    '/auth/code',
    openToAll('Email a one-time code. A newcomer adds a group’s join code', codeRequest),
    async (request, reply) => {
      if (!demo) {
        const caller = {email: addressFrom(request.body.email), client: clientOf(request)};
        await mailCode(caller, mailLanguage(request.headers['accept-language']), request.body.joinCode);
      }
      return reply.code(204).send();
    },
  );
}
