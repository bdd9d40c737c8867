import { z } from 'zod';

import { idSchema, localDateSchema, timestampSchema, weekdaySchema } from './common';
import { CAUTION_AREAS, GOALS, LEVELS, STYLES } from './movement';

export const MINUTES_PER_DAY_OPTIONS = [10, 15, 20, 30] as const;

const preferredDaysSchema = z.array(weekdaySchema).min(1, 'Choose at least one day.');

/** The answers to the onboarding questions. The messages are shown to the user. */
export const preferencesSchema = z
  .object({
    goals: z.array(z.enum(GOALS)).min(1, 'Choose at least one goal.'),
    minutesPerDay: z.literal(MINUTES_PER_DAY_OPTIONS),
    preferredDays: preferredDaysSchema,
    likedStyles: z.array(z.enum(STYLES)),
    avoidedStyles: z
      .array(z.enum(STYLES))
      .refine((styles) => new Set(styles).size < STYLES.length, 'Keep at least one style for your sessions.'),
    level: z.enum(LEVELS),
    cautionAreas: z.array(z.enum(CAUTION_AREAS)),
  })
  .refine(({ likedStyles, avoidedStyles }) => !likedStyles.some((style) => avoidedStyles.includes(style)), {
    path: ['avoidedStyles'],
    message: 'A style can’t be both liked and avoided.',
  });
export type Preferences = z.infer<typeof preferencesSchema>;

/** `units`, `appearance` and `soundDefaults` are in `Settings`, which MMKV stores. */
export const profileSchema = preferencesSchema.safeExtend({
  id: idSchema,
  hiddenMovementIds: z.array(idSchema),
  /** Random for each install, so that equal answers give different plans. */
  seed: z.uint32(),
  /** Feedback given before this time was about another level. 0 while the level has never changed. */
  levelChangedAt: timestampSchema.default(0),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The preferred days that hold from `startDate` until the next schedule starts. */
export const scheduleSchema = z.object({ startDate: localDateSchema, preferredDays: preferredDaysSchema });
export type Schedule = z.infer<typeof scheduleSchema>;
