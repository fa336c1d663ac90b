import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing, tones } from '@/constants/theme';
import { dayMarks } from '@/domain/history/dayMarks';
import { describeHours, describeTimes } from '@/domain/history/dayWording';
import type { ShownDay } from '@/domain/history/month';
import { isPresent } from '@/domain/team/presence';
import { formatDate } from '@/domain/common/format';
import { ChipRow } from './chips';

interface Props {
  day: ShownDay;
  onPress(): void;
  /** A line above the times, such as whose day it is. */
  title?: string;
}

export function DayCard({ day, title, onPress }: Props): ReactElement {
  const chips = dayMarks(day);
  const marked = (['bad', 'warning', 'info', 'good'] as const).find((name) => chips.some((chip) => chip.tone === name));
  const tone = marked ?? (isPresent(day) ? 'good' : 'neutral');
  const [times, hours] = [describeTimes(day), describeHours(day)];
  const [number, weekday] = [Number(day.date.slice(8)), formatDate(day.date, 'weekday')];
  // It starts with the words on the card, so that voice control finds it by them.
  const spoken = [`${number} ${weekday}`, title, times, hours, ...chips.map((chip) => chip.label)];
  return (
    <Card onPress={onPress} aria-label={spoken.filter(Boolean).join(', ')} contentStyle={styles.card}>
      <View style={[styles.date, { borderLeftColor: tones[tone].mark }]}>
        <Text size="figure" weight="bold">
          {number}
        </Text>
        <Text size="smallest" muted>
          {weekday}
        </Text>
      </View>
      <View style={styles.body}>
        {title ? <Text weight="bold">{title}</Text> : null}
        <View style={styles.times}>
          <Text weight="semibold">{times}</Text>
          <Text size="secondary" muted>
            {hours}
          </Text>
        </View>
        <ChipRow chips={chips} />
      </View>
      <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 8, gap: spacing.gap, minHeight: 72 },
  date: {
    alignSelf: 'stretch',
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 4,
    backgroundColor: colors.page,
  },
  body: { flex: 1, gap: 6, paddingVertical: spacing.gap },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
