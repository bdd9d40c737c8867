import { z } from 'zod';

import { type CoachFilters, coachFiltersSchema, NO_COACH_FILTERS } from '@/types/coach';
import { type LocalDate, localDateSchema, timestampSchema } from '@/types/common';

import { type KeyValueStore, readStoredValue, writeStoredValue } from './KeyValueStore';

const COACH_FILTERS_KEY = 'coachFilters';
const LEVEL_OFFER_DISMISSED_AT_KEY = 'levelOfferDismissedAt';

const datedFiltersSchema = z.object({ date: localDateSchema, filters: coachFiltersSchema });

/** Filters hold only on the date for which they were written. */
export function readCoachFilters(store: KeyValueStore, date: LocalDate): CoachFilters {
  const stored = readStoredValue(store, COACH_FILTERS_KEY, datedFiltersSchema);
  return stored?.date === date ? stored.filters : NO_COACH_FILTERS;
}

export function writeCoachFilters(store: KeyValueStore, date: LocalDate, filters: CoachFilters): void {
  writeStoredValue(store, COACH_FILTERS_KEY, { date, filters });
}

/** Returns 0 when no level offer was dismissed. */
export function readLevelOfferDismissedAt(store: KeyValueStore): number {
  return readStoredValue(store, LEVEL_OFFER_DISMISSED_AT_KEY, timestampSchema) ?? 0;
}

export function writeLevelOfferDismissedAt(store: KeyValueStore, timestamp: number): void {
  writeStoredValue(store, LEVEL_OFFER_DISMISSED_AT_KEY, timestamp);
}
