import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useSignOut } from '@/hooks/useSignOut';

export default function ProfileScreen(): ReactElement {
  const signOut = useSignOut();
  return (
    <Screen title="Profile">
      <ScreenScroll>
        <Button label="Sign out" icon="log-out-outline" variant="dangerTint" onPress={signOut} />
      </ScreenScroll>
    </Screen>
  );
}
