import type { Unsubscribe } from '@/types/common';

export const NOTIFICATION_PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;
export type NotificationPermission = (typeof NOTIFICATION_PERMISSIONS)[number];

/** One reminder, expanded into dated one-time notifications. */
export interface ReminderRequest {
  reminderId: string;
  title: string;
  body: string;
  /** The route that a press on the notification opens. */
  route: string;
  /** At most one for each local date. */
  timestamps: number[];
}

export interface ReminderScheduler {
  /** Reads the permission without showing a prompt. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Schedules a notification for each future timestamp of `reminder`, and returns their ids.
   * It replaces a pending notification of the same reminder and date, and leaves other dates as they are.
   */
  schedule(reminder: ReminderRequest): Promise<string[]>;
  listPendingIds(): Promise<string[]>;
  cancel(notificationIds: string[]): Promise<void>;
  /** Removes the pending notifications and the displayed ones. */
  cancelAll(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Calls `listener` with the route of each pressed notification, including one pressed before subscribing. */
  subscribeToPresses(listener: (route: string) => void): Unsubscribe;
}
