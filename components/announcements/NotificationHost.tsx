import { useAnnouncementUpkeep } from '@/hooks/useAnnouncementUpkeep';
import { useNotifications } from '@/hooks/useNotifications';
import { useReminders } from '@/hooks/useReminders';

/** Runs for as long as someone is signed in, whatever screen they are on. */
export function NotificationHost(): null {
  useNotifications();
  useReminders();
  useAnnouncementUpkeep();
  return null;
}
