import { findUnfinishedRun, saveRun } from '@/db/repositories/runRepository';
import type { RunProgress } from '@/types/run';

import type { Dependencies } from '../Dependencies';

/** Runs every few seconds, so it refreshes no derived data. It never revives a finished run. */
export function saveRunProgress(
  dependencies: Dependencies,
  runId: string,
  progress: RunProgress,
  state: 'in_progress' | 'paused',
): Promise<void> {
  const updatedAt = dependencies.clock.getNow();
  return dependencies.databaseQueue.write(async (database) => {
    const run = await findUnfinishedRun(database, runId);
    if (run) await saveRun(database, { ...run, ...progress, state, updatedAt });
  });
}

export async function exitRun(dependencies: Dependencies, runId: string, progress: RunProgress): Promise<void> {
  await saveRunProgress(dependencies, runId, progress, 'in_progress');
  dependencies.refreshDerivedData();
}
