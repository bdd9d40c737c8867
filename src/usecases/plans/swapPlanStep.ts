import { findPlan, savePlan } from '@/db/repositories/planRepository';
import { getProfile } from '@/db/repositories/profileRepository';
import { swapStep } from '@/engines/plan';

import { commitChange, type Dependencies } from '../Dependencies';

interface SwapRequest {
  planId: string;
  stepIndex: number;
  movementId: string;
}

export function swapPlanStep(
  dependencies: Dependencies,
  { planId, stepIndex, movementId }: SwapRequest,
): Promise<'swapped' | 'unavailable'> {
  const { premiumActive } = dependencies.getEntitlement();

  return commitChange(dependencies, async (database) => {
    const plan = await findPlan(database, planId);
    if (!plan) return 'unavailable';

    const constraints = { profile: await getProfile(database), premiumActive };
    const steps = swapStep({ steps: plan.steps, stepIndex, firstEditableIndex: 0, constraints, movementId });
    if (!steps) return 'unavailable';
    await savePlan(database, { ...plan, steps });
    return 'swapped';
  });
}
