import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DayFixes } from '@/components/fixes/DayFixes';
import { DayView } from '@/components/history/DayView';
import { OwnZoneNote } from '@/components/history/OwnZoneNote';
import { LastUpdated, QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { formatDate } from '@/domain/common/format';
import { isIsoDate, type IsoDate } from '@/domain/common/time';
import { isPresent } from '@/domain/team/presence';
import { useDayAttendance } from '@/hooks/useHistory';

export default function DayScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  return isIsoDate(date) ? <Day date={date} /> : <Redirect href="/history" />;
}

function Day({ date }: { date: IsoDate }): ReactElement {
  const { day, query } = useDayAttendance(date);
  const lacksEvents = !day || (isPresent(day) && day.events.length === 0);
  return (
    <Screen title={formatDate(date, 'long')} back>
      <ScreenScroll onRefresh={query.refetch}>
        <LastUpdated query={query} />
        {day && <OwnZoneNote timezone={day.schedule.timezone} />}
        {day && <DayView day={day}>{!lacksEvents && <DayFixes day={day} />}</DayView>}
        {lacksEvents && !query.data && <QueryStatus query={query} skeletons={2} />}
      </ScreenScroll>
    </Screen>
  );
}
