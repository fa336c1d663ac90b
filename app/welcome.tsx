import { getLinkingURL } from 'expo-linking';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { BrokenLink, SlipForm, SomeoneElsesSlip } from '@/components/auth/Welcome';
import { useSession } from '@/contexts/SessionContext';
import { parseSlipLink } from '@/domain/people/slipLink';
import { isOwnServer } from '@/services/serverAddress';

/** Where a slip's QR code and an invitation lead. A browser is at the link itself, and a phone hands it over as `link`. */
export default function WelcomeScreen(): ReactElement {
  const { link } = useLocalSearchParams<{ link?: string }>();
  const { state } = useSession();
  const slip = parseSlipLink(link ?? getLinkingURL() ?? '');
  const me = state.status === 'signedIn' ? state.account.me.employee : null;
  if (!slip) return me ? <Redirect href="/" /> : <BrokenLink />;
  // People scan their slip again to open the app.
  if (me?.signInName === slip.signInName && isOwnServer(slip.origin)) return <Redirect href="/" />;
  return (
    <>
      <StatusBar style="dark" />
      {me ? <SomeoneElsesSlip slip={slip} signedInAs={me.fullName} /> : <SlipForm key={slip.code} slip={slip} />}
    </>
  );
}
