import { z } from 'zod';

import { coachFiltersSchema } from '@/types/coach';
import { idSchema, localDateSchema, timestampSchema } from '@/types/common';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

const COACH_STATE_KEY = 'coachState';
const LEVEL_OFFER_DISMISSED_AT_KEY = 'levelOfferDismissedAt';

/** What the coach sheet last showed. The suggestion's steps are in the plans table. */
const coachStateSchema = z.object({
  date: localDateSchema,
  filters: coachFiltersSchema,
  suggestion: z.object({ planId: idSchema, ideaKey: z.string(), inputsKey: z.string() }).nullable(),
});
export type CoachState = z.infer<typeof coachStateSchema>;

export function readCoachState(store: KeyValueStore): CoachState | null {
  return readStoredValue(store, COACH_STATE_KEY, coachStateSchema);
}

export function writeCoachState(store: KeyValueStore, state: CoachState): void {
  writeStoredValue(store, COACH_STATE_KEY, state);
}

/** Returns 0 when no level offer was dismissed. */
export function readLevelOfferDismissedAt(store: KeyValueStore): number {
  return readStoredValue(store, LEVEL_OFFER_DISMISSED_AT_KEY, timestampSchema) ?? 0;
}

export function writeLevelOfferDismissedAt(store: KeyValueStore, timestamp: number): void {
  writeStoredValue(store, LEVEL_OFFER_DISMISSED_AT_KEY, timestamp);
}
