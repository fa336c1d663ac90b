import { EventEmitter, on } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on a loopback port for one test file. With `refusing`, it quotes each mail back in a refusal. */
export function mailbox({ refusing = false } = {}) {
  const arrivals = new EventEmitter();
  const mails = on(arrivals, 'mail');
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0]!.address;
      const code = /\b\d{8}\b/.exec((await text(stream)).split('\r\n\r\n').slice(1).join())?.[0];
      done(refusing ? new Error(`Refused ${code} for ${to}`) : undefined);
      arrivals.emit('mail', { to, code });
    },
  });
  beforeAll(() => new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve)));
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return {
    env: () => ({
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'hr@sample.example',
    }),
    next: async (): Promise<{ to: string; code: string }> => (await mails.next()).value[0],
  };
}
