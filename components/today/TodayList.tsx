import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldPair } from '@/components/fields/FieldPair';
import { SelectField } from '@/components/fields/SelectField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { QueryList } from '@/components/ui/QueryList';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import type { Instant } from '@/domain/common/time';
import { scheduleFor } from '@/domain/schedule/schedule';
import type { PersonToday } from '@/domain/today/today';
import { describeSite, describeToday, todayMarks } from '@/domain/today/todayWording';
import { useTeamToday, type TodayFilters } from '@/hooks/useTeamToday';
import { StateTiles } from './StateTiles';

/** No department is called this, since names are trimmed. The picker keeps the empty value for itself. */
const ALL = ' ';

export function TodayList({ header }: { header: ReactNode }): ReactElement {
  const [filters, setFilters] = useState<TodayFilters>({});
  const query = useTeamToday(filters);
  const today = query.data;

  /** A team in one department and at one site has nothing to choose from. */
  function choice(
    name: 'department' | 'locationId',
    label: string,
    options: { id: string; name: string }[],
  ): ReactNode {
    if (options.length < 2 && !filters[name]) return null;
    return (
      <SelectField
        key={name}
        label={label}
        options={[{ value: ALL, label: 'All' }, ...options.map(({ id, name }) => ({ value: id, label: name }))]}
        value={filters[name] ?? ALL}
        onChange={(value) => setFilters({ ...filters, [name]: value === ALL ? undefined : value })}
      />
    );
  }
  const choices = [
    choice('department', 'Department', today?.departments.map((name) => ({ id: name, name })) ?? []),
    choice('locationId', 'Work location', today?.locations ?? []),
  ].filter(Boolean);

  return (
    <QueryList
      query={query}
      header={
        <>
          {header}
          {today && (
            <StateTiles today={today} value={filters.state} onChange={(state) => setFilters({ ...filters, state })} />
          )}
          {choices.length > 0 && <FieldPair>{choices}</FieldPair>}
          {!today && filters.state && (
            <Button label="Show everyone" variant="plain" compact onPress={() => setFilters({})} />
          )}
        </>
      }
      items={today?.items ?? []}
      keyOf={({ employee }) => employee.id}
      renderItem={(person) => <PersonCard person={person} asOf={today?.asOf ?? ''} />}
      empty={
        Object.values(filters).some(Boolean)
          ? {
              icon: 'funnel-outline',
              title: 'Nobody matches',
              message: 'Try another filter.',
              action: { label: 'Show everyone', onPress: () => setFilters({}) },
            }
          : { icon: 'people-outline', title: 'Nobody reports to you', message: 'HR sets each employee’s manager.' }
      }
    />
  );
}

function PersonCard({ person, asOf }: { person: PersonToday; asOf: Instant }): ReactElement {
  const { employee, date } = person;
  const times = describeToday(person, asOf, scheduleFor(useMe(), date).timezone);
  const detail = [times, describeSite(person)].filter(Boolean).join(' · ');
  return (
    <Card contentStyle={styles.card} onPress={() => router.navigate(`/team/${employee.id}/${date}`)}>
      <View style={styles.words}>
        <View style={styles.title}>
          <Text weight="bold" style={styles.name}>
            {employee.fullName}
          </Text>
          {todayMarks(person).map((mark) => (
            <Chip key={mark.label} {...mark} />
          ))}
        </View>
        {detail ? (
          <Text size="secondary" muted>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color={colors.secondaryText} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 4 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  name: { flexGrow: 1, flexShrink: 1 },
});
