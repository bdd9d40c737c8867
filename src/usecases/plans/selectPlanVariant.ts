import { findPlan, savePlan } from '@/db/repositories/planRepository';
import { createPlanVariant } from '@/engines/plan';
import { type PlanDraft, planDraftSchema, type PlanVariant, type SessionPlan } from '@/types/plan';

import { commitChange, createRequestContext, type Dependencies } from '../Dependencies';
import { loadPlanRequest } from './loadPlanRequest';

export function getStandardDraft(plan: SessionPlan): PlanDraft {
  return plan.standardDraft ?? planDraftSchema.parse(plan);
}

export function selectPlanVariant(
  dependencies: Dependencies,
  planId: string,
  variant: PlanVariant,
): Promise<'selected' | 'unavailable'> {
  const context = createRequestContext(dependencies);

  return commitChange(dependencies, async (database) => {
    const plan = await findPlan(database, planId);
    if (!plan) return 'unavailable';

    const standardDraft = getStandardDraft(plan);
    if (variant === 'standard') {
      await savePlan(database, { ...plan, ...standardDraft, variant, standardDraft: null });
      return 'selected';
    }

    const variantDraft = createPlanVariant(standardDraft, variant, await loadPlanRequest(database, context, plan.date));
    if (!variantDraft) return 'unavailable';
    await savePlan(database, { ...plan, ...variantDraft, variant, standardDraft });
    return 'selected';
  });
}
