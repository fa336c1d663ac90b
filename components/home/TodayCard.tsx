import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figures } from '@/components/ui/Figures';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import type { ClockKind, DayRecord } from '@/domain/clock/attendance';
import { nextKind, overnightIn } from '@/domain/clock/order';
import { leaveDaysOn, minutesSoFar } from '@/domain/clock/day';
import { formatDuration, formatTime } from '@/domain/common/format';
import type { Me } from '@/domain/people/people';
import { tapDaysAt } from '@/domain/clock/queuedTaps';
import type { Instant } from '@/domain/common/time';
import { useTodayAttendance, type TodayAttendance } from '@/hooks/useAttendance';
import { useClockValue, useMinute } from '@/hooks/useNow';
import { serverNow } from '@/services/serverClock';

interface PillProps {
  label: string;
  icon: IconName;
  lit?: boolean;
}

function stateOf({ today, known, query }: TodayAttendance): PillProps {
  if (nextKind(today) === 'out') return { label: 'Clocked in', icon: 'checkmark-circle', lit: true };
  if (today?.clockOut) return { label: 'Clocked out', icon: 'checkmark-done' };
  if (known) return { label: 'Not clocked in', icon: 'ellipse-outline' };
  return { label: query.error ? 'Today not loaded' : 'Checking', icon: 'sync-outline' };
}

function planOf(day: DayRecord, { holidays }: Me): PillProps {
  if (leaveDaysOn(day) >= 1) return { label: 'On leave', icon: 'calendar-outline' };
  if (day.schedule.isWorkday) return { label: `Starts ${day.schedule.workStart}`, icon: 'time-outline' };
  return { label: holidays.find(({ date }) => date === day.date)?.name ?? 'Day off', icon: 'sunny-outline' };
}

function Pill({ label, icon, lit }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, lit && styles.lit]}>
      <Icon name={icon} size={14} color={colors.onBrand} />
      <Text size="smallest" weight="semibold" color={colors.onBrand} style={styles.words}>
        {label}
      </Text>
    </View>
  );
}

/** `navigate` opens the screen once, however often the button is tapped. */
const openConfirm = (kind: ClockKind): void => router.navigate({ pathname: '/clock', params: { kind } });

export function TodayCard({ disabled }: { disabled: boolean }): ReactElement {
  const me = useMe();
  const attendance = useTodayAttendance();
  const { today } = attendance;
  const minute = useMinute();
  const days = tapDaysAt(minute, attendance.days, me);
  const worked = useClockValue(() => (today?.clockIn ? minutesSoFar(today, serverNow()) : null));
  const hasOpenShift = useClockValue(() => overnightIn(days, serverNow()) !== undefined) && !today?.clockIn;
  const kind = nextKind(today);
  const ink = kind === 'in' ? tones.good.text : tones.bad.text;
  const time = (instant?: Instant | null): string => (instant ? formatTime(instant, me.company.timezone) : '–');
  const hours = today?.clockOut ? today.workedMinutes : worked;
  return (
    <View style={styles.card}>
      <View style={styles.pills}>
        <Pill {...stateOf(attendance)} />
        <Pill {...planOf(days.own, me)} />
      </View>
      <Figures
        onBrand
        figures={[
          { label: 'In', icon: 'log-in-outline', value: time(today?.clockIn) },
          { label: 'Out', icon: 'log-out-outline', value: time(today?.clockOut) },
          {
            label: today?.clockOut ? 'Worked' : 'So far',
            icon: 'hourglass-outline',
            value: hours === null ? '–' : formatDuration(hours),
          },
        ]}
      />
      <Touchable disabled={disabled} onPress={() => openConfirm(kind)} style={[styles.button, styles.main]}>
        <Icon name={kind === 'in' ? 'log-in-outline' : 'log-out-outline'} size={24} color={ink} />
        <Text size="header" weight="bold" color={ink}>
          {kind === 'in' ? 'Clock In' : 'Clock Out'}
        </Text>
      </Touchable>
      {hasOpenShift && (
        <Touchable disabled={disabled} onPress={() => openConfirm('out')} style={[styles.button, styles.overnight]}>
          <Icon name="moon-outline" size={18} color={colors.onBrand} />
          <Text size="secondary" weight="semibold" color={colors.onBrand} style={styles.words}>
            Clock out of yesterday’s shift
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 16,
    gap: spacing.card,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.glassBorder,
  },
  lit: { backgroundColor: tones.good.text, borderColor: tones.good.mark },
  words: { flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 8,
    borderRadius: radii.button,
  },
  main: { minHeight: 60, backgroundColor: colors.card },
  overnight: { minHeight: spacing.target, borderWidth: 1, borderColor: colors.onBrandMuted },
});
