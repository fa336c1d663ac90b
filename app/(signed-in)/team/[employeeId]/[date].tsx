import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DayReview } from '@/components/team/DayReview';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { formatDate } from '@/domain/common/format';
import { isIsoDate } from '@/domain/common/time';
import { useMemberDay } from '@/hooks/useTeam';

export default function MemberDayScreen(): ReactElement {
  const { employeeId, date } = useLocalSearchParams<{ employeeId: string; date: string }>();
  const query = useMemberDay({ employeeId, date });
  return (
    <Screen title={isIsoDate(date) ? formatDate(date, 'long') : 'Day'} back>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryStatus query={query} />
        {query.data && <DayReview day={query.data} />}
      </ScreenScroll>
    </Screen>
  );
}
