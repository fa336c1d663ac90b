import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { withQueuedTaps } from '@/domain/clock/queuedTaps';
import { localDate } from '@/domain/common/time';
import { sendMarks } from '../announcements/readMarks';
import { api, describeFailure } from '../api';
import { ClockQueue } from '../clockQueue';
import { serverNow } from '../serverClock';
import { restoreSession } from '../session';
import { raiseNews } from './feed';
import { areRemindersOn, clearReminders, fetchTimeOff, setReminders } from './reminders';

const TASK = 'check-for-news';
/** The least that the systems allow. They often wait much longer. */
const INTERVAL_MINUTES = 15;

/** Leave may have been approved, or a holiday added, since the app was last open. */
async function renewReminders(): Promise<void> {
  const calendar = await api.profile.get();
  const today = localDate(serverNow(), calendar.company.timezone);
  const timeOff = await fetchTimeOff(today);
  const { days } = await api.clock.today();
  const queue = new ClockQueue(calendar.employee.id);
  await queue.load();
  await setReminders({ calendar, days: withQueuedTaps(days, queue.taps.get(), calendar, serverNow()), timeOff });
}

defineTask(TASK, async () => {
  try {
    const employeeId = (await restoreSession())?.me.employee.id;
    if (employeeId) {
      await raiseNews(employeeId);
      await sendMarks(employeeId);
      if (await areRemindersOn(employeeId)) await renewReminders();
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
