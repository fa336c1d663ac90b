import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text size="secondary" weight="semibold" color={selected ? colors.onBrand : colors.brand} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.selected, borderRadius: radii.input },
  target: { flexGrow: 1, minHeight: spacing.target + 2, minWidth: 64, padding: 4 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: radii.chip },
  selected: { backgroundColor: colors.brand },
});
