import { useState, type ReactElement } from 'react';
import { MIN_PASSWORD_LENGTH } from '@/domain/common/limits';
import type { CodeDelivery } from '@/domain/people/people';
import { api, problemOf } from '../../api/client';
import { deviceKey, useSession } from '../../api/session';
import { signIn } from '../../api/signIn';
import { useForm } from '../../hooks/useForm';
import { useSingleMutation } from '../../hooks/useSingleMutation';
import { FrontPage } from '../../shell/FrontPage';
import { Button, Form, Notice, TextField } from '../../ui';

const EMAIL_FIELD = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'username',
  required: true,
  autoFocus: true,
} as const;

export function SignInPage(): ReactElement {
  const [resetting, setResetting] = useState(false);
  const { account } = useSession();
  const form = useForm({ initial: { email: account ?? '', password: '' }, submit: signIn });
  if (resetting) return <PasswordReset email={form.values.email} onBack={() => setResetting(false)} />;

  return (
    <FrontPage title="Sign in" description="The HR console of your company's attendance app.">
      {account && <Notice>Your session has ended. Sign in again to carry on.</Notice>}
      <Form form={form} submitLabel="Sign in">
        <TextField {...EMAIL_FIELD} {...form.field('email')} />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          required
          {...form.field('password')}
        />
      </Form>
      <Button variant="plain" onClick={() => setResetting(true)}>
        First time here, or forgot your password?
      </Button>
    </FrontPage>
  );
}

const DELIVERY_NOTES: Record<CodeDelivery['delivery'], string> = {
  email: 'If that email has an account, a code is on its way to it.',
  hr: 'This server sends no mail. Ask another HR administrator for a code.',
};

function PasswordReset({ email, onBack }: { email: string; onBack(): void }): ReactElement {
  const form = useForm({
    initial: { email, code: '', password: '' },
    async submit(values) {
      await api.auth.setPassword({ ...values, deviceKey: deviceKey() });
      await signIn(values).catch((error: unknown) => {
        throw new Error(`Your password is set. ${problemOf(error).message}`);
      });
    },
  });
  const askForCode = useSingleMutation({
    mutationFn: (typed: string) => api.auth.askForCode({ email: typed, deviceKey: deviceKey() }),
  });
  const refusal = askForCode.error && askForCode.variables === form.values.email ? problemOf(askForCode.error) : null;
  const emailField = form.field('email');

  return (
    <FrontPage title="Set your password" description="Enter the code that HR gave you, or have one sent to your email.">
      <Form form={form} submitLabel="Set password and sign in">
        <TextField
          {...EMAIL_FIELD}
          {...emailField}
          error={emailField.error ?? refusal?.fields?.email ?? refusal?.message}
        />
        <Button icon="mail-outline" busy={askForCode.isPending} onClick={() => askForCode.mutate(form.values.email)}>
          Send me a code
        </Button>
        <div role="status">{askForCode.data && <Notice>{DELIVERY_NOTES[askForCode.data.delivery]}</Notice>}</div>
        <TextField label="Code" autoComplete="one-time-code" required {...form.field('code')} />
        <TextField
          label="New password"
          type="password"
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          required
          {...form.field('password')}
        />
      </Form>
      <p className="remark">
        No mail, and no other administrator? Whoever runs the server gets you a code with{' '}
        <kbd>attendance reset-code</kbd> followed by your email.
      </p>
      <Button variant="plain" onClick={onBack}>
        Back to sign-in
      </Button>
    </FrontPage>
  );
}
