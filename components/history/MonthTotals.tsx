import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/constants/theme';
import type { AttendanceDay } from '@/domain/clock/attendance';
import { formatDuration } from '@/domain/common/format';
import { isPresent } from '@/domain/team/presence';

export function MonthTotals({ days }: { days: AttendanceDay[] }): ReactElement {
  const totals = [
    { label: 'Days present', mark: tones.good.mark, value: days.filter(isPresent).length },
    { label: 'Late', mark: tones.warning.mark, value: days.filter((day) => day.lateness === 'late').length },
    {
      label: 'Worked',
      mark: colors.brand,
      value: formatDuration(days.reduce((sum, day) => sum + day.workedMinutes, 0)),
    },
  ];
  return (
    <View style={styles.row}>
      {totals.map(({ label, mark, value }) => (
        <Card key={label} style={styles.card}>
          <View accessible role="group" aria-label={`${label} ${value}`} style={styles.total}>
            <View style={[styles.mark, { backgroundColor: mark }]} />
            <Text size="header" weight="bold" centered>
              {value}
            </Text>
            <Text size="smallest" muted centered>
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  card: { flex: 1 },
  total: { alignItems: 'center', marginHorizontal: -12, marginVertical: -2 },
  mark: { width: 28, height: 3, borderRadius: 2, marginBottom: 8 },
});
