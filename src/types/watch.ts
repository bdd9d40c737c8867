import { z } from 'zod';

import { idSchema, localDateSchema, timestampSchema } from './common';
import { runStepSchema } from './run';
import { SNAPSHOT_VERSION, snapshotSchema, type SnapshotStep } from './snapshot';

const MAX_TITLE_LENGTH = 200;
const MAX_STEP_COUNT = 200;

/** A session finished on the watch. It is self-contained, because the phone may have replaced or pruned its plan. */
export const watchCompletionSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  id: idSchema,
  /** From the snapshot that offered the session. */
  datasetId: idSchema,
  planId: idSchema,
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  /** In the watch's time zone. */
  date: localDateSchema,
  startedAt: timestampSchema,
  completedAt: timestampSchema,
  steps: z
    .array(runStepSchema.refine((step) => step.playedSec <= step.sec, 'playedSec exceeds sec'))
    .max(MAX_STEP_COUNT)
    .refine((steps) => steps.some((step) => step.playedSec > 0), 'No step has a playedSec above 0'),
});
export type WatchCompletion = z.infer<typeof watchCompletionSchema>;

export const newerMessageSchema = z.object({ version: z.int().gt(SNAPSHOT_VERSION) });

export const watchLinkStateSchema = snapshotSchema.pick({ datasetId: true, acknowledgedCompletionIds: true });
export type WatchLinkState = z.infer<typeof watchLinkStateSchema>;

/** The position of the run in the phone's Player. The watch counts on from it until the next message. */
export interface PhoneRun {
  steps: SnapshotStep[];
  stepIndex: number;
  /** Measured from the start of the step's get-ready interval. */
  elapsedSec: number;
  isPaused: boolean;
}

export interface PhoneRunMessage {
  version: typeof SNAPSHOT_VERSION;
  sentAt: number;
  /** Null once the Player has closed. */
  run: PhoneRun | null;
}
