import { z } from 'zod';

import { localDateSchema } from './common';
import type { FocusArea } from './movement';
import { SESSION_INTENSITIES } from './plan';

export const COACH_MINUTES_OPTIONS = [5, 10, 15, 20, 30] as const;

/** The areas that have enough movements to carry a session. */
export const COACH_FOCUS_OPTIONS = [
  'core',
  'spine',
  'hips',
  'glutes',
  'legs',
  'shoulders',
  'arms',
] as const satisfies FocusArea[];

/** Null leaves the choice to the coach. */
export const coachFiltersSchema = z.object({
  minutes: z.literal(COACH_MINUTES_OPTIONS).nullable(),
  focus: z.enum(COACH_FOCUS_OPTIONS).nullable(),
  intensity: z.enum(SESSION_INTENSITIES).nullable(),
});
export type CoachFilters = z.infer<typeof coachFiltersSchema>;

export const NO_COACH_FILTERS: CoachFilters = { minutes: null, focus: null, intensity: null };

export const coachRerollCountSchema = z.object({ date: localDateSchema, count: z.int().min(0) });
export type CoachRerollCount = z.infer<typeof coachRerollCountSchema>;
