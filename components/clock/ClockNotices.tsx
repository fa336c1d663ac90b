import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { minutesSoFar, standingEvents } from '@/domain/clock/day';
import { dueAt } from '@/domain/clock/punctuality';
import { localTime, MINUTE_MS } from '@/domain/common/time';
import { formatDate, formatDuration } from '@/domain/common/format';
import { isPoorAccuracy } from '@/domain/clock/geo';
import type { ClockConfirm } from '@/hooks/useClockConfirm';
import { useOnline } from '@/hooks/useOnline';
import { blocksClocking } from '@/services/position';
import { LocationBanner } from './LocationBanner';
import { NoFixAdvice } from './NoFixAdvice';
import { SearchProgress } from './SearchProgress';

function PositionNotice({
  position,
  check: { fix, site, withinRadius, containing },
}: ClockConfirm): ReactElement | null {
  const { access, searchSeconds, stale, reading, readAgain } = position;
  if (blocksClocking(access)) return null;
  if (searchSeconds !== null) return <SearchProgress seconds={searchSeconds} hasFix={fix !== null} />;
  const again = { label: 'Read position again', onPress: readAgain };
  const actions = [again];
  const isOutside = site !== null && !withinRadius && !containing;
  if (stale)
    return (
      <Banner
        icon="time-outline"
        message="This position is over a minute old. Submit reads it again."
        actions={isOutside ? actions : []}
      />
    );
  if (reading?.mocked)
    return (
      <Banner tone="warning" message="Your phone reports a mock location. Your manager sees this." actions={actions} />
    );
  if (fix && (!isPoorAccuracy(fix.accuracyM) || access === 'approximate')) {
    return isOutside ? <Button {...again} icon="locate-outline" variant="secondary" compact /> : null;
  }
  const found = fix ? 'Only a rough position was found.' : 'No position was found.';
  return <Banner tone="warning" message={`${found} Try near a window, or submit with a note.`} actions={actions} />;
}

/** Lateness goes by when an In reaches the server, which someone who taps in good time would not guess. */
function offlineMessage({ kind, placement: { day, occurredAt } }: ClockConfirm): string {
  const saved = 'Offline. This is saved on your phone and sent when you reconnect.';
  const due = kind === 'in' && standingEvents(day).length === 0 ? dueAt(day) : null;
  const deadline = (due ?? -Infinity) + day.schedule.graceMinutes * MINUTE_MS;
  if (occurredAt > deadline) return saved;
  return `${saved} If that is after ${localTime(deadline, day.schedule.timezone)}, you count as late until your manager excuses it.`;
}

/** Whatever the person should know before they submit. */
export function ClockNotices(confirm: ClockConfirm): ReactElement {
  const { position, placement, status, check } = confirm;
  const online = useOnline();
  // Once the tap is saved, it is itself the reason that a second one would be out of order.
  const refusal = status === 'saving' || status === 'saved' ? null : placement.refusal;
  return (
    <>
      {status === 'saveFailed' && (
        <Banner
          tone="bad"
          title="Not saved"
          message="Your phone could not store this. Free some space, then submit again."
        />
      )}
      <LocationBanner access={position.access} />
      {status === 'verdictChanged' && (
        <Banner
          tone="warning"
          title="Not submitted yet"
          message="Your position was read again, with another result. Check it, then submit."
        />
      )}
      <PositionNotice {...confirm} />
      {position.searchSeconds === null && !position.reading && <NoFixAdvice />}
      {check.containing && (
        <Banner
          icon="location-outline"
          message={`You are inside ${check.containing.name}, though ${check.site?.name} is nearer. The note says so, and your manager need not review it.`}
        />
      )}
      {refusal ? <Banner tone="warning" title="This may be refused" message={refusal} /> : null}
      {placement.overnight && (
        <Banner
          icon="moon-outline"
          title={`This records ${formatDuration(minutesSoFar(placement.day, placement.occurredAt))}`}
          message={`For ${formatDate(placement.day.date, 'short')}. If you left earlier, ask for a fix in History.`}
        />
      )}
      {!online && <Banner icon="cloud-offline-outline" message={offlineMessage(confirm)} />}
    </>
  );
}
