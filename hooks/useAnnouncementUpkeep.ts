import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMe } from '@/contexts/MeContext';
import { dropOlderPages, keepWholeTexts, showMark } from '@/services/announcements/cache';
import { sendMarks, unsentMarks } from '@/services/announcements/readMarks';
import { onSignOut } from '@/services/session';
import { useAllAnnouncements } from './useAnnouncements';

/** Keeps the phone's copy of the announcements fit for use offline. */
export function useAnnouncementUpkeep(): void {
  const client = useQueryClient();
  const { id } = useMe().employee;
  const newest = useAllAnnouncements().data?.pages[0]?.items;

  useEffect(() => {
    // The app may have closed between saving a mark and saving the lists.
    unsentMarks(id).then(
      (marks) => marks.forEach((mark) => showMark(client, mark)),
      () => undefined,
    );
    return onSignOut(sendMarks);
  }, [client, id]);

  useEffect(() => focusManager.subscribe((focused) => focused || dropOlderPages(client)), [client]);

  useEffect(() => void keepWholeTexts(client, id, newest ?? []), [client, id, newest]);
}
