import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH } from '@/domain/common/limits';

export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Company email"
      hint="No email? Use the sign-in name from your slip."
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_LENGTH.email}
      {...props}
    />
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide password' : 'Show password'}
          color={colors.secondaryText}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  const hint = `At least ${MIN_PASSWORD_LENGTH} characters.`;
  return <PasswordField label="New password" autoComplete="new-password" hint={hint} {...props} />;
}
