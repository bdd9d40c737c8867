import { timestampSchema } from '@/types/common';

import { readEntitlementCache } from './entitlementStorage';
import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

const DISMISSED_CHECK_KEY = 'verificationNoticeDismissedForCheck';

/** A dismissal lasts across launches, until the store next answers. */
export function isVerificationNoticeDismissed(store: KeyValueStore): boolean {
  return readStoredValue(store, DISMISSED_CHECK_KEY, timestampSchema) === getLastCheckedAt(store);
}

export function markVerificationNoticeDismissed(store: KeyValueStore): void {
  writeStoredValue(store, DISMISSED_CHECK_KEY, getLastCheckedAt(store));
}

function getLastCheckedAt(store: KeyValueStore): number {
  return readEntitlementCache(store)?.checkedAt ?? 0;
}
