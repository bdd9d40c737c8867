import { findMovement } from '@/catalog';
import type { Database } from '@/db/Database';
import { replaceExcludedSteps } from '@/engines/plan';
import { replaceRemainingSteps } from '@/engines/player';
import type { SessionPlan } from '@/types/plan';
import type { SessionRun } from '@/types/run';

import type { RequestContext } from '../Dependencies';
import { loadPlanConstraints } from '../plans/loadPlanConstraints';

type Replacement = ReturnType<typeof replaceExcludedSteps>;

export interface AdaptedRun {
  run: SessionRun;
  changes: Replacement['changes'];
}

/** Applies the current cautions, hidden movements and catalog to the steps that `run` has not played yet. */
export async function applyExclusions(
  database: Database,
  context: RequestContext,
  run: SessionRun,
): Promise<AdaptedRun> {
  const constraints = await loadPlanConstraints(database, context);
  const { steps, changes } =
    run.source === 'routine'
      ? dropUnknownSteps(run)
      : replaceExcludedSteps({ steps: run.steps, firstEditableIndex: run.stepIndex, constraints });

  return { run: { ...run, ...replaceRemainingSteps(run, steps) }, changes };
}

/** Returns `plan` with the steps that a new run of it would play. */
export async function applyPlanExclusions(
  database: Database,
  context: RequestContext,
  plan: SessionPlan,
): Promise<SessionPlan> {
  const constraints = await loadPlanConstraints(database, context);
  return { ...plan, steps: replaceExcludedSteps({ steps: plan.steps, firstEditableIndex: 0, constraints }).steps };
}

/** A routine plays as its author wrote it, except for movements that have left the catalog. */
function dropUnknownSteps({ steps, stepIndex }: SessionRun): Replacement {
  const unknownSteps = steps.slice(stepIndex).filter((step) => !findMovement(step.movementId));
  const unknownIds = new Set(unknownSteps.map((step) => step.movementId));
  return {
    steps: steps.filter((step) => !unknownSteps.includes(step)),
    changes: [...unknownIds].map((movementId) => ({ movementId, replacementId: null })),
  };
}
