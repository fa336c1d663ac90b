import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { formatMonth } from '@/domain/common/format';
import { monthOf, shiftMonth, type IsoMonth } from '@/domain/common/time';
import { useToday } from '@/hooks/useNow';

interface Props {
  month: IsoMonth;
  /** The last month offered, when it is not the viewer's present one. */
  max?: IsoMonth;
  onChange(month: IsoMonth): void;
}

export function MonthSwitch({ month, max, onChange }: Props): ReactElement {
  const present = monthOf(useToday());
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label="Previous month" onPress={() => onChange(shiftMonth(month, -1))} />
      <Text aria-live="polite" size="section" weight="bold" color={colors.brand} centered style={styles.month}>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={month >= (max ?? present)}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10, marginVertical: -6 },
  month: { flex: 1 },
});
