import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Field, inputBox } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { fonts } from '@/constants/fonts';
import { colors, fontSizes, spacing } from '@/constants/theme';
import { NOTHING_CHOSEN, PickerButton, WheelDialog } from './PickerButton';
import type { ChoiceProps } from './types';

interface Props<Value extends string> extends ChoiceProps<Value> {
  options: { value: Value; label: string }[];
}

/** On iOS the picker is a tall wheel, so it opens in a dialog. Elsewhere it is the platform's own drop-down. */
export function SelectField<Value extends string>({ options, value, onChange, ...field }: Props<Value>): ReactElement {
  const [wheel, setWheel] = useState<Value>();
  const [focused, setFocused] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const items = options.map((option) => <Picker.Item key={option.value} {...option} />);

  if (Platform.OS === 'ios') {
    return (
      <>
        <PickerButton
          {...field}
          icon="chevron-down"
          text={chosen?.label}
          onPress={() => setWheel((chosen ?? options[0])?.value)}
        />
        {wheel && (
          <WheelDialog title={field.label} onDone={() => onChange(wheel)} onClose={() => setWheel(undefined)}>
            <Picker selectedValue={wheel} onValueChange={setWheel} itemStyle={styles.item}>
              {items}
            </Picker>
          </WheelDialog>
        )}
      </>
    );
  }
  return (
    <Field {...field}>
      <View style={inputBox({ error: field.error, focused })}>
        <Picker<Value | ''>
          accessibilityLabel={field.label}
          selectedValue={chosen?.value ?? ''}
          onValueChange={(picked) => picked && onChange(picked)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.picker}
        >
          {/* Android reports no change for the row that is already showing, so the first row is no real option. */}
          <Picker.Item value="" label={NOTHING_CHOSEN} enabled={false} />
          {items}
        </Picker>
        {Platform.OS === 'web' && (
          <View style={styles.chevron}>
            <Icon name="chevron-down" size={18} color={colors.secondaryText} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  item: { color: colors.text },
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: spacing.control - 2,
    borderWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: fontSizes.section,
    // Safari draws a grey box of its own inside the field.
    ...Platform.select({ web: { appearance: 'none', paddingRight: 24 } }),
  },
  chevron: { position: 'absolute', right: spacing.card, pointerEvents: 'none' },
});
