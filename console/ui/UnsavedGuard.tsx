import { useEffect, type ReactElement } from 'react';
import { useBlocker } from 'react-router';
import { DiscardDialog } from './Dialog';

/** Asks before the user leaves a page with unsaved changes. A page can have only one. */
export function UnsavedGuard({ when }: { when: boolean }): ReactElement | null {
  const blocker = useBlocker(when);
  useEffect(() => {
    if (!when) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);
  return blocker.state === 'blocked' ? <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} /> : null;
}
