import { z } from 'zod';

import { idSchema, localDateSchema } from './common';

export const WEIGHT_RANGE_KG = { min: 30, max: 250 };

export const weightEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  /** Unrounded, so that a value typed in lb reads back unchanged. */
  valueKg: z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max),
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;
