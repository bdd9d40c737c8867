import { saveRun } from '@/db/repositories/runRepository';
import { createRunProgress } from '@/engines/player';
import { createRecordId } from '@/services/randomValues';
import type { PaywallReason } from '@/types/entitlement';
import type { SessionRun } from '@/types/run';

import { commitChange, createRequestContext, type Dependencies, type RequestContext } from '../Dependencies';
import { applyExclusions } from './applyExclusions';
import { loadRemainingFreeRuns } from './freeQuota';
import { activateEnrollment } from './programProgress';
import { type ResolvedPlan, resolveRunSource, type RunSource } from './resolveRunSource';
import { listResumableRuns } from './runExpiry';

type StartRunResult =
  | { status: 'started'; runId: string }
  | { status: 'quota_exhausted' }
  | { status: 'premium_required'; reason: PaywallReason }
  /** Cautions and hidden movements leave nothing to play. */
  | { status: 'no_playable_steps' }
  | { status: 'not_found' };

/** Starts a run of `source`, or returns the unfinished run of the same plan. Every session starts here. */
export function startRun(dependencies: Dependencies, source: RunSource): Promise<StartRunResult> {
  const context = createRequestContext(dependencies);

  return commitChange(dependencies, async (database): Promise<StartRunResult> => {
    const plan = await resolveRunSource(database, context, source);
    if (!plan) return { status: source.kind === 'daily' ? 'no_playable_steps' : 'not_found' };

    const unfinishedRun = (await listResumableRuns(database, context.now)).find((run) => run.planId === plan.id);
    if (!unfinishedRun && !context.entitlement.premiumActive) {
      if (plan.paywallReason) return { status: 'premium_required', reason: plan.paywallReason };
      if ((await loadRemainingFreeRuns(database, context)) === 0) return { status: 'quota_exhausted' };
    }

    const run = unfinishedRun ? applyVariant(unfinishedRun, plan) : createRun(plan, source, context);
    const { run: playableRun } = await applyExclusions(database, context, run);
    if (playableRun.steps.length === 0) return { status: 'no_playable_steps' };

    // `run` is stored without the exclusions, so that openRun applies them and can tell the user.
    await saveRun(database, run);
    if (run.programDay) await activateEnrollment(database, run.programDay, context.now);
    return { status: 'started', runId: run.id };
  });
}

/** Restarts `run` with the steps of `plan` if the user has chosen another variant. */
function applyVariant(run: SessionRun, { variant, title, steps }: ResolvedPlan): SessionRun {
  return run.variant === variant ? run : { ...run, ...createRunProgress(steps), variant, title };
}

function createRun(plan: ResolvedPlan, source: RunSource, { now, today, entitlement }: RequestContext): SessionRun {
  return {
    ...createRunProgress(plan.steps),
    id: createRecordId(),
    planId: plan.id,
    source: source.kind,
    variant: plan.variant,
    title: plan.title,
    programDay: source.kind === 'program' ? { programId: source.programId, dayNumber: source.dayNumber } : null,
    state: 'in_progress',
    countsTowardQuota: !entitlement.premiumActive,
    startedAt: now,
    startDate: today,
    lastOpenedDate: today,
    updatedAt: now,
  };
}
