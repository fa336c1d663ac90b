import { useToast } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '@/domain/common/limits';
import type { CodeDelivery } from '@/domain/people/people';
import type { SlipLink } from '@/domain/people/slipLink';
import { api, describeFailure } from '@/services/api';
import { deviceKey } from '@/services/deviceKey';
import { ASKS_FOR_SERVER, connectToServer } from '@/services/serverAddress';
import { requireNone, useAuthForm, type AuthForm } from './useAuthForm';

export const ENTER_EMAIL = 'Enter your company email.';

/** How a code reaches the person. With `held`, they have one and none is asked for. */
export type Delivery = CodeDelivery['delivery'] | 'held';

export function useAskForCode(email: string, onKnown: (delivery: Delivery) => void): AuthForm<{ held: boolean }> {
  return useAuthForm(['email'], async ({ held }) => {
    requireNone({ email: !email && ENTER_EMAIL });
    onKnown(held ? 'held' : (await api.auth.askForCode({ email, deviceKey: await deviceKey() })).delivery);
  });
}

/** Sets a first or new password with a code, typed or from a slip's link, and signs the person in. */
export function useSetPassword(
  slip: Pick<SlipLink, 'signInName' | 'code'> & Partial<SlipLink>,
  password: string,
): AuthForm {
  const { signInName: email, code, linkKey, origin } = slip;
  const { signIn } = useSession();
  const toast = useToast();
  return useAuthForm(['code', 'password'], async () => {
    requireNone({
      code: code.length !== SIGN_IN_CODE_LENGTH && `Enter the ${SIGN_IN_CODE_LENGTH} digits of your code.`,
      password: password.length < MIN_PASSWORD_LENGTH && `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    });
    if (origin && ASKS_FOR_SERVER) await connectToServer(origin);
    try {
      await api.auth.setPassword({ email, code, linkKey, password, deviceKey: await deviceKey() });
    } catch (error) {
      if (!describeFailure(error).fields.code) throw error;
      // The code may have been used up by setting this very password, in a try whose answer was lost.
      return signIn(email, password).catch(() => Promise.reject(error));
    }
    toast('Your new password is set');
    await signIn(email, password).catch((error: unknown) => {
      throw new Error(`Your new password is set, but you are not signed in yet. ${describeFailure(error).message}`);
    });
  });
}
