import type { Tray } from './trayTypes';

const nothing = async (): Promise<void> => undefined;

/** In a browser the toast and the badge tell of news, and there are no reminders. */
export const tray: Tray = {
  permission: async () => 'unsupported',
  askPermission: async () => 'unsupported',
  show: nothing,
  dismiss: nothing,
  dismissAll: nothing,
  schedule: nothing,
  onTap: () => () => undefined,
};
