import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { UnsentTapsNotice } from '@/components/clock/UnsentTapsNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/contexts/SessionContext';
import { requireNone, useAuthForm } from '@/hooks/useAuthForm';
import { ENTER_EMAIL } from '@/hooks/usePasswordReset';
import { EmailField, PasswordField } from './fields';

export function SignInForm(): ReactElement {
  const { state, signIn } = useSession();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const passwordInput = useRef<TextInput>(null);
  const { send, busy, fields, message } = useAuthForm(['email', 'password'], async () => {
    requireNone({ email: !email.trim() && ENTER_EMAIL, password: !password && 'Enter your password.' });
    await signIn(email.trim(), password);
  });
  const problem = message ?? (state.status === 'signedOut' && !busy ? state.notice : null);

  return (
    <>
      {problem ? <Banner tone="bad" message={problem} /> : null}
      <UnsentTapsNotice />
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
        onSubmitEditing={() => send()}
      />
      <Button label="Sign in" busy={busy} onPress={() => send()} />
      <Button
        label="Forgot password, or new here?"
        variant="plain"
        compact
        onPress={() => router.navigate({ pathname: '/reset-password', params: { email: email.trim() } })}
      />
    </>
  );
}
