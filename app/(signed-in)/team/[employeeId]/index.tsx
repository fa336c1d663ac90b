import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DayCard } from '@/components/history/DayCard';
import { MonthSwitch } from '@/components/history/MonthSwitch';
import { MonthTotals } from '@/components/history/MonthTotals';
import { WeekHeading } from '@/components/history/WeekHeading';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/contexts/MeContext';
import { withWeekTotals } from '@/domain/history/month';
import { everyDayOf } from '@/domain/team/review';
import { describeZones } from '@/domain/team/zone';
import { monthOf } from '@/domain/common/time';
import { useToday } from '@/hooks/useNow';
import { useMemberMonth } from '@/hooks/useTeam';

export default function MemberMonthScreen(): ReactElement {
  const { employeeId } = useLocalSearchParams<{ employeeId: string }>();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const query = useMemberMonth(employeeId, month);
  const days = query.data ? everyDayOf(query.data) : [];
  const zones = describeZones(days, useMe(), today);
  return (
    <Screen title={query.data?.employee.fullName ?? 'Attendance'} back>
      <QueryList
        query={query}
        header={
          <>
            <MonthSwitch month={month} max={monthOf(query.data?.today ?? today)} onChange={setMonth} />
            {query.data && <MonthTotals days={days} />}
            {zones ? (
              <Text size="secondary" muted>
                {zones}
              </Text>
            ) : null}
          </>
        }
        items={withWeekTotals([...days].reverse())}
        keyOf={(row) => ('monday' in row ? row.label : row.date)}
        renderItem={(row) =>
          'monday' in row ? (
            <WeekHeading week={row} />
          ) : (
            <DayCard day={row} onPress={() => router.navigate(`/team/${employeeId}/${row.date}`)} />
          )
        }
        empty={{ icon: 'calendar-outline', title: 'This month has not begun', message: 'Go back to an earlier one.' }}
      />
    </Screen>
  );
}
