import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthPage } from '@/components/auth/AuthPage';
import { EmailField, PasswordField } from '@/components/auth/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '@/domain/common/limits';
import { usePasswordReset } from '@/hooks/usePasswordReset';

export default function ResetPasswordScreen(): ReactElement {
  const reset = usePasswordReset(useLocalSearchParams<{ email?: string }>().email ?? '');
  const { values, change, fields, busy, delivery } = reset;
  const problem = reset.message ? <Banner tone="bad" message={reset.message} /> : null;
  const back = <Button label="Back to sign-in" variant="plain" compact onPress={() => router.dismissTo('/sign-in')} />;

  if (delivery === null) {
    return (
      <AuthPage title="Set your password" lead="A code lets you choose a first password, or a new one.">
        {problem}
        <EmailField
          value={values.email}
          onChangeText={(email) => change({ email })}
          error={fields.email}
          onSubmitEditing={reset.askForCode}
        />
        <Button label="Get a code" busy={busy} onPress={reset.askForCode} />
        <Button label="I already have a code" variant="secondary" onPress={reset.enterHeldCode} />
        {back}
      </AuthPage>
    );
  }

  const leads = {
    email: `If ${values.email} has an account, a code is on its way there.`,
    hr: `This server sends no email. Ask HR for a code for ${values.email}.`,
    held: `Enter the code that you were given for ${values.email}.`,
  };
  return (
    <AuthPage title="Enter your code" lead={leads[delivery]}>
      {problem}
      <TextField
        label="Code"
        icon="keypad-outline"
        placeholder={`${SIGN_IN_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={values.code}
        onChangeText={(code) => change({ code })}
        error={fields.code}
      />
      <PasswordField
        label="New password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        value={values.password}
        onChangeText={(password) => change({ password })}
        error={fields.password}
        onSubmitEditing={reset.setPassword}
      />
      <Button label="Set password" busy={busy} onPress={reset.setPassword} />
      <Button label="Change email or get a new code" variant="plain" compact onPress={reset.startOver} />
      {back}
    </AuthPage>
  );
}
