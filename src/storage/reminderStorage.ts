import { z } from 'zod';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const REMINDER_OFFERED_KEY = 'reminderOffered';

export function hasRequestedPermission(store: KeyValueStore): boolean {
  return readStoredValue(store, PERMISSION_REQUESTED_KEY, z.boolean()) ?? false;
}

export function markPermissionRequested(store: KeyValueStore): void {
  writeStoredValue(store, PERMISSION_REQUESTED_KEY, true);
}

export function hasOfferedReminder(store: KeyValueStore): boolean {
  return readStoredValue(store, REMINDER_OFFERED_KEY, z.boolean()) ?? false;
}

export function markReminderOffered(store: KeyValueStore): void {
  writeStoredValue(store, REMINDER_OFFERED_KEY, true);
}
