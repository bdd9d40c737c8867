import { z } from 'zod';

import { idSchema, localDateSchema } from './common';
import { stepSchema } from './plan';

/** Increment it, here and in targets/_shared/Snapshot.swift, when an installed reader would misread the new format. */
export const SNAPSHOT_VERSION = 1;

const snapshotStepSchema = stepSchema.extend({
  name: z.string(),
  /** The get-ready interval before the step. */
  transitionSec: z.int().min(0),
});
export type SnapshotStep = z.infer<typeof snapshotStepSchema>;

const snapshotPlanSchema = z.object({
  id: idSchema,
  title: z.string(),
  minutes: z.int(),
  steps: z.array(snapshotStepSchema),
});
export type SnapshotPlan = z.infer<typeof snapshotPlanSchema>;

const snapshotDaySchema = z.object({
  date: localDateSchema,
  state: z.enum(['session', 'rest', 'done']),
  /** Set when `state` is `session`, unless the profile leaves too few movements for a plan. */
  plan: snapshotPlanSchema.nullable(),
  /** The streak on `date` if nothing more is logged. */
  streak: z.int().min(0),
  /** The first preferred day after `date` on which the free quota lets a session start. */
  nextSessionDate: localDateSchema,
});
export type SnapshotDay = z.infer<typeof snapshotDaySchema>;

/** The streak's inputs from a start date on. With them, the watch counts sessions that the phone has not received. */
const streakHistorySchema = z.object({
  /** The streak before the start date. */
  initialStreak: z.int().min(0),
  logDates: z.array(localDateSchema),
  /** The windows that end the streak if nothing more is logged, oldest first. Both dates are inclusive. */
  missedWindows: z.array(z.object({ startDate: localDateSchema, endDate: localDateSchema })),
});
export type StreakHistory = z.infer<typeof streakHistorySchema>;

/** Everything that the widgets and the watch show. It must never hold weight or calories. */
export const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  /** Identifies the app's data between two uses of Delete all data. */
  datasetId: idSchema,
  /** Today and the following days. Empty before onboarding. */
  days: z.array(snapshotDaySchema),
  streakHistory: streakHistorySchema,
  /** The watch resends each completion until its id is in this list. */
  acknowledgedCompletionIds: z.array(idSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
