import { deleteUnsavedPlansBefore } from '@/db/repositories/planRepository';
import { markPausedRunsInProgress } from '@/db/repositories/runRepository';
import { addDaysToDate } from '@/utils/localDate';

import { createRequestContext, type Dependencies } from './Dependencies';
import { abandonExpiredRuns } from './runs/runExpiry';

export function cleanUpAtLaunch(dependencies: Dependencies): Promise<void> {
  const { now, today } = createRequestContext(dependencies);
  return dependencies.databaseQueue.write(async (database) => {
    await markPausedRunsInProgress(database);
    await abandonExpiredRuns(database, now);
    // Yesterday's plan stays, because travel to the west can make that date today again.
    await deleteUnsavedPlansBefore(database, addDaysToDate(today, -1));
  });
}
