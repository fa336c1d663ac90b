import { useQuery } from '@tanstack/react-query';
import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { learnZones } from '@/domain/common/zones';
import type { Me } from '@/domain/people/people';
import { fetchHomePart } from '@/services/home';
import { saveMe } from '@/services/session';
import { checkedMe } from '@/services/storedMe';
import { useRequired } from './required';

export const ME_QUERY_KEY = ['me'];

const MeContext = createContext<Me | null>(null);

export function MeProvider({ stored, children }: { stored: Me; children: ReactNode }): ReactElement {
  const { data: me = stored } = useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: async () => checkedMe(await fetchHomePart('me')),
    initialData: stored,
    staleTime: 0,
    // The session keeps it, so that it is there whatever becomes of the cache.
    meta: { persist: false },
  });
  learnZones(me);
  useEffect(() => void saveMe(me).catch(() => undefined), [me]);
  return <MeContext value={me}>{children}</MeContext>;
}

/** The signed-in person, their company and their sites. Always there on a screen behind sign-in. */
export function useMe(): Me {
  return useRequired(MeContext);
}
