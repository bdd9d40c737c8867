import { findUnfinishedRun, saveRun } from '@/db/repositories/runRepository';

import { createRequestContext, type Dependencies } from '../Dependencies';
import { type AdaptedRun, applyExclusions } from './applyExclusions';
import { abandonExpiredRuns } from './runExpiry';

export type OpenRunResult =
  ({ status: 'opened' } & AdaptedRun) | { status: 'no_playable_steps' } | { status: 'not_found' };

/** Prepares an unfinished run for the Player. It never creates a run, so a deep link cannot bypass the quota. */
export function openRun(dependencies: Dependencies, runId: string): Promise<OpenRunResult> {
  const context = createRequestContext(dependencies);

  return dependencies.databaseQueue.write(async (database): Promise<OpenRunResult> => {
    await abandonExpiredRuns(database, context.now);
    const storedRun = await findUnfinishedRun(database, runId);
    if (!storedRun) return { status: 'not_found' };

    const { run: playableRun, changes } = await applyExclusions(database, context, storedRun);
    if (playableRun.steps.length === 0) return { status: 'no_playable_steps' };

    const run = {
      ...playableRun,
      state: 'in_progress' as const,
      lastOpenedDate: context.today,
      updatedAt: context.now,
    };
    // A run that has just started is already stored as it is, and a second write would delay its first video frame.
    const isUnchanged =
      changes.length === 0 && storedRun.state === run.state && storedRun.lastOpenedDate === run.lastOpenedDate;
    if (!isUnchanged) await saveRun(database, run);
    return { status: 'opened', run, changes };
  });
}
