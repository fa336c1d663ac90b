import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { withQueuedTaps, type QueuedTap } from '@/domain/clock/queuedTaps';
import { sendMarks } from '../announcements/readMarks';
import { api, describeFailure } from '../api';
import { sendWaitingTaps } from '../clockSender';
import { serverNow } from '../serverClock';
import { restoreSession } from '../session';
import { fetchMe } from '../storedMe';
import { raiseNews } from './feed';
import { areRemindersOn, clearReminders, setReminders } from './reminders';

const TASK = 'check-for-news';
/** The least that the systems allow. They often wait much longer. */
const INTERVAL_MINUTES = 15;

/** Leave may have been approved, or the person's hours changed, since the app was last open. */
async function renewReminders(taps: QueuedTap[]): Promise<void> {
  const [me, { days, timeOff }] = await Promise.all([fetchMe(), api.clock.today()]);
  await setReminders({ calendar: me, days: withQueuedTaps(days, taps, me, serverNow()), timeOff });
}

defineTask(TASK, async () => {
  try {
    const session = await restoreSession();
    if (session) {
      const { id } = session.me.employee;
      const taps = await sendWaitingTaps(session);
      await raiseNews(id);
      await sendMarks(id);
      if (await areRemindersOn(id)) await renewReminders(taps);
    }
    return BackgroundTaskResult.Success;
  } catch (error) {
    // Someone who has left the company may never open the app again.
    if (describeFailure(error).status === 401) await clearReminders();
    return BackgroundTaskResult.Failed;
  }
});

export const startBackgroundChecks = (): Promise<void> =>
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
export const stopBackgroundChecks = (): Promise<void> => unregisterTaskAsync(TASK);
