import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { SIGN_IN_CODE_LENGTH } from '@/domain/common/limits';
import { isEmailKey } from '@/domain/people/signInName';
import { useAskForCode, useSetPassword, type Delivery } from '@/hooks/usePasswordReset';
import { AuthPage } from './AuthPage';
import { EmailField, NewPasswordField } from './fields';

function BackToSignIn(): ReactElement {
  return <Button label="Back to sign-in" variant="plain" compact onPress={() => router.dismissTo('/sign-in')} />;
}

interface AskProps {
  email: string;
  onChangeEmail(email: string): void;
  onKnown(delivery: Delivery): void;
}

export function AskForCode({ email, onChangeEmail, onKnown }: AskProps): ReactElement {
  const { send, busy, fields, message } = useAskForCode(email.trim(), onKnown);
  const ask = (): void => send({ held: false });
  return (
    <AuthPage title="Set your password" lead="A code lets you choose a first password, or a new one.">
      {message ? <Banner tone="bad" message={message} /> : null}
      <EmailField value={email} onChangeText={onChangeEmail} error={fields.email} onSubmitEditing={ask} />
      <Button label="Get a code" busy={busy} onPress={ask} />
      <Button label="I already have a code" variant="secondary" onPress={() => send({ held: true })} />
      <BackToSignIn />
    </AuthPage>
  );
}

function leadFor(delivery: Delivery, name: string): string {
  if (delivery === 'held') return `Enter the code that you were given for ${name}.`;
  if (delivery === 'hr') return `This server sends no email. Ask HR for a code for ${name}.`;
  return isEmailKey(name)
    ? `If ${name} has an account, a code is on its way there.`
    : `Ask HR for a code for ${name}. If your account has an email, one is on its way there.`;
}

interface EnterProps {
  signInName: string;
  delivery: Delivery;
  onStartOver(): void;
}

export function EnterCode({ signInName, delivery, onStartOver }: EnterProps): ReactElement {
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const { send, busy, fields, message } = useSetPassword({ signInName, code: code.replace(/\D/g, '') }, password);
  return (
    <AuthPage title="Enter your code" lead={leadFor(delivery, signInName)}>
      {message ? <Banner tone="bad" message={message} /> : null}
      <TextField
        label="Code"
        icon="keypad-outline"
        placeholder={`${SIGN_IN_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={setCode}
        error={fields.code}
      />
      <NewPasswordField
        value={password}
        onChangeText={setPassword}
        error={fields.password}
        onSubmitEditing={() => send()}
      />
      <Button label="Set password" busy={busy} onPress={() => send()} />
      <Button label="Change email or get a new code" variant="plain" compact onPress={onStartOver} />
      <BackToSignIn />
    </AuthPage>
  );
}
