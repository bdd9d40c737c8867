import type { Database } from '@/db/Database';
import { abandonRunsStartedBefore, listUnfinishedRuns } from '@/db/repositories/runRepository';
import type { SessionRun } from '@/types/run';
import { MS_PER_DAY } from '@/utils/timeUnits';

const MAX_RUN_AGE_MS = 7 * MS_PER_DAY;

export function abandonExpiredRuns(database: Database, now: number): Promise<void> {
  return abandonRunsStartedBefore(database, now - MAX_RUN_AGE_MS);
}

/** Returns the unfinished runs that have not expired, newest first. It writes nothing, so a run in play can finish. */
export async function listResumableRuns(database: Database, now: number): Promise<SessionRun[]> {
  const runs = await listUnfinishedRuns(database);
  return runs.filter((run) => run.startedAt >= now - MAX_RUN_AGE_MS);
}
