import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DayView } from '@/components/history/DayView';
import { EmptyState } from '@/components/ui/EmptyState';
import { LastUpdated, QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { formatDate } from '@/domain/common/format';
import { isIsoDate, monthOf, type IsoDate } from '@/domain/common/time';
import { useMonthAttendance } from '@/hooks/useAttendance';

export default function DayScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  return isIsoDate(date) ? <Day date={date} /> : <Redirect href="/history" />;
}

function Day({ date }: { date: IsoDate }): ReactElement {
  const { days, query } = useMonthAttendance(monthOf(date));
  const day = days.find((candidate) => candidate.date === date);
  return (
    <Screen title={formatDate(date, 'long')} back>
      <ScreenScroll onRefresh={query.refetch}>
        {day ? <LastUpdated query={query} /> : <QueryStatus query={query} />}
        {day ? (
          <DayView day={day} />
        ) : (
          query.data && <EmptyState icon="calendar-outline" title="Nothing recorded on this day" />
        )}
      </ScreenScroll>
    </Screen>
  );
}
