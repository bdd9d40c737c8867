import { deleteLog } from '@/db/repositories/historyRepository';
import { deleteDailyPlansAfter } from '@/db/repositories/planRepository';

import { commitChange, createRequestContext, type Dependencies } from '../Dependencies';

/** Deletes the log alone. Its run still counts toward the free quota, and its milestones stay earned. */
export function deleteHistoryEntry(dependencies: Dependencies, logId: string): Promise<void> {
  const { today } = createRequestContext(dependencies);

  return commitChange(dependencies, async (database) => {
    await deleteLog(database, logId);
    // The plans of coming days were balanced against the deleted log.
    await deleteDailyPlansAfter(database, today);
  });
}
