import { findLogForRun, listLogsFrom } from '@/db/repositories/logRepository';
import { listMilestones } from '@/db/repositories/milestoneRepository';
import { findRun } from '@/db/repositories/runRepository';
import type { LocalDate } from '@/types/common';
import type { WorkoutLog } from '@/types/log';
import type { MilestoneKind } from '@/types/milestone';
import type { SessionRun } from '@/types/run';
import { loadStreak } from '@/usecases/streak/loadStreak';
import { addDaysToDate } from '@/utils/localDate';

import { createRequestContext, type Dependencies } from '../Dependencies';
import { loadNextSessionDate } from './freeQuota';

export interface RunSummary {
  run: SessionRun;
  log: WorkoutLog;
  streak: number;
  earnedMilestones: MilestoneKind[];
  nextSessionDate: LocalDate;
}

/** Returns null when the run has no log. */
export function loadRunSummary(dependencies: Dependencies, runId: string): Promise<RunSummary | null> {
  const context = createRequestContext(dependencies);

  return dependencies.databaseQueue.read(async (database) => {
    const run = await findRun(database, runId);
    const log = await findLogForRun(database, runId);
    if (!run || !log) return null;

    const milestones = await listMilestones(database);
    // A session that crosses midnight counts for the evening before, and leaves today's to be done.
    const isTodayLogged = (await listLogsFrom(database, context.today)).length > 0;
    const afterDate = addDaysToDate(context.today, isTodayLogged ? 0 : -1);
    return {
      run,
      log,
      streak: await loadStreak(database, context.today),
      earnedMilestones: milestones.filter((milestone) => milestone.runId === runId).map(({ kind }) => kind),
      nextSessionDate: await loadNextSessionDate(database, context, afterDate),
    };
  });
}
