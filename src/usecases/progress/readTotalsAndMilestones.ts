import type { Database } from '@/db/Database';
import { getLogTotals } from '@/db/repositories/logRepository';
import { listMilestones } from '@/db/repositories/milestoneRepository';
import { listMilestoneProgress, type MilestoneProgress, type ProgressTotals } from '@/engines/progress';
import type { LocalDate } from '@/types/common';

import { loadStreak } from '../streak/loadStreak';

export interface TotalsAndMilestones {
  totals: ProgressTotals;
  milestones: MilestoneProgress[];
}

export async function readTotalsAndMilestones(database: Database, today: LocalDate): Promise<TotalsAndMilestones> {
  const totals = { ...(await getLogTotals(database)), streak: await loadStreak(database, today) };
  const earnedKinds = (await listMilestones(database)).map(({ kind }) => kind);
  return { totals, milestones: listMilestoneProgress(totals, earnedKinds) };
}
