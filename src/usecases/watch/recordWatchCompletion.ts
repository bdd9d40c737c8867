import { findProfileFields } from '@/db/repositories/profileRepository';
import { findRun } from '@/db/repositories/runRepository';
import { ensureWatchLinkState } from '@/storage/watchLinkStorage';
import type { SessionRun } from '@/types/run';
import type { WatchCompletion } from '@/types/watch';
import { recordCompletedRun } from '@/usecases/runs/recordCompletedRun';

import { createRequestContext, type Dependencies } from '../Dependencies';

/** Writes a completed run outside the quota, and its log. A repeat, or one from a deleted dataset, is ignored. */
export async function recordWatchCompletion(dependencies: Dependencies, completion: WatchCompletion): Promise<void> {
  const isRecorded = await dependencies.databaseQueue.write(async (database) => {
    const { datasetId } = ensureWatchLinkState(dependencies.keyValueStore);
    if (completion.datasetId !== datasetId || !(await findProfileFields(database))) return false;
    if (await findRun(database, completion.id)) return false;

    await recordCompletedRun(database, createRequestContext(dependencies), {
      run: toCompletedRun(completion),
      guided: false,
      completedAt: completion.completedAt,
    });
    return true;
  });
  // Refreshing after a repeat would schedule the next import, and so loop while the inbox cannot remove the message.
  if (isRecorded) dependencies.refreshDerivedData();
}

function toCompletedRun({ id, planId, title, steps, date, startedAt, completedAt }: WatchCompletion): SessionRun {
  return {
    id,
    planId,
    source: 'daily',
    variant: 'standard',
    title,
    steps,
    programDay: null,
    state: 'completed',
    stepIndex: steps.length,
    elapsedInStepSec: 0,
    countsTowardQuota: false,
    startedAt,
    startDate: date,
    lastOpenedDate: date,
    updatedAt: completedAt,
  };
}
