import type { ReactElement } from 'react';
import { WebAppNotices } from '@/components/install/WebAppNotices';
import { LastUpdated } from '@/components/ui/QueryStatus';
import { useQueuedTaps } from '@/contexts/ClockQueueContext';
import { useRecentDaysQuery } from '@/hooks/useAttendance';

/** Apart from Home, so that a tap or a refresh does not redraw the whole screen. */
export function HomeNotices(): ReactElement {
  const query = useRecentDaysQuery();
  return (
    <>
      <WebAppNotices tapsWaiting={useQueuedTaps().some(({ state }) => state === 'pending')} />
      <LastUpdated query={query} />
    </>
  );
}
