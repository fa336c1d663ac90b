import { useQueryClient } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import { noticesFor } from '@/domain/notifications/notifications';
import { refreshAnnouncements } from '@/services/announcements/cache';
import { onForeground } from '@/services/connection';
import { startBackgroundChecks, stopBackgroundChecks } from '@/services/notifications/backgroundTask';
import { deviceToken } from '@/services/notifications/deviceToken';
import { LocalPushChannel } from '@/services/notifications/localPushChannel';
import { checkNotifications } from '@/services/notifications/permission';
import type { Delivery } from '@/services/notifications/pushChannel';
import { tray } from '@/services/notifications/tray';
import { onSignOut } from '@/services/session';
import { TIME_OFF_KEY } from './useReminders';

/** The queries that a submitted or decided request can change. */
const CHANGED_BY_REQUESTS = ['requests', 'approvals', 'me', 'attendance', TIME_OFF_KEY];

const open = (route: string): void => router.navigate(route as Href);

/** Listens for notifications while someone is signed in, and opens the one that is tapped. */
export function useNotifications(): void {
  const client = useQueryClient();
  const { id } = useMe().employee;
  const toast = useToast();

  const receive = useEffectEvent(({ items, announcementsChanged }: Delivery) => {
    if (announcementsChanged) void refreshAnnouncements(client);
    if (items.some((item) => item.type !== 'announcement')) {
      for (const key of CHANGED_BY_REQUESTS) void client.invalidateQueries({ queryKey: [key] });
    }
    const [notice] = noticesFor(items, 1);
    if (notice) toast(notice.line, { tone: 'info', onPress: () => open(notice.route) });
  });

  useEffect(() => {
    const channel = new LocalPushChannel(id);
    let mounted = true;
    void deviceToken().then((token) => (mounted ? channel.register(token) : undefined));
    const checkPermission = (): void => void checkNotifications().catch(() => undefined);
    checkPermission();
    startBackgroundChecks().catch(() => undefined);
    const subscriptions = [
      channel.onReceive((delivery) => receive(delivery)),
      tray.onTap(open),
      onForeground(checkPermission),
      onSignOut(() => Promise.allSettled([channel.unregister(), stopBackgroundChecks(), tray.dismissAll()])),
    ];
    return () => {
      mounted = false;
      channel.close();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [id]);
}
