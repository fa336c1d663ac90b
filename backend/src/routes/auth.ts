import type { Request } from 'express';
import type { Context } from '../context';
import type { Source } from '../services/auth/attempts';
import { askForCode, resetPassword } from '../services/auth/passwordReset';
import { signOut } from '../services/auth/sessions';
import { signIn } from '../services/auth/signIn';
import type { Handlers } from './serve';

const sourceOf = ({ ip = '' }: Request, { deviceKey }: Omit<Source, 'address'>): Source => ({ address: ip, deviceKey });

export const authRoutes = (context: Context): Handlers<'auth'> => ({
  signIn: async ({ input, request }) => ({
    token: await signIn(context, input.email, input.password, sourceOf(request, input)),
  }),
  askForCode: ({ input, request }) => askForCode(context, input.email, sourceOf(request, input)),
  setPassword: ({ input, request }) => resetPassword(context, input, sourceOf(request, input)),
  signOut: ({ actor }) => signOut(context, actor),
});
