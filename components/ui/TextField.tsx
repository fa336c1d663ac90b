import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts } from '@/constants/fonts';
import { colors, fontSizes, spacing } from '@/constants/theme';
import { Field, inputBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Drawn after the text, such as a unit or an `IconButton`. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, required, error, hint, style, icon, trailing, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, required, error, hint, style }}>
      <View style={inputBox({ error, focused })}>
        {icon && <Icon name={icon} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={!!error}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: spacing.control - 2,
    padding: 0,
    fontFamily: fonts.regular,
    // Safari zooms the page into any input with smaller text.
    fontSize: fontSizes.section,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, paddingVertical: spacing.card, textAlignVertical: 'top' },
});
