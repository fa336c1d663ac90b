import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/history/chips';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import { dayMarks } from '@/domain/history/dayMarks';
import { formatDate } from '@/domain/common/format';
import { ABRIDGED_NOTE, describeCause, eventsToReview } from '@/domain/team/flaggedList';
import { describeOutcome } from '@/domain/team/review';
import type { FlaggedDay } from '@/domain/team/team';
import { dayZoneNote } from '@/domain/team/zone';
import { useToday } from '@/hooks/useNow';
import { FixDecision } from './FixDecision';

interface Props {
  day: FlaggedDay;
  setDialog(dialog: ReactElement | null): void;
}

export function FlaggedCard({ day, setDialog }: Props): ReactElement {
  const zone = dayZoneNote(day, useMe(), useToday());
  return (
    <Card>
      <Touchable style={styles.link} onPress={() => router.navigate(`/team/${day.employeeId}/${day.date}`)}>
        <View style={styles.row}>
          <View style={styles.heading}>
            <Text weight="bold">{formatDate(day.date, 'short')}</Text>
            <Text size="secondary" muted style={styles.times}>
              {[describeOutcome(day), zone].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
        </View>
        <ChipRow chips={dayMarks(day)} />
        {eventsToReview(day).map((event) =>
          event.note ? (
            <IconRow
              key={event.id}
              icon="chatbubble-outline"
              label={describeCause(event, day)}
              value={event.note}
              numberOfLines={3}
            />
          ) : (
            <Text key={event.id} size="secondary" muted>
              {describeCause(event, day)}
            </Text>
          ),
        )}
        {day.abridged && (
          <Text size="secondary" weight="semibold" muted>
            {ABRIDGED_NOTE}
          </Text>
        )}
      </Touchable>
      {!day.abridged && <FixDecision day={day} setDialog={setDialog} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { gap: 8, margin: -spacing.card, marginBottom: 0, padding: spacing.card, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  times: { flexShrink: 1 },
});
