import type { Context } from '../context';
import { signIn, signOut } from '../services/auth/sessions';
import { askForCode, resetPassword } from '../services/auth/signInCodes';
import type { Handlers } from './serve';

export const authRoutes = (context: Context): Handlers<'auth'> => ({
  signIn: async ({ input }) => ({ token: await signIn(context, input.email, input.password) }),
  askForCode: ({ input }) => askForCode(context, input.email),
  setPassword: ({ input }) => resetPassword(context, input),
  signOut: ({ actor }) => signOut(context, actor),
});
