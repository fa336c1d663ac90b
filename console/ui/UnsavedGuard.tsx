import { useEffect, useState, type ReactElement } from 'react';
import { useBlocker } from 'react-router';
import { holdSignOut, signOutNow } from '../api/signIn';
import { DiscardDialog, type DiscardProps } from './Dialog';

/** Asks before the user leaves a page with unsaved changes, or signs out over it. A page can have only one. */
export function UnsavedGuard({
  when,
  wording,
}: { when: boolean } & Pick<DiscardProps, 'wording'>): ReactElement | null {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => when && currentLocation.pathname !== nextLocation.pathname,
  );
  const [signingOut, setSigningOut] = useState(false);
  useEffect(() => {
    if (!when) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    const release = holdSignOut(() => setSigningOut(true));
    return () => {
      window.removeEventListener('beforeunload', ask);
      release();
    };
  }, [when]);
  if (signingOut) return <DiscardDialog wording={wording} onDiscard={signOutNow} onKeep={() => setSigningOut(false)} />;
  return blocker.state === 'blocked' ? (
    <DiscardDialog wording={wording} onDiscard={blocker.proceed} onKeep={blocker.reset} />
  ) : null;
}
