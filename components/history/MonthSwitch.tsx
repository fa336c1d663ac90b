import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { formatMonth } from '@/domain/common/format';
import { shiftMonth, type IsoMonth } from '@/domain/common/time';

export function MonthSwitch({ month, onChange }: { month: IsoMonth; onChange(month: IsoMonth): void }): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label="Previous month" onPress={() => onChange(shiftMonth(month, -1))} />
      <Text aria-live="polite" size="section" weight="bold" color={colors.brand} centered style={styles.month}>
        {formatMonth(month)}
      </Text>
      <IconButton icon="chevron-forward" label="Next month" onPress={() => onChange(shiftMonth(month, 1))} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10, marginVertical: -6 },
  month: { flex: 1 },
});
