import { useMe } from '@/contexts/MeContext';
import { formatZone } from '@/domain/common/format';
import { offsetAt } from '@/domain/common/zones';
import { serverNow } from '@/services/serverClock';
import { useClockValue } from './useNow';

/** "Jayapura time", to put beside one's own times. Null when both the phone and the company are in that zone. */
export function useOwnZoneNote(timezone: string): string | null {
  const { company } = useMe();
  const isPhones = useClockValue(() => offsetAt(serverNow(), timezone) === -new Date(serverNow()).getTimezoneOffset());
  return isPhones && timezone === company.timezone ? null : `${formatZone(timezone)} time`;
}
