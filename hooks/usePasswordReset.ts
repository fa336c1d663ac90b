import { useState } from 'react';
import { useToast } from '@/contexts/FeedbackContext';
import { useSession } from '@/contexts/SessionContext';
import { MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '@/domain/common/limits';
import type { CodeDelivery } from '@/domain/people/people';
import { api } from '@/services/api';
import { useSubmit, type Submission } from './useSubmit';

export const ENTER_EMAIL = 'Enter your company email.';

interface Values {
  email: string;
  code: string;
  password: string;
}

interface PasswordReset extends Omit<Submission, 'submit'> {
  values: Values;
  change(values: Partial<Values>): void;
  /** How the code reaches the person. Null while the email is being asked for. */
  delivery: CodeDelivery['delivery'] | 'held' | null;
  askForCode(): Promise<void>;
  /** Goes on without asking for a new code. */
  enterHeldCode(): Promise<void>;
  startOver(): void;
  setPassword(): Promise<void>;
}

/** From an email to a code to a new password, which then signs the person in. It also sets a first password. */
export function usePasswordReset(initialEmail: string): PasswordReset {
  const { signIn } = useSession();
  const toast = useToast();
  const { submit, ...submission } = useSubmit();
  const [values, setValues] = useState<Values>({ email: initialEmail, code: '', password: '' });
  const [delivery, setDelivery] = useState<PasswordReset['delivery']>(null);
  const [email, code, password] = [values.email.trim(), values.code.replace(/\D/g, ''), values.password];
  const emailProblem = { email: !email && ENTER_EMAIL };
  return {
    ...submission,
    values,
    delivery,
    change: (changed) => setValues((current) => ({ ...current, ...changed })),
    askForCode: () => submit(emailProblem, async () => setDelivery((await api.auth.askForCode({ email })).delivery)),
    enterHeldCode: () => submit(emailProblem, async () => setDelivery('held')),
    startOver: () => void submit({}, async () => setDelivery(null)),
    setPassword: () =>
      submit(
        {
          code: code.length !== SIGN_IN_CODE_LENGTH && `Enter the ${SIGN_IN_CODE_LENGTH} digits of your code.`,
          password: password.length < MIN_PASSWORD_LENGTH && `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
        },
        async () => {
          await api.auth.setPassword({ email, code, password });
          toast('Your new password is set');
          await signIn(email, password).catch(() => {
            throw new Error('Your new password is set. Go back and sign in with it.');
          });
        },
      ),
  };
}
