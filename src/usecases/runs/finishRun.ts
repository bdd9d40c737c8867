import { findLogForRun } from '@/db/repositories/logRepository';
import { findUnfinishedRun, saveRun } from '@/db/repositories/runRepository';
import { listPlayedSteps } from '@/engines/player';
import type { RunProgress } from '@/types/run';

import { commitChange, createRequestContext, type Dependencies } from '../Dependencies';
import { recordCompletedRun } from './recordCompletedRun';

/** Ends a run that has reached its last step. A second call for the same run changes nothing. */
export function finishRun(
  dependencies: Dependencies,
  runId: string,
  progress: RunProgress,
): Promise<'completed' | 'abandoned'> {
  const context = createRequestContext(dependencies);

  return commitChange(dependencies, async (database) => {
    const storedRun = await findUnfinishedRun(database, runId);
    if (!storedRun) return (await findLogForRun(database, runId)) ? 'completed' : 'abandoned';

    const run = { ...storedRun, ...progress, updatedAt: context.now };
    if (listPlayedSteps(run.steps).length === 0) {
      await saveRun(database, { ...run, state: 'abandoned' });
      return 'abandoned';
    }
    await recordCompletedRun(database, context, { run, guided: true, completedAt: context.now });
    return 'completed';
  });
}
