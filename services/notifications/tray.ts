import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notice } from '@/domain/notifications/notifications';
import type { Tray, TrayPermission } from './trayTypes';

/** Android lets people silence each of these by itself. */
const CHANNELS = { updates: 'Announcements and requests', reminders: 'Clocking reminders' };
type Channel = keyof typeof CHANNELS;

/** Given a time that has passed, Android drops the notice and iOS throws. iOS counts in whole seconds. */
const LEAD_MS = 2000;

const scheduleLock = new Mutex();

Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    // With the app open, a toast tells of an update. Android shows a banner only together with a sound.
    const interrupts = request.content.data?.channel === 'reminders';
    return { shouldShowBanner: interrupts, shouldPlaySound: interrupts, shouldShowList: true, shouldSetBadge: false };
  },
});

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): TrayPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [id, name] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
  }
}

async function post({ key, title, body, route }: Notice, channel: Channel, at?: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: { title, body, sound: true, data: { route, channel } },
    trigger: at
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: channel }
      : { channelId: channel },
  });
}

export const tray: Tray = {
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async askPermission() {
    // Android 13 asks only once the app has a channel.
    await createChannels();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async show(notice) {
    if ((await tray.permission()) !== 'granted') return;
    await createChannels();
    await post(notice, 'updates');
  },

  dismiss: (key) => Notifications.dismissNotificationAsync(key),
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  schedule: (notices) =>
    scheduleLock.runExclusive(async () => {
      const wanted = (await tray.permission()) === 'granted' ? notices : [];
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!wanted.some(({ key }) => key === identifier))
          await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      if (wanted.length > 0) await createChannels();
      // Android's force-stop drops the alarms but not the library's list of them, so those in the list are set again too.
      for (const notice of wanted) if (notice.at > Date.now() + LEAD_MS) await post(notice, 'reminders', notice.at);
    }),

  onTap(open) {
    let followed: string | undefined;
    const follow = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      const { identifier, content } = response.notification.request;
      // The system keeps the last tap, and would hand it over again at the next sign-in.
      Notifications.clearLastNotificationResponse();
      // The tap that starts the app can arrive both ways.
      if (identifier === followed) return;
      followed = identifier;
      if (typeof content.data?.route === 'string') open(content.data.route);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    follow(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
