import { DAY_MS, MINUTE_MS } from '@/domain/common/time';
import type { SignInCode } from '@/domain/people/people';
import { slipLink } from '@/domain/people/slipLink';
import type { Message } from '../common/mail';
import { CODE_LIFE_MS } from './signInCodes';

/**
 * An invitation, given the address that HR's console was open at. A code that anyone may ask for comes with no link,
 * since the address in such a request is the asker's to choose.
 */
export function mailFor(slip: SignInCode, companyName: string, origin: string | null): Message {
  const { code, fullName, signInName } = slip;
  const [subject, ...paragraphs] = origin
    ? [
        `Your attendance account at ${companyName}`,
        `Hello ${fullName},`,
        `${companyName} records attendance with an app. Open this link on your phone and choose a password:`,
        slipLink(origin, slip),
        `Or open ${origin}, tap "Forgot password, or new here?" and enter:`,
        `Sign-in name: ${signInName}\nCode: ${code}`,
        `The link and the code work once, within ${CODE_LIFE_MS.invitation / DAY_MS} days.`,
      ]
    : [
        'Your attendance sign-in code',
        `Your code is ${code}`,
        `Enter it within ${CODE_LIFE_MS.mailed / MINUTE_MS} minutes to choose a password. If you did not ask for it, ignore this message.`,
      ];
  return { to: slip.email ?? '', subject, text: `${paragraphs.join('\n\n')}\n` };
}
