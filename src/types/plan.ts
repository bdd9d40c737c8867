import { z } from 'zod';

import { idSchema, localDateSchema } from './common';
import { PHASES } from './movement';

/** The limits of any step. Generated plans keep to narrower ones. */
export const MIN_STEP_SEC = 15;
export const MAX_STEP_SEC = 300;

export const stepSchema = z.object({
  movementId: idSchema,
  sec: z.int().min(MIN_STEP_SEC).max(MAX_STEP_SEC),
  side: z.enum(['none', 'left', 'right']),
  phase: z.enum(PHASES),
});
export type Step = z.infer<typeof stepSchema>;
export type Side = Step['side'];

export const planSourceSchema = z.enum(['daily', 'coach', 'program', 'routine']);

export const planVariantSchema = z.enum(['standard', 'lighter', 'quicker']);
export type PlanVariant = z.infer<typeof planVariantSchema>;

export const SESSION_INTENSITIES = ['gentle', 'moderate', 'energetic'] as const;
export type SessionIntensity = (typeof SESSION_INTENSITIES)[number];

export const planDraftSchema = z.object({
  steps: z.array(stepSchema).min(1),
  estMinutes: z.int().min(1),
  title: z.string().min(1),
  /** One sentence on why the session was chosen. */
  reason: z.string(),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;

export const sessionPlanSchema = planDraftSchema.extend({
  id: idSchema,
  date: localDateSchema,
  source: planSourceSchema,
  variant: planVariantSchema,
  savedForLater: z.boolean(),
  /** The standard plan to return to. Null while `variant` is `standard`. */
  standardDraft: planDraftSchema.nullable(),
  /** What a daily plan was generated from, to detect a later change. Null for other sources. */
  generationInputs: z.object({ profileKey: z.string(), premiumActive: z.boolean() }).nullable(),
  /** The idea and the inputs of a coach plan, to detect a later change. Null for other sources. */
  suggestionKeys: z.object({ ideaKey: z.string(), inputsKey: z.string() }).nullable(),
});
export type SessionPlan = z.infer<typeof sessionPlanSchema>;
