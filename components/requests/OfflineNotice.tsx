import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useOnline } from '@/hooks/useOnline';

export function OfflineNotice(): ReactElement | null {
  if (useOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message="You are offline, and this needs a connection. Try again once you are back online."
    />
  );
}
