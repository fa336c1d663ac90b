import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { QueryList } from '@/components/ui/QueryList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { spacing } from '@/constants/theme';
import { useMe } from '@/contexts/MeContext';
import { plural } from '@/domain/common/format';
import { routineDays } from '@/domain/team/accepting';
import { groupByPerson, isFiltered, usableFilter, type PersonDays } from '@/domain/team/flaggedList';
import type { FlagFilter, FlaggedDay } from '@/domain/team/team';
import { useFlaggedDays } from '@/hooks/useTeam';
import { AcceptDaysDialog } from './AcceptDialogs';
import { FlagFilters } from './FlagFilters';
import { FlaggedCard } from './FlaggedCard';

export function FlaggedList({ header }: { header: ReactNode }): ReactElement {
  /** Null while the filter's fields are put away. */
  const [typed, setTyped] = useState<FlagFilter | null>(null);
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const { isAdmin } = useMe().employee;
  const filter = usableFilter(typed ?? {});
  const query = useFlaggedDays(filter);
  const groups = groupByPerson(query.data?.items ?? []);
  const listed = groups.flatMap(({ days }) => days);
  const routine = routineDays(listed).length;
  const accept = (days: FlaggedDay[]): void =>
    setDialog(<AcceptDaysDialog days={days} onClose={() => setDialog(null)} />);

  const tools = (
    <ButtonRow>
      <Button
        label={typed ? 'Clear filter' : 'Filter'}
        icon={typed ? 'close' : 'funnel-outline'}
        variant="secondary"
        compact
        onPress={() => setTyped(typed ? null : {})}
      />
      {routine > 0 && (
        <Button
          label={`Accept ${plural(routine, 'day')}`}
          compact
          disabled={query.isPlaceholderData}
          onPress={() => accept(listed)}
        />
      )}
    </ButtonRow>
  );
  return (
    <>
      <QueryList
        query={query}
        header={
          <>
            {header}
            {(typed || listed.length > 0) && tools}
            {typed && <FlagFilters filter={typed} byFlag={query.data?.byFlag ?? {}} onChange={setTyped} />}
          </>
        }
        items={groups.flatMap((group) => [group, ...group.days])}
        keyOf={(row) => ('date' in row ? `${row.employeeId} ${row.date}` : row.employee.id)}
        renderItem={(row) =>
          'date' in row ? <FlaggedCard day={row} setDialog={setDialog} /> : <PersonTitle {...row} onAccept={accept} />
        }
        empty={
          isFiltered(filter)
            ? { icon: 'funnel-outline', title: 'No day matches', message: 'Clear the filter to see the others.' }
            : {
                icon: 'checkmark-done-outline',
                title: 'Nothing to review',
                message: `To correct a day that has no flag, look under People.${isAdmin ? ' The whole company is in the HR console.' : ''}`,
              }
        }
      />
      {dialog}
    </>
  );
}

function PersonTitle({ employee, days, onAccept }: PersonDays & { onAccept(days: FlaggedDay[]): void }): ReactElement {
  const routine = routineDays(days).length;
  return (
    <View style={styles.heading}>
      <View style={styles.name}>
        <SectionTitle>{employee.fullName}</SectionTitle>
      </View>
      {routine > 1 && (
        <Button
          label={`Accept ${routine}`}
          aria-label={`Accept ${routine} of ${employee.fullName}`}
          variant="plain"
          compact
          onPress={() => onAccept(days)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.gap },
  name: { flexGrow: 1, flexShrink: 1 },
});
