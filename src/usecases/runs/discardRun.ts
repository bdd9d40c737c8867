import { findUnfinishedRun, saveRun } from '@/db/repositories/runRepository';

import { commitChange, type Dependencies } from '../Dependencies';

/** The abandoned run stays stored, so it still counts toward the free quota. */
export function discardRun(dependencies: Dependencies, runId: string): Promise<void> {
  const updatedAt = dependencies.clock.getNow();
  return commitChange(dependencies, async (database) => {
    const run = await findUnfinishedRun(database, runId);
    if (run) await saveRun(database, { ...run, state: 'abandoned', updatedAt });
  });
}
