import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import type { Goal, Level, Tier } from './movement';
import type { Step } from './plan';

export interface ProgramDay {
  /** Starts at 1. */
  dayNumber: number;
  title: string;
  purpose: string;
  /** The movement whose still illustrates the day. */
  coverMovementId: string;
  steps: Step[];
}

export interface Program {
  id: string;
  name: string;
  description: string;
  tier: Tier;
  level: Level;
  goals: Goal[];
  /** The movement whose still illustrates the program. */
  coverMovementId: string;
  days: ProgramDay[];
}

export const programEnrollmentSchema = z.object({
  programId: idSchema,
  state: z.enum(['active', 'paused', 'completed']),
  /** The next day to complete. It stays on the last day once `state` is `completed`. */
  currentDay: z.int().min(1),
  startedAt: timestampSchema,
  pausedAt: timestampSchema.nullable(),
});
export type ProgramEnrollment = z.infer<typeof programEnrollmentSchema>;
