import { useEffect, type ReactElement } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { learnZones } from '@/domain/common/zones';
import { api } from '../api/client';
import { signOut } from '../api/signIn';
import { queryClient } from '../api/queryClient';
import { useSession } from '../api/session';
import { MeContext } from '../hooks/useMe';
import { useResource } from '../hooks/useResource';
import { useVisits } from '../hooks/useVisits';
import { SampleNotice } from '../pages/setup/SampleNotice';
import { SignInPage } from '../pages/signIn/SignInPage';
import { Button, Loaded } from '../ui';
import { FrontPage } from './FrontPage';
import { SideNavigation } from './SideNavigation';

/** When the server ends a session, the open page waits out of sight, with what was typed, for the same person. */
export function SignedIn(): ReactElement {
  const { signedIn, account } = useSession();
  return (
    <>
      {!signedIn && <SignInPage />}
      <div hidden={!signedIn}>{(signedIn || account) && <Workspace key={account} />}</div>
    </>
  );
}

function Workspace(): ReactElement {
  const query = useResource(api.profile.get, undefined);
  const me = query.data;
  const { pathname } = useLocation();
  // A page reads its own data as it opens. This does the same for what outlasts pages: settings, rights and counts.
  useEffect(() => void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false }), [pathname]);
  useVisits();
  if (!me) {
    return (
      <main className="page">
        <Loaded query={query}>{() => null}</Loaded>
      </main>
    );
  }
  learnZones(me);
  if (!me.employee.isAdmin) {
    return (
      <FrontPage title="No access" description="You are no longer an HR administrator. The app still works for you.">
        <Button onClick={signOut}>Sign out</Button>
      </FrontPage>
    );
  }
  return (
    <MeContext value={me}>
      <div className="workspace">
        <a className="skip" href="#page">
          Skip to the page
        </a>
        <SideNavigation />
        <main id="page" className="page stack" tabIndex={-1}>
          <SampleNotice />
          <Outlet />
        </main>
      </div>
      <ScrollRestoration />
    </MeContext>
  );
}
