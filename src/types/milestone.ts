import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

export const MILESTONE_KINDS = [
  'first_session',
  'sessions_5',
  'sessions_25',
  'sessions_100',
  'streak_7',
  'minutes_300',
] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

export const milestoneSchema = z.object({
  id: idSchema,
  kind: z.enum(MILESTONE_KINDS),
  earnedAt: timestampSchema,
  /** The run whose log earned the milestone. */
  runId: idSchema,
});
export type Milestone = z.infer<typeof milestoneSchema>;
