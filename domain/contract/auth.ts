import type { CodeDelivery } from '../people/people';
import { json, nothing, route } from './route';

export const authErrors = {
  signed_out: 401,
  wrong_credentials: 401,
  /** A session whose account has been deactivated. */
  deactivated: 401,
  /** The right password for an inactive account. */
  account_inactive: 403,
  setup_link_dead: 403,
} as const;

export const auth = {
  signIn: route({
    summary: 'Start a session',
    method: 'POST',
    path: '/auth/login',
    access: 'anyone',
    input: ({ z, emailKey, deviceKey }) =>
      z.object({ email: emailKey, password: z.string().min(1).max(1000), deviceKey }),
    output: json<{ token: string }>(),
  }),
  askForCode: route({
    summary: 'Have a sign-in code mailed. The answer is the same for known and unknown accounts',
    method: 'POST',
    path: '/auth/reset-code',
    access: 'anyone',
    input: ({ z, emailKey, deviceKey }) => z.object({ email: emailKey, deviceKey }),
    output: json<CodeDelivery>(),
  }),
  setPassword: route({
    summary: 'Set a first or new password with a code, which ends the sessions of that account',
    method: 'POST',
    path: '/auth/reset',
    access: 'anyone',
    input: ({ z, emailKey, password, deviceKey }) =>
      z.object({
        email: emailKey,
        // People copy a code with the spaces or dash that it was printed with.
        code: z
          .string()
          .min(1)
          .max(40)
          .transform((code) => code.replace(/[\s-]/g, '')),
        linkKey: z.string().max(100).optional(),
        password,
        deviceKey,
      }),
    output: nothing,
  }),
  signOut: route({
    summary: 'End this session',
    method: 'POST',
    path: '/auth/logout',
    access: 'employee',
    output: nothing,
  }),
};
