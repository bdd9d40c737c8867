import { z } from 'zod';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const OFFER_RUN_ID_KEY = 'reminderOfferRunId';

export function hasRequestedPermission(store: KeyValueStore): boolean {
  return readStoredValue(store, PERMISSION_REQUESTED_KEY, z.boolean()) ?? false;
}

export function markPermissionRequested(store: KeyValueStore): void {
  writeStoredValue(store, PERMISSION_REQUESTED_KEY, true);
}

/** Returns the id of the run whose Summary offered a reminder, or null before the offer. */
export function readReminderOfferRunId(store: KeyValueStore): string | null {
  return readStoredValue(store, OFFER_RUN_ID_KEY, z.string());
}

export function writeReminderOfferRunId(store: KeyValueStore, runId: string): void {
  writeStoredValue(store, OFFER_RUN_ID_KEY, runId);
}
