import type { MailFailure } from '@/domain/people/people';
import type { Settings } from '../../settings';

export type MailServer = NonNullable<Settings['mail']>;

export interface Message {
  to: string;
  subject: string;
  text: string;
}

/** How long a mail server may stay silent. */
export const SEND_LIMIT_MS = 30_000;

export async function sendMail({ url, from }: MailServer, message: Message, signal: AbortSignal): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const patience = { connectionTimeout: SEND_LIMIT_MS, socketTimeout: SEND_LIMIT_MS, socketCloseTimeout: 500 };
  await createTransport({ url, ...patience }).sendMail({
    ...message,
    from,
    to: { name: '', address: message.to },
    signal,
  });
}

/** The kind of a failure. A mail server's own words can quote the mail, so they are neither kept nor shown. */
export function failureOf(error: unknown): MailFailure {
  const { code, command, responseCode } = error as { code?: string; command?: string; responseCode?: number };
  if (code === 'EAUTH') return 'sign_in_refused';
  if (!responseCode) return 'unreachable';
  return command === 'RCPT TO' && responseCode >= 500 ? 'address_refused' : 'refused';
}
