import { act } from '@testing-library/react-native';

interface Posted {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { date?: number; channelId: string };
}

const mockFresh = () => ({
  permission: { granted: false, canAskAgain: true },
  /** What the person answers when they are asked. */
  allows: true,
  timesAsked: 0,
  /** Every notification that was ever raised, in order. */
  raised: [] as Posted[],
  /** The identifiers of those that are still in the tray. */
  showing: new Set<string>(),
  scheduled: new Map<string, Posted>(),
  /** Those of them that the system will fire. Android's force-stop empties this and leaves the library's list. */
  alarms: new Set<string>(),
  channels: new Set<string>(),
  lastTap: null as object | null,
  registeredTasks: new Set<string>(),
});
const mockSystem = mockFresh();
const mockTapListeners = new Set<(tap: object) => void>();
const mockTasks = new Map<string, () => Promise<unknown>>();

function mockRaise(posted: Posted) {
  mockSystem.raised.push(posted);
  mockSystem.showing.add(posted.identifier);
}

jest.mock('expo-notifications', () => {
  const onAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  const cancel = async (id: string) => [mockSystem.scheduled, mockSystem.alarms].forEach((all) => all.delete(id));
  const lacksChannel = (id?: string) =>
    onAndroid && (id ? !mockSystem.channels.has(id) : mockSystem.channels.size === 0);
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async (id: string) => void mockSystem.channels.add(id),
    getPermissionsAsync: async () => mockSystem.permission,
    async requestPermissionsAsync() {
      if (lacksChannel()) return mockSystem.permission;
      mockSystem.timesAsked++;
      return (mockSystem.permission = { granted: mockSystem.allows, canAskAgain: true });
    },
    async scheduleNotificationAsync(posted: Posted) {
      if (lacksChannel(posted.trigger.channelId)) throw new Error('There is no such channel.');
      if (!posted.trigger.date) return mockRaise(posted);
      if (posted.trigger.date <= Date.now()) {
        if (onAndroid) return cancel(posted.identifier);
        throw new Error('time interval must be greater than 0');
      }
      mockSystem.scheduled.set(posted.identifier, posted);
      mockSystem.alarms.add(posted.identifier);
    },
    getAllScheduledNotificationsAsync: async () => [...mockSystem.scheduled.values()],
    cancelScheduledNotificationAsync: cancel,
    dismissNotificationAsync: async (id: string) => void mockSystem.showing.delete(id),
    dismissAllNotificationsAsync: async () => mockSystem.showing.clear(),
    getLastNotificationResponse: () => mockSystem.lastTap,
    clearLastNotificationResponse: () => void (mockSystem.lastTap = null),
    addNotificationResponseReceivedListener(listener: (tap: object) => void) {
      mockTapListeners.add(listener);
      return { remove: () => mockTapListeners.delete(listener) };
    },
  };
});

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<unknown>) => mockTasks.set(name, task),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => void mockSystem.registeredTasks.add(name),
  unregisterTaskAsync: async (name: string) => void mockSystem.registeredTasks.delete(name),
}));

/** The phone's notification system. */
export const notifications = mockSystem;

/** The system gets round to the alarms whose time has come, which on Android can be an hour later. */
export function fireAlarms() {
  for (const [id, posted] of mockSystem.scheduled) {
    if (posted.trigger.date! > Date.now() || !mockSystem.alarms.delete(id)) continue;
    mockSystem.scheduled.delete(id);
    mockRaise(posted);
  }
}

export async function tapNotification(request: Posted) {
  const tap = (mockSystem.lastTap = { notification: { request } });
  await act(async () => mockTapListeners.forEach((listener) => listener(tap)));
}

/** The system's occasional check, with the app open or closed. */
export const runBackgroundTasks = () =>
  Promise.all([...mockSystem.registeredTasks].map((name) => mockTasks.get(name)!()));

beforeEach(() => void Object.assign(mockSystem, mockFresh()));
