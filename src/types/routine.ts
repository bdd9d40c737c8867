import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { stepSchema } from './plan';

export const MAX_ROUTINE_NAME_LENGTH = 40;
export const MAX_ROUTINE_STEP_COUNT = 40;

/** What the routine editor submits. The messages are shown to the user. */
export const routineDraftSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give your routine a name.')
    .refine(
      (name) => countGraphemes(name) <= MAX_ROUTINE_NAME_LENGTH,
      `Keep the name to ${MAX_ROUTINE_NAME_LENGTH} characters or fewer.`,
    ),
  steps: z
    .array(stepSchema)
    .min(1, 'Add at least one movement.')
    .max(MAX_ROUTINE_STEP_COUNT, `A routine holds up to ${MAX_ROUTINE_STEP_COUNT} steps.`),
});
export type RoutineDraft = z.infer<typeof routineDraftSchema>;

export const routineSchema = routineDraftSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Routine = z.infer<typeof routineSchema>;
