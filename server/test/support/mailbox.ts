import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it is sent. */
export async function startMailServer(options: SMTPServerOptions = {disabledCommands: ['STARTTLS']}) {
  const inbox: {to: string[]; secure: boolean; message: string; code: string}[] = [];
  const conduct: {
    /** The step at which it refuses. */
    refuses?: 'login' | 'mail';
    /** It takes no mail until this settles. */
    busy?: Promise<unknown>;
  } = {};
  const smtp = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({username, password}, _, done) =>
      done(password === 'p@ss' && conduct.refuses !== 'login' ? null : new Error('No'), {user: username}),
    async onData(stream, {envelope, secure}, done) {
      const message = await text(stream);
      const code = /code is (\d{6})/.exec(message)![1];
      await conduct.busy;
      inbox.push({to: envelope.rcptTo.map(({address}) => address), secure, message, code});
      done(conduct.refuses === 'mail' ? new Error(`Refused as spam: ${code}`) : null);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const {port} = smtp.server.address() as AddressInfo;
  const sentTo = (email: string) => inbox.filter(({to}) => to.includes(email));

  return {
    env: {SMTP_URL: `smtp://rv:p%40ss@127.0.0.1:${port}`, MAIL_FROM: 'Tracker <rv@example.org>'},
    inbox,
    conduct,
    sentTo,
    /** Waits for the address's first, second… mail. */
    async codeFor(email: string, nth = 1): Promise<string> {
      while (sentTo(email).length < nth) {
        await sleep(10);
      }
      return sentTo(email)[nth - 1].code;
    },
    close: () => new Promise<void>(done => smtp.close(done)),
  };
}
