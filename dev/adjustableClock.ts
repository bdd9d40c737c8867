import { type Clock, systemClock } from '@/services/clock/Clock';
import type { KeyValueStore } from '@/storage/KeyValueStore';
import { z } from 'zod';

import { createPersistedState } from './persistedState';

const clockStateSchema = z.object({ offsetMs: z.number().default(0) });

export interface AdjustableClock extends Clock {
  /** Moves the wall clock. The Player's monotonic clock is not affected. */
  addOffset(offsetMs: number): void;
  clearOffset(): void;
}

export function createAdjustableClock(keyValueStore: KeyValueStore): AdjustableClock {
  const state = createPersistedState('adjustableClock', clockStateSchema, keyValueStore);
  return {
    getNow: () => systemClock.getNow() + state.get().offsetMs,
    getMonotonicMs: systemClock.getMonotonicMs,
    addOffset: (offsetMs) => state.update({ offsetMs: state.get().offsetMs + offsetMs }),
    clearOffset: () => state.update({ offsetMs: 0 }),
  };
}
