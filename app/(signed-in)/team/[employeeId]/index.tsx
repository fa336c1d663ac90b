import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DayCard } from '@/components/history/DayCard';
import { MonthSwitch } from '@/components/history/MonthSwitch';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/contexts/MeContext';
import { everyDayOf } from '@/domain/team/review';
import { monthOf } from '@/domain/common/time';
import { useToday } from '@/hooks/useNow';
import { useMemberMonth } from '@/hooks/useTeam';

export default function MemberMonthScreen(): ReactElement {
  const { employeeId } = useLocalSearchParams<{ employeeId: string }>();
  const [calendar, today] = [useMe(), useToday()];
  const [month, setMonth] = useState(monthOf(today));
  const query = useMemberMonth(employeeId, month);
  return (
    <Screen title={query.data?.employee.fullName ?? 'Attendance'} back>
      <QueryList
        query={query}
        header={<MonthSwitch month={month} onChange={setMonth} />}
        items={query.data ? everyDayOf(month, query.data.days, calendar, today).reverse() : []}
        keyOf={({ date }) => date}
        renderItem={(day) => <DayCard day={day} onPress={() => router.navigate(`/team/${employeeId}/${day.date}`)} />}
        empty={{ icon: 'calendar-outline', title: 'This month has not begun', message: 'Go back to an earlier one.' }}
      />
    </Screen>
  );
}
