import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import { formatDate } from '@/domain/common/format';
import { localDate, localTime, type TimeOfDay } from '@/domain/common/time';
import { scheduleFor } from '@/domain/schedule/schedule';
import { useMinute, useToday } from '@/hooks/useNow';
import { useOwnZoneNote } from '@/hooks/useOwnZoneNote';

function greetingAt(time: TimeOfDay): string {
  if (time < '12:00') return 'Good morning,';
  return time < '18:00' ? 'Good afternoon,' : 'Good evening,';
}

/** The teal top of Home. The white panel below overlaps its foot. */
export function HomeHeader({ children }: { children: ReactNode }): ReactElement {
  const me = useMe();
  const { timezone } = scheduleFor(me, useToday());
  const minute = useMinute();
  const time = localTime(minute, timezone);
  const zoneNote = useOwnZoneNote(timezone);
  return (
    <View style={styles.header}>
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
      <View style={styles.row}>
        <View style={styles.who}>
          <Text size="secondary" color={colors.onBrandMuted}>
            {greetingAt(time)}
          </Text>
          <Text role="heading" size="header" weight="bold" color={colors.onBrand} numberOfLines={2}>
            {me.employee.fullName}
          </Text>
        </View>
        <View style={styles.when}>
          <Text size="smallest" color={colors.onBrandMuted} style={styles.date}>
            {formatDate(localDate(minute, timezone), 'long')}
          </Text>
          <Text weight="bold" color={colors.onBrand}>
            {time}
          </Text>
          {zoneNote !== null && (
            <Text size="smallest" color={colors.onBrandMuted} style={styles.date}>
              {zoneNote}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.gutter,
    paddingBottom: spacing.gutter + radii.panel,
    gap: 16,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: 150, backgroundColor: colors.glassFaint },
  upper: { width: 300, height: 300, top: -170, right: -100 },
  lower: { width: 180, height: 180, bottom: -10, left: -60 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.gap },
  who: { flex: 1 },
  when: { alignItems: 'flex-end', maxWidth: '48%', gap: 2 },
  date: { textAlign: 'right' },
});
