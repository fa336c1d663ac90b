import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children straight after the first draw, so that what the person came for does not wait for them. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
