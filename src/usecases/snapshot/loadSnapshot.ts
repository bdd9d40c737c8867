import { findProfile } from '@/db/repositories/profileRepository';
import { createEmptySnapshot, createSnapshot, SNAPSHOT_DAY_COUNT } from '@/engines/snapshot';
import type { Snapshot } from '@/types/snapshot';
import type { WatchLinkState } from '@/types/watch';
import { ensureDailyPlans } from '@/usecases/plans/dailyPlans';
import { loadNextSessionDate } from '@/usecases/runs/freeQuota';
import { loadStreakInput } from '@/usecases/streak/loadStreak';
import { addDaysToDate } from '@/utils/localDate';

import { createRequestContext, type Dependencies } from '../Dependencies';

/**
 * Stores the plans that the snapshot announces, so that Today later shows the same ones.
 * The work is split into short tasks on the database queue, and the queries of open screens run between them.
 */
export async function loadSnapshot(dependencies: Dependencies, linkState: WatchLinkState): Promise<Snapshot> {
  const context = createRequestContext(dependencies);
  const plans = await ensureDailyPlans(dependencies, addDaysToDate(context.today, SNAPSHOT_DAY_COUNT - 1));

  const input = await dependencies.databaseQueue.read(async (database) => {
    const profile = await findProfile(database);
    if (!profile) return null;
    return {
      ...(await loadStreakInput(database, context.today)),
      preferredDays: profile.preferredDays,
      nextSessionDate: await loadNextSessionDate(database, context),
      plans,
    };
  });
  return input ? createSnapshot(input, linkState) : createEmptySnapshot(linkState);
}
