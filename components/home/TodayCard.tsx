import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figures } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import type { ClockKind } from '@/domain/clock/attendance';
import { describeStanding, type Standing } from '@/domain/history/standing';
import { useTodayAttendance, type TodayAttendance } from '@/hooks/useAttendance';
import { useClockValue } from '@/hooks/useNow';
import { serverNow } from '@/services/serverClock';
import { isStandIn } from '@/services/storedMe';
import { Pill, type PillProps } from './Pill';

function stateOf({ next, times, openSince }: Standing, { known, query }: TodayAttendance): PillProps {
  if (openSince) return { label: `Clocked in since ${openSince}`, icon: 'checkmark-circle', lit: true };
  if (next === 'out') return { label: 'Clocked in', icon: 'checkmark-circle', lit: true };
  if (times) return { label: 'Clocked out', icon: 'checkmark-done' };
  if (known) return { label: 'Not clocked in', icon: 'ellipse-outline' };
  return { label: query.error ? 'Today not loaded' : 'Checking', icon: 'sync-outline' };
}

/** `navigate` opens the screen once, however often the button is tapped. */
const openConfirm = (kind: ClockKind): void => router.navigate({ pathname: '/clock', params: { kind } });

export function TodayCard({ disabled }: { disabled: boolean }): ReactElement {
  const me = useMe();
  const confirm = useConfirm();
  const attendance = useTodayAttendance();
  // As text, so that the passing time redraws the card only when it changes a word.
  const standing = JSON.parse(
    useClockValue(() => JSON.stringify(describeStanding(attendance.days, me, serverNow()))),
  ) as Standing;
  const { next, plan, times, openSince } = standing;
  const ink = next === 'in' ? tones.good.text : tones.bad.text;
  // They may have clocked in on another phone, or before this one lost its copy of the day.
  const isUnknown = !attendance.known && attendance.query.isError && !times;

  async function clock(): Promise<void> {
    const question = {
      title: 'You are still clocked in',
      message: `Your shift has been open since ${openSince}. Clocking in now leaves it without a clock-out, and its hours won’t count until it is fixed.`,
      confirmLabel: 'Clock in anyway',
    };
    if (!openSince || (await confirm(question))) openConfirm(next);
  }

  return (
    <View style={styles.card}>
      <View style={styles.pills}>
        <Pill {...stateOf(standing, attendance)} />
        {!isStandIn(me) && <Pill {...plan} />}
      </View>
      <Figures
        onBrand
        figures={[
          { label: 'In', icon: 'log-in-outline', value: times?.in ?? '–' },
          { label: 'Out', icon: 'log-out-outline', value: times?.out ?? '–' },
          { label: times?.out ? 'Worked' : 'So far', icon: 'hourglass-outline', value: times?.worked ?? '–' },
        ]}
      />
      <Touchable disabled={disabled} onPress={() => void clock()} style={[styles.button, styles.main]}>
        <Icon name={next === 'in' ? 'log-in-outline' : 'log-out-outline'} size={24} color={ink} />
        <Text size="header" weight="bold" color={ink}>
          {next === 'in' ? 'Clock In' : 'Clock Out'}
        </Text>
      </Touchable>
      {(openSince !== null || isUnknown) && (
        <Touchable disabled={disabled} onPress={() => openConfirm('out')} style={[styles.button, styles.second]}>
          <Icon name={openSince ? 'moon-outline' : 'log-out-outline'} size={18} color={colors.onBrand} />
          <Text size="secondary" weight="semibold" color={colors.onBrand} style={styles.words}>
            {openSince ? 'Clock out of yesterday’s shift' : 'Already at work? Clock out'}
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
  second: { minHeight: spacing.target, borderWidth: 1, borderColor: colors.onBrandMuted },
});
