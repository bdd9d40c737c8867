import { createRecordId } from '@/services/randomValues';
import { type WatchLinkState, watchLinkStateSchema } from '@/types/watch';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

const WATCH_LINK_KEY = 'watchLink';
/** The watch resends a completion whose id has left the list. That writes no second log, and acknowledges it again. */
const MAX_ACKNOWLEDGED_ID_COUNT = 50;

/** A corrupt list must not reset `datasetId`, which would invalidate the completions that the watch has not sent. */
const storedStateSchema = watchLinkStateSchema.extend({
  acknowledgedCompletionIds: watchLinkStateSchema.shape.acknowledgedCompletionIds.catch([]),
});

/** Creates and stores the state on first use. */
export function ensureWatchLinkState(store: KeyValueStore): WatchLinkState {
  return readStoredValue(store, WATCH_LINK_KEY, storedStateSchema) ?? resetWatchLinkState(store);
}

/** Starts a new `datasetId`, which invalidates every completion from an earlier snapshot. */
export function resetWatchLinkState(store: KeyValueStore): WatchLinkState {
  const state = { datasetId: createRecordId(), acknowledgedCompletionIds: [] };
  writeStoredValue(store, WATCH_LINK_KEY, state);
  return state;
}

export function acknowledgeCompletion(store: KeyValueStore, completionId: string): void {
  const state = ensureWatchLinkState(store);
  const otherIds = state.acknowledgedCompletionIds.filter((id) => id !== completionId);
  const acknowledgedCompletionIds = [...otherIds, completionId].slice(-MAX_ACKNOWLEDGED_ID_COUNT);
  writeStoredValue(store, WATCH_LINK_KEY, { ...state, acknowledgedCompletionIds });
}
