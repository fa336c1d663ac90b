import { EventEmitter, on } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

const fromQuotedPrintable = (body: string) =>
  body.replace(/=\r\n/g, '').replace(/=([\dA-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** A mail server on a loopback port for one test file. While `refusing`, it quotes each mail back in a refusal. */
export function mailbox({ refusing = false, ...options }: SMTPServerOptions & { refusing?: boolean } = {}) {
  const arrivals = new EventEmitter();
  const mails = on(arrivals, 'mail');
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0]!.address;
      const [headers, ...paragraphs] = (await text(stream)).split('\r\n\r\n');
      const body = headers!.includes('quoted-printable')
        ? fromQuotedPrintable(paragraphs.join('\n'))
        : paragraphs.join('\n');
      const code = /\b\d{8}\b/.exec(body)?.[0];
      done(box.refusing ? new Error(`Refused ${code} for ${to}`) : undefined);
      arrivals.emit('mail', { to, code, body });
    },
    ...options,
  });
  // A client that hangs up, as on a certificate that it does not trust, is no fault of the test.
  smtp.on('error', () => undefined);
  beforeAll(() => new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve)));
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));
  const box = {
    refusing,
    env: (start = 'smtp://') => ({
      SMTP_URL: `${start}127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'hr@sample.example',
    }),
    next: async (): Promise<{ to: string; code: string; body: string }> => (await mails.next()).value[0],
  };
  return box;
}
