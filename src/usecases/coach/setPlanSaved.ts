import { findPlan, savePlan } from '@/db/repositories/planRepository';

import { commitChange, type Dependencies } from '../Dependencies';

/** A removed plan stays stored until a later launch deletes it, so the removal can be undone. */
export function setPlanSaved(dependencies: Dependencies, planId: string, savedForLater: boolean): Promise<void> {
  return commitChange(dependencies, async (database) => {
    const plan = await findPlan(database, planId);
    if (plan?.source === 'coach') await savePlan(database, { ...plan, savedForLater });
  });
}
