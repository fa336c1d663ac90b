import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { NotificationHost } from '@/components/announcements/NotificationHost';
import { TapShield } from '@/components/clock/TapShield';
import { guardScreen } from '@/components/ui/guardScreen';
import { Guard } from '@/components/ui/Guard';
import { Later } from '@/components/ui/Later';
import { ClockQueueProvider } from '@/contexts/ClockQueueContext';
import { MeProvider } from '@/contexts/MeContext';
import { useSession } from '@/contexts/SessionContext';

/** A screen opened by a link or a notification has Home behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default memo(function SignedInLayout(): ReactElement | null {
  const { state } = useSession();
  if (state.status !== 'signedIn') return null;
  const { account } = state;
  return (
    <QueryClientProvider key={account.token} client={account.cache.client}>
      <MeProvider stored={account.me}>
        <ClockQueueProvider account={account}>
          <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen} />
          <TapShield />
          <Guard>
            <Later>
              <NotificationHost />
            </Later>
          </Guard>
        </ClockQueueProvider>
      </MeProvider>
    </QueryClientProvider>
  );
});
