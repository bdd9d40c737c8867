import { findLogForRun, saveLog } from '@/db/repositories/logRepository';
import { deleteDailyPlansAfter } from '@/db/repositories/planRepository';
import type { Feedback } from '@/types/log';

import { commitChange, createRequestContext, type Dependencies } from '../Dependencies';

/** Stores the answer, and drops the plans of coming days so that they are generated again with it. */
export function submitFeedback(dependencies: Dependencies, runId: string, feedback: Feedback): Promise<void> {
  const { today } = createRequestContext(dependencies);
  return commitChange(dependencies, async (database) => {
    const log = await findLogForRun(database, runId);
    if (!log) return;
    await saveLog(database, { ...log, feedback });
    await deleteDailyPlansAfter(database, today);
  });
}
