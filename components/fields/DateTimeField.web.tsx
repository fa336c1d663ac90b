import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, inputBox } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { fonts } from '@/constants/fonts';
import { colors, fontSizes, spacing } from '@/constants/theme';
import { NOTHING_CHOSEN } from './PickerButton';
import type { DateTimeFieldProps } from './types';

/** Without it a browser takes six digits for the year. */
const LAST_DATE = '9999-12-31';

export function DateTimeField({ mode, value, onChange, startAt, ...field }: DateTimeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  // Safari fills an empty field with a made-up date or time.
  const isBlank = !value && !focused;
  return (
    <Field {...field}>
      <View style={inputBox({ error: field.error, focused })}>
        <input
          type={mode}
          max={mode === 'date' ? LAST_DATE : undefined}
          aria-label={field.label}
          aria-required={field.required}
          aria-invalid={!!field.error}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={isBlank ? { ...input, WebkitTextFillColor: 'transparent' } : input}
        />
        {isBlank && (
          <Text aria-hidden muted style={styles.placeholder}>
            {NOTHING_CHOSEN}
          </Text>
        )}
      </View>
    </Field>
  );
}

const input: CSSProperties = {
  width: '100%',
  minWidth: 0,
  minHeight: spacing.control - 2,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: fonts.regular,
  fontSize: fontSizes.section,
  color: colors.text,
};

const styles = StyleSheet.create({ placeholder: { position: 'absolute', left: spacing.card, pointerEvents: 'none' } });
