import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/history/chips';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { QueryList } from '@/components/ui/QueryList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import type { FlaggedDay } from '@/domain/team/team';
import { dayMarks } from '@/domain/history/dayMarks';
import { describeTimes } from '@/domain/history/dayWording';
import { formatDate } from '@/domain/common/format';
import { describeCause, eventsToReview, groupByPerson, type PersonDays } from '@/domain/team/review';
import { useFlaggedDays } from '@/hooks/useTeam';
import { AcceptAllDialog } from './AcceptDialogs';

export function FlaggedList({ header }: { header: ReactNode }): ReactElement {
  const query = useFlaggedDays();
  const [accepting, setAccepting] = useState<PersonDays | null>(null);
  const rows = groupByPerson(query.data ?? []).flatMap((group) => [group, ...group.days]);
  return (
    <>
      <QueryList
        query={query}
        header={header}
        items={rows}
        keyOf={(row) => ('date' in row ? `${row.employeeId} ${row.date}` : row.employee.id)}
        renderItem={(row) =>
          'date' in row ? <FlaggedCard day={row} /> : <PersonTitle group={row} onAcceptAll={setAccepting} />
        }
        empty={{
          icon: 'checkmark-done-outline',
          title: 'Nothing to review',
          message: 'To correct a day that has no flag, look under People.',
        }}
      />
      {accepting && <AcceptAllDialog group={accepting} onClose={() => setAccepting(null)} />}
    </>
  );
}

function PersonTitle({
  group,
  onAcceptAll,
}: {
  group: PersonDays;
  onAcceptAll(group: PersonDays): void;
}): ReactElement {
  const { employee, days } = group;
  const label = `Accept all ${days.length}`;
  return (
    <View style={[styles.row, styles.heading]}>
      <View style={styles.name}>
        <SectionTitle>{employee.fullName}</SectionTitle>
      </View>
      {days.length > 1 && (
        <Button
          label={label}
          aria-label={`${label} of ${employee.fullName}`}
          variant="secondary"
          compact
          onPress={() => onAcceptAll(group)}
        />
      )}
    </View>
  );
}

function FlaggedCard({ day }: { day: FlaggedDay }): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/team/${day.employeeId}/${day.date}`)}>
      <View style={styles.row}>
        <Text weight="bold" style={styles.grow}>
          {formatDate(day.date, 'short')}
        </Text>
        <Text size="secondary" muted>
          {describeTimes(day)}
        </Text>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  heading: { flexWrap: 'wrap' },
  name: { flexGrow: 1, flexShrink: 1 },
  grow: { flex: 1 },
});
