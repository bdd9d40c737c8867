import { z } from 'zod';

import { idSchema, localDateSchema, timestampSchema } from './common';
import { STYLES } from './movement';

export const FEEDBACK_OPTIONS = ['too_easy', 'just_right', 'too_hard'] as const;
export type Feedback = (typeof FEEDBACK_OPTIONS)[number];

/** The title and the movements of a log are in its run. */
export const workoutLogSchema = z.object({
  id: idSchema,
  runId: idSchema,
  date: localDateSchema,
  completedAt: timestampSchema,
  activeMinutes: z.number().min(0),
  kcalEstimate: z.int().min(0),
  styles: z.array(z.enum(STYLES)),
  /** False for a session that was finished on the watch. */
  guided: z.boolean(),
  feedback: z.enum(FEEDBACK_OPTIONS).nullable(),
});
export type WorkoutLog = z.infer<typeof workoutLogSchema>;
