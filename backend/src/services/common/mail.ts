import type { Settings } from '../../settings';

export async function sendMail(
  { url, from }: NonNullable<Settings['mail']>,
  message: { to: string; subject: string; text: string },
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  await createTransport(url).sendMail({ ...message, from, to: { name: '', address: message.to } });
}
