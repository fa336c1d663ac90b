import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { sendMarks } from '@/services/announcements/readMarks';
import { retryDelayMs } from '@/services/notifications/retryDelay';
import { onSignOut } from '@/services/session';
import { useAnnouncements, useCopyKeeper } from './useAnnouncements';

/** Sees to it that every mark reaches the server, and that a failed refresh is tried again. */
export function useAnnouncementUpkeep(): void {
  const keeper = useCopyKeeper();
  useEffect(() => {
    // The app may have closed between saving a mark and saving the copy.
    keeper.edit().catch(() => undefined);
    return onSignOut(sendMarks);
  }, [keeper]);

  const { error, isSuccess } = useAnnouncements();
  const failures = useRef(0);
  useEffect(() => {
    if (isSuccess) failures.current = 0;
    if (!error) return undefined;
    // Coming to the front refreshes it anyway.
    const timer = setTimeout(() => focusManager.isFocused() && keeper.refresh(), retryDelayMs(failures.current++));
    return () => clearTimeout(timer);
  }, [error, isSuccess, keeper]);
}
