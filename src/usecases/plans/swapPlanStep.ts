import { findPlan, savePlan } from '@/db/repositories/planRepository';
import { swapStep } from '@/engines/plan';
import { applyPlanExclusions } from '@/usecases/runs/applyExclusions';

import { commitChange, type Dependencies, createRequestContext } from '../Dependencies';
import { loadPlanConstraints } from './loadPlanConstraints';

interface SwapRequest {
  planId: string;
  /** An index into the steps of `loadPlanPreview`. */
  stepIndex: number;
  movementId: string;
}

export function swapPlanStep(
  dependencies: Dependencies,
  { planId, stepIndex, movementId }: SwapRequest,
): Promise<'swapped' | 'unavailable'> {
  const context = createRequestContext(dependencies);

  return commitChange(dependencies, async (database) => {
    const storedPlan = await findPlan(database, planId);
    if (!storedPlan) return 'unavailable';

    const plan = await applyPlanExclusions(database, context, storedPlan);
    const constraints = await loadPlanConstraints(database, context);
    const steps = swapStep({ steps: plan.steps, stepIndex, firstEditableIndex: 0, constraints, movementId });
    if (!steps) return 'unavailable';
    await savePlan(database, { ...plan, steps });
    return 'swapped';
  });
}
