import { z } from 'zod';

import { idSchema, localDateSchema } from './common';

export const MIN_WEIGHT_KG = 30;
export const MAX_WEIGHT_KG = 250;

export const weightEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  /** Unrounded, so that a value typed in lb reads back unchanged. */
  valueKg: z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG),
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;
