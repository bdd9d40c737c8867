import type { Database } from '@/db/Database';
import { getLogTotals, listLogsForPlan, saveLog } from '@/db/repositories/logRepository';
import { listMilestones, saveMilestones } from '@/db/repositories/milestoneRepository';
import { deleteDailyPlansAfter } from '@/db/repositories/planRepository';
import { saveRun } from '@/db/repositories/runRepository';
import { findNewestWeightEntry } from '@/db/repositories/weightRepository';
import { listSessionStyles } from '@/engines/plan';
import { calculateActiveMinutes, listPlayedSteps } from '@/engines/player';
import { calculateKcal, calculateStreakContaining, listReachedMilestones } from '@/engines/progress';
import { createRecordId } from '@/services/randomValues';
import type { WorkoutLog } from '@/types/log';
import type { SessionRun } from '@/types/run';
import { loadStreakInput } from '@/usecases/streak/loadStreak';

import type { RequestContext } from '../Dependencies';
import { advanceEnrollment } from './programProgress';

interface Completion {
  run: SessionRun;
  /** False when the watch finished the run. */
  guided: boolean;
  completedAt: number;
}

/**
 * Writes the run, its log, the milestones and the program day. The caller provides the transaction.
 * A plan finished on both devices has one log: the phone's figures, on the date of the first completion.
 */
export async function recordCompletedRun(
  database: Database,
  context: RequestContext,
  { run, guided, completedAt }: Completion,
): Promise<void> {
  await saveRun(database, { ...run, state: 'completed' });

  const logsOfPlan = await listLogsForPlan(database, run.planId);
  if (!guided && logsOfPlan.length > 0) return;
  const watchLog = logsOfPlan.find((log) => !log.guided);

  const playedSteps = listPlayedSteps(run.steps);
  const weightEntry = await findNewestWeightEntry(database);
  const log = {
    id: watchLog?.id ?? createRecordId(),
    runId: run.id,
    date: watchLog?.date ?? run.lastOpenedDate,
    completedAt,
    activeMinutes: calculateActiveMinutes(playedSteps),
    kcalEstimate: calculateKcal(playedSteps, weightEntry?.valueKg ?? null),
    styles: listSessionStyles(playedSteps),
    guided,
    feedback: null,
  };

  await saveLog(database, log);
  await awardMilestones(database, context, log);
  if (run.programDay) await advanceEnrollment(database, run.programDay);
  await deleteDailyPlansAfter(database, context.today);
}

async function awardMilestones(database: Database, { now, today }: RequestContext, log: WorkoutLog): Promise<void> {
  // A completion from the watch can arrive after its streak has ended.
  const streak = calculateStreakContaining(await loadStreakInput(database, today), log.date);
  const totals = { ...(await getLogTotals(database)), streak };
  const earnedKinds = (await listMilestones(database)).map((milestone) => milestone.kind);
  const newKinds = listReachedMilestones(totals).filter((kind) => !earnedKinds.includes(kind));
  await saveMilestones(
    database,
    newKinds.map((kind) => ({ id: createRecordId(), kind, earnedAt: now, runId: log.runId })),
  );
}
