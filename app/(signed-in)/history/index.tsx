import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SyncNotices } from '@/components/clock/SyncNotices';
import { DayCard } from '@/components/history/DayCard';
import { MonthSwitch } from '@/components/history/MonthSwitch';
import { MonthTotals } from '@/components/history/MonthTotals';
import { OwnZoneNote } from '@/components/history/OwnZoneNote';
import { WeekHeading } from '@/components/history/WeekHeading';
import { QueryList } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { monthOf, type IsoMonth } from '@/domain/common/time';
import { withWeekTotals } from '@/domain/history/month';
import { useMonthAttendance } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useNow';

export default function HistoryScreen(): ReactElement {
  const today = useToday();
  const [chosen, setChosen] = useState<IsoMonth | null>(null);
  const month = chosen ?? monthOf(today);
  const { days, query } = useMonthAttendance(month);
  return (
    <Screen title="Attendance history" back>
      <QueryList
        query={query}
        // With no network, the days that the phone knows of still show below the retry.
        items={query.isLoading ? [] : withWeekTotals(days)}
        keyOf={(row) => ('monday' in row ? row.label : row.date)}
        renderItem={(row) =>
          'monday' in row ? (
            <WeekHeading week={row} />
          ) : (
            <DayCard day={row} onPress={() => router.navigate(`/history/${row.date}`)} />
          )
        }
        header={
          <>
            <MonthSwitch month={month} onChange={setChosen} />
            {query.data && <MonthTotals days={days} />}
            {days[0] && <OwnZoneNote timezone={days[0].schedule.timezone} />}
            <SyncNotices />
          </>
        }
        empty={{
          icon: 'calendar-outline',
          title: 'Nothing recorded this month',
          message: 'Each day that you clock in appears here.',
        }}
      />
    </Screen>
  );
}
