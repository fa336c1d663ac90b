import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field, inputBox } from '@/components/ui/Field';
import { fonts } from '@/constants/fonts';
import { colors, fontSizes, spacing } from '@/constants/theme';
import type { DateTimeFieldProps } from './types';

/** Without it a browser takes six digits for the year. */
const LAST_DATE = '9999-12-31';

export function DateTimeField({ mode, value, onChange, startAt, ...field }: DateTimeFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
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
          style={input}
        />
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
