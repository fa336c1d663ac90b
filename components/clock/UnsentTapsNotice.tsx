import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { clearUnsentNotice, restoreUnsentNotice, unsentNotice } from '@/services/unsentTaps';

export function UnsentTapsNotice(): ReactElement | null {
  useEffect(() => void restoreUnsentNotice(), []);
  const notice = useSyncExternalStore(unsentNotice.subscribe, unsentNotice.get);
  if (!notice) return null;
  return (
    <Banner
      tone="warning"
      title="These clock events were not sent"
      message={`${notice}\nThey are sent when you sign in here again. If you can’t, give HR these times.`}
      actions={[{ label: 'Got it', onPress: clearUnsentNotice }]}
    />
  );
}
