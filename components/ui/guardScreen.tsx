import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ME_QUERY_KEY } from '@/contexts/MeContext';
import { useSignOut } from '@/hooks/useSignOut';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Guard } from './Guard';
import { Screen, ScreenScroll } from './Screen';

function BrokenScreen({ retry }: { retry(): void }): ReactElement {
  const client = useQueryClient();
  const signOut = useSignOut();
  const tryAgain = (): void => {
    void client.invalidateQueries({ queryKey: ME_QUERY_KEY });
    retry();
  };
  return (
    <Screen title="Something went wrong" back>
      <ScreenScroll>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          message="Your clock events are safe."
          action={{ label: 'Try again', onPress: tryAgain }}
        />
        {/* The broken screen may be Profile. */}
        <Button label="Sign out" variant="plain" compact onPress={signOut} />
      </ScreenScroll>
    </Screen>
  );
}

/** A navigator's `screenLayout`. */
export const guardScreen = ({ children }: { children: ReactNode }): ReactElement => (
  <Guard fallback={(retry) => <BrokenScreen retry={retry} />}>{children}</Guard>
);
