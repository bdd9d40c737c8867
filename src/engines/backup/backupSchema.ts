import { z } from 'zod';

import { coachRerollCountSchema } from '@/types/coach';
import { timestampSchema } from '@/types/common';
import { favoriteSchema } from '@/types/favorite';
import { workoutLogSchema } from '@/types/log';
import { milestoneSchema } from '@/types/milestone';
import { sessionPlanSchema } from '@/types/plan';
import { profileSchema, scheduleSchema } from '@/types/profile';
import { programEnrollmentSchema } from '@/types/program';
import { reminderSchema } from '@/types/reminder';
import { routineSchema } from '@/types/routine';
import { type RunStep, runStepSchema, sessionRunSchema } from '@/types/run';
import { settingsSchema } from '@/types/settings';

export const BACKUP_FORMAT = 'sorrel-backup';
/** Increment it with any change that an earlier release would misread or reject (docs/backup.md). */
export const BACKUP_VERSION = 1;

/** The fields that every format version has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const stepFields = runStepSchema.shape;

/** Run steps are most of a file, so they are written as tuples, which halves their size. */
const runStepTupleSchema = z
  .tuple([stepFields.movementId, stepFields.sec, stepFields.side, stepFields.phase, stepFields.playedSec])
  .transform(([movementId, sec, side, phase, playedSec]): RunStep => ({ movementId, sec, side, phase, playedSec }));

export function toRunStepTuple(step: RunStep): z.input<typeof runStepTupleSchema> {
  return [step.movementId, step.sec, step.side, step.phase, step.playedSec];
}

/** It has no field for weight entries or the entitlement. Notification ids are valid only on their own device. */
export const backupSchema = z.object({
  exportedAt: timestampSchema,
  settings: settingsSchema,
  profile: profileSchema,
  schedules: z.array(scheduleSchema),
  plans: z.array(sessionPlanSchema),
  runs: z.array(sessionRunSchema.extend({ steps: z.array(runStepTupleSchema).min(1) })),
  logs: z.array(workoutLogSchema),
  milestones: z.array(milestoneSchema),
  enrollments: z.array(programEnrollmentSchema),
  routines: z.array(routineSchema),
  favorites: z.array(favoriteSchema),
  reminders: z.array(reminderSchema.omit({ notificationIds: true })),
  coachRerollCounts: z.array(coachRerollCountSchema),
});
export type Backup = z.infer<typeof backupSchema>;
export type BackupSection = keyof Backup;

/** The position of an invalid value. `index` is null when the section is not a list, or is itself invalid. */
export interface BackupLocation {
  section: BackupSection;
  index: number | null;
}
