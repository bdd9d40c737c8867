import { countRemainingRerolls } from '@/engines/coach';
import type { CoachFilters } from '@/types/coach';
import type { SessionPlan } from '@/types/plan';
import { listResumableRuns } from '@/usecases/runs/runExpiry';

import { createRequestContext, type Dependencies } from '../Dependencies';
import { ensureSuggestion, loadCoachScope } from './currentSuggestion';

export interface CoachOverview {
  /** Null when no session satisfies the filters and the profile. */
  plan: SessionPlan | null;
  isStarted: boolean;
  filters: CoachFilters;
  /** Null when there is no limit. */
  remainingRerollCount: number | null;
}

export function loadCoachOverview(dependencies: Dependencies): Promise<CoachOverview> {
  const context = createRequestContext(dependencies);
  return dependencies.databaseQueue.write(async (database) => {
    const scope = await loadCoachScope(database, dependencies.keyValueStore, context);
    const plan = (await ensureSuggestion(scope))?.draft ?? null;
    const runs = await listResumableRuns(database, context.now);
    return {
      plan,
      isStarted: runs.some((run) => run.planId === plan?.id),
      filters: scope.filters,
      remainingRerollCount: countRemainingRerolls(scope.rerollCount, context.entitlement.premiumActive),
    };
  });
}
