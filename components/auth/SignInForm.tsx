import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/contexts/SessionContext';
import { ENTER_EMAIL } from '@/hooks/usePasswordReset';
import { useSubmit } from '@/hooks/useSubmit';
import { EmailField, PasswordField } from './fields';

export function SignInForm(): ReactElement {
  const { state, signIn } = useSession();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const { busy, fields, message, submit } = useSubmit();
  const problem = message ?? (state.status === 'signedOut' && !busy ? state.notice : null);

  const send = (): Promise<void> =>
    submit({ email: !email.trim() && ENTER_EMAIL, password: !password && 'Enter your password.' }, () =>
      signIn(email.trim(), password),
    );
  return (
    <>
      {problem ? <Banner tone="bad" message={problem} /> : null}
      <EmailField
        value={email}
        onChangeText={setEmail}
        error={fields.email}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
        error={fields.password}
        onSubmitEditing={send}
      />
      <Button label="Sign in" busy={busy} onPress={send} />
      <Button
        label="Forgot password, or new here?"
        variant="plain"
        compact
        onPress={() => router.navigate({ pathname: '/reset-password', params: { email: email.trim() } })}
      />
    </>
  );
}
