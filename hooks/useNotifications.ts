import { useQueryClient } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useHideToast, useToast } from '@/contexts/FeedbackContext';
import { useMe } from '@/contexts/MeContext';
import { noticeKey, noticesFor, typeOfNotice, type NotificationType } from '@/domain/notifications/notifications';
import { onForeground } from '@/services/connection';
import { startBackgroundChecks, stopBackgroundChecks } from '@/services/notifications/backgroundTask';
import { deviceToken } from '@/services/notifications/deviceToken';
import { LocalPushChannel } from '@/services/notifications/localPushChannel';
import { checkNotifications } from '@/services/notifications/permission';
import type { Delivery } from '@/services/notifications/pushChannel';
import { tray } from '@/services/notifications/tray';
import { onSignOut } from '@/services/session';
import { useCopyKeeper } from './useAnnouncements';
import { leaveForms } from './useDiscardGuard';

/** The queries that each kind of news makes stale. Announcements bring their own state. */
const STALE_AFTER: Record<NotificationType, string[]> = {
  announcement: [],
  request_submitted: ['requests', 'approvals'],
  request_decided: ['requests', 'me', 'attendance'],
  fix_proposed: ['team'],
  fix_decided: ['attendance'],
  day_corrected: ['attendance'],
};

async function open(route: string): Promise<void> {
  if (await leaveForms()) router.navigate(route as Href);
}

/** Listens for notifications while someone is signed in, and opens the one that is tapped. */
export function useNotifications(): void {
  const client = useQueryClient();
  const { id } = useMe().employee;
  const toast = useToast();
  const hideToast = useHideToast();
  const keeper = useCopyKeeper();

  const receive = useEffectEvent(({ items, retracted, announcements }: Delivery) => {
    if (announcements) keeper.hear(announcements).catch(() => undefined);
    const stale = [...items.map(noticeKey), ...retracted].flatMap((key) => STALE_AFTER[typeOfNotice(key)]);
    for (const key of new Set(stale)) void client.invalidateQueries({ queryKey: [key] });
    retracted.forEach(hideToast);
    for (const { key, line, route } of noticesFor(items, 1))
      toast(line, { key, tone: 'info', onPress: () => open(route) });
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
