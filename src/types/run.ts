import { z } from 'zod';

import { idSchema, localDateSchema, timestampSchema } from './common';
import { MAX_STEP_SEC, planSourceSchema, planVariantSchema, stepSchema } from './plan';

export const runStepSchema = stepSchema.extend({
  /** The time played, once the step is completed. 0 for a skipped or an unfinished step. */
  playedSec: z.number().min(0).max(MAX_STEP_SEC),
});
export type RunStep = z.infer<typeof runStepSchema>;

/** A run holds its own copy of the plan's title and steps, so it outlives the plan or routine that it came from. */
export const sessionRunSchema = z.object({
  id: idSchema,
  planId: idSchema,
  source: planSourceSchema,
  variant: planVariantSchema,
  title: z.string().min(1),
  steps: z.array(runStepSchema).min(1),
  /** Set when `source` is `program`. */
  programDay: z.object({ programId: idSchema, dayNumber: z.int().min(1) }).nullable(),
  state: z.enum(['in_progress', 'paused', 'completed', 'abandoned']),
  /** Equals `steps.length` once the run has reached its end. */
  stepIndex: z.int().min(0),
  elapsedInStepSec: z.number().min(0).max(MAX_STEP_SEC),
  /** True when the run was started on the phone without Premium. */
  countsTowardQuota: z.boolean(),
  startedAt: timestampSchema,
  /** The date whose week the run counts toward. */
  startDate: localDateSchema,
  /** The date on which the Player was last opened for the run, which becomes the date of its log. */
  lastOpenedDate: localDateSchema,
  updatedAt: timestampSchema,
});
export type SessionRun = z.infer<typeof sessionRunSchema>;

export type RunProgress = Pick<SessionRun, 'steps' | 'stepIndex' | 'elapsedInStepSec'>;

export function hasValidStepIndex({ steps, stepIndex }: RunProgress): boolean {
  return stepIndex <= steps.length;
}
