import type { ReactElement } from 'react';
import { FixPrompt } from '@/components/fixes/FixPrompt';
import { WebAppNotices } from '@/components/install/WebAppNotices';
import { LastUpdated } from '@/components/ui/QueryStatus';
import { useQueuedTaps } from '@/contexts/ClockQueueContext';
import { useTodayAttendance } from '@/hooks/useAttendance';

/** Apart from Home, so that a tap or a refresh does not redraw the whole screen. */
export function HomeNotices(): ReactElement {
  const { days, query } = useTodayAttendance();
  // What the server misses of such a day may be waiting on this phone.
  const unsent = days.filter(({ events }) => events.some(({ syncState }) => syncState === 'pending'));
  return (
    <>
      <FixPrompt gaps={query.data?.gaps.filter((gap) => !unsent.some(({ date }) => date === gap.date))} />
      <WebAppNotices tapsWaiting={useQueuedTaps().some(({ state }) => state === 'pending')} />
      <LastUpdated query={query} />
    </>
  );
}
