import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { formatDate } from '@/domain/common/format';
import { isPoorAccuracy } from '@/domain/clock/geo';
import type { ClockConfirm } from '@/hooks/useClockConfirm';
import { useOnline } from '@/hooks/useOnline';
import { blocksClocking } from '@/services/position';
import { LocationBanner } from './LocationBanner';
import { SearchProgress } from './SearchProgress';

function PositionNotice({ position, check: { fix, site, withinRadius } }: ClockConfirm): ReactElement | null {
  const { access, searchSeconds, stale, reading, readAgain } = position;
  if (blocksClocking(access)) return null;
  if (searchSeconds !== null) return <SearchProgress seconds={searchSeconds} hasFix={fix !== null} />;
  const actions = [{ label: 'Read position again', onPress: readAgain }];
  if (stale)
    return (
      <Banner
        icon="time-outline"
        message="This position is over a minute old. Submit reads it again."
        actions={site && !withinRadius ? actions : []}
      />
    );
  if (reading?.mocked)
    return <Banner tone="warning" message="Your phone reports a mock location. Your manager sees this." />;
  if (fix && (!isPoorAccuracy(fix.accuracyM) || access === 'approximate')) return null;
  const found = fix ? 'Only a rough position was found.' : 'No position was found.';
  return <Banner tone="warning" message={`${found} Try near a window, or submit with a note.`} actions={actions} />;
}

/** Whatever the person should know before they submit. */
export function ClockNotices(confirm: ClockConfirm): ReactElement {
  const { position, placement, status } = confirm;
  const online = useOnline();
  // Once the tap is saved, it is itself the reason that a second one would be out of order.
  const refusal = status === 'saving' ? null : placement.refusal;
  return (
    <>
      <LocationBanner access={position.access} />
      <PositionNotice {...confirm} />
      {refusal ? <Banner tone="warning" title="This may be refused" message={refusal} /> : null}
      {placement.overnight && (
        <Banner icon="moon-outline" message={`This ends your shift of ${formatDate(placement.day.date, 'long')}.`} />
      )}
      {!online && (
        <Banner
          icon="cloud-offline-outline"
          message="Offline. This is saved on your phone and sent when you reconnect."
        />
      )}
      {status === 'saveFailed' && (
        <Banner
          tone="bad"
          title="Not saved"
          message="Your phone could not store this. Free some space, then submit again."
        />
      )}
    </>
  );
}
