import { findProgram } from '@/catalog';
import type { Database } from '@/db/Database';
import { findEnrollment } from '@/db/repositories/enrollmentRepository';
import { findPlan } from '@/db/repositories/planRepository';
import { findRoutine } from '@/db/repositories/routineRepository';
import { hasLockedStep, isLocked } from '@/engines/access';
import type { PaywallReason } from '@/types/entitlement';
import type { SessionPlan } from '@/types/plan';
import { ensureDailyPlan } from '@/usecases/plans/dailyPlans';

import type { RequestContext } from '../Dependencies';

/** What the user asks to play. */
export type RunSource =
  | { kind: 'daily' }
  | { kind: 'coach'; planId: string }
  | { kind: 'program'; programId: string; dayNumber: number }
  | { kind: 'routine'; routineId: string };

export interface ResolvedPlan extends Pick<SessionPlan, 'id' | 'title' | 'variant' | 'steps'> {
  /** Set when starting a new run of this plan needs Premium that the user lacks. */
  paywallReason: PaywallReason | null;
}

/** Returns null when `source` names nothing that can be played now. */
export async function resolveRunSource(
  database: Database,
  context: RequestContext,
  source: RunSource,
): Promise<ResolvedPlan | null> {
  const { premiumActive } = context.entitlement;

  switch (source.kind) {
    case 'daily': {
      // A start cannot wait for the store, so the plan must match the entitlement as it stands.
      const settledContext = { ...context, entitlement: { ...context.entitlement, checkPending: false } };
      const plan = await ensureDailyPlan(database, settledContext, context.today);
      return plan && resolveStoredPlan(plan, premiumActive);
    }
    case 'coach': {
      const plan = await findPlan(database, source.planId);
      return plan?.source === 'coach' ? resolveStoredPlan(plan, premiumActive) : null;
    }
    case 'program': {
      const program = findProgram(source.programId);
      const day = program?.days.find(({ dayNumber }) => dayNumber === source.dayNumber);
      const currentDay = (await findEnrollment(database, source.programId))?.currentDay ?? 1;
      if (!program || !day || day.dayNumber > currentDay) return null;
      return {
        id: `program-${program.id}-${day.dayNumber}`,
        title: day.title,
        variant: 'standard',
        steps: day.steps,
        paywallReason: isLocked(program, premiumActive) ? 'program' : null,
      };
    }
    case 'routine': {
      const routine = await findRoutine(database, source.routineId);
      if (!routine) return null;
      return {
        // Each edit is a new plan, so Play never resumes a run of the routine's earlier steps.
        id: `routine-${routine.id}-${routine.updatedAt}`,
        title: routine.name,
        variant: 'standard',
        steps: routine.steps,
        paywallReason: premiumActive ? null : 'routine',
      };
    }
  }
}

function resolveStoredPlan(plan: SessionPlan, premiumActive: boolean): ResolvedPlan {
  return { ...plan, paywallReason: hasLockedStep(plan.steps, premiumActive) ? 'movement' : null };
}
