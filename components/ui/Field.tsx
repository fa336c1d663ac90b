import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where a placeholder says the same. */
  hideLabel?: boolean;
  required?: boolean;
  error?: string | null;
  /** Shown below while there is no error. */
  hint?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The label above any input, and the error or hint below it. */
export function Field({
  label,
  hideLabel,
  required,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text size="secondary" weight="semibold">
          {label}
          {required && (
            <Text aria-hidden size="secondary" weight="semibold" color={tones.bad.text}>
              {' *'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" size="secondary" color={tones.bad.text}>
          {error}
        </Text>
      ) : hint ? (
        <Text size="secondary" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The bordered row that an input sits in. */
export function inputBox({ error, focused }: { error?: string | null; focused?: boolean }): StyleProp<ViewStyle> {
  return [styles.box, focused && styles.focused, !!error && styles.invalid];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: spacing.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: tones.bad.text },
});
