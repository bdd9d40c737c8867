import { toLocalDate } from '@/utils/localDate';

/** The id is deterministic, so scheduling the same reminder and date again replaces the notification. */
export function createNotificationId(reminderId: string, timestamp: number): string {
  return `${reminderId}:${toLocalDate(timestamp)}`;
}
