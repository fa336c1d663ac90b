import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ME_QUERY_KEY, useMe } from '@/contexts/MeContext';
import { zoneAt, type Requester } from '@/domain/requests/requestRules';
import { useMinute } from './useNow';

/** For a form that is opening. HR may have changed the person's days, the currency or the ceiling since they were read. */
export function useRequester(): Requester {
  const me = useMe();
  const client = useQueryClient();
  useEffect(() => void client.invalidateQueries({ queryKey: ME_QUERY_KEY }, { cancelRefetch: false }), [client]);
  return { calendar: me, joinDate: me.employee.joinDate, company: me.company, now: useMinute() };
}

export const useOwnZone = (): string => zoneAt({ calendar: useMe(), now: useMinute() });
