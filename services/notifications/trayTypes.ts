import type { Notice } from '@/domain/notifications/notifications';

/** `blocked` can be undone only in the system's settings. */
export type TrayPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface TimedNotice extends Notice {
  /** Epoch milliseconds by the phone's clock. */
  at: number;
}

/** The system's notifications. */
export interface Tray {
  permission(): Promise<TrayPermission>;
  askPermission(): Promise<TrayPermission>;
  show(notice: Notice): Promise<void>;
  dismiss(key: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Makes these the only notices that are waiting. One whose time has passed is left to the system, if it still has it. */
  schedule(notices: TimedNotice[]): Promise<void>;
  /** Hears of each tap, and of the one that started the app. Returns a function that stops listening. */
  onTap(open: (route: string) => void): () => void;
}
