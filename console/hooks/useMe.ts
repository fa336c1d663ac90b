import { createContext, use, useState } from 'react';
import type { Me } from '@/domain/people/people';
import { localDate, type IsoDate } from '@/domain/common/time';

export const MeContext = createContext<Me | null>(null);

/** The signed-in administrator and their company. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in page.');
  return me;
}

/** The company's date when the page opened. */
export function useToday(): IsoDate {
  const [openedAt] = useState(Date.now);
  return localDate(openedAt, useMe().company.timezone);
}
