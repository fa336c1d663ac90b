import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { formatDuration } from '@/domain/common/format';
import type { WeekTotal } from '@/domain/history/month';

export function WeekHeading({ week: { label, workedMinutes } }: { week: WeekTotal }): ReactElement {
  const hours = formatDuration(workedMinutes);
  return (
    <View accessible role="heading" aria-level={2} aria-label={`${label}, ${hours} worked`} style={styles.row}>
      <Text size="secondary" weight="semibold" muted>
        {label}
      </Text>
      <Text size="secondary" weight="bold" color={colors.brand}>
        {hours}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: 4,
    marginBottom: -4,
    paddingHorizontal: 4,
  },
});
