import type { SequenceEntry } from '@/catalog/sequenceEntries';
import { LEVELS, type Movement, type Phase } from '@/types/movement';
import type { PlanDraft } from '@/types/plan';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

import { calculateEntriesSec, composeMainPhase, composeSession, findBestAttempt } from './composition';
import { getCoverMovementId } from './coverMovements';
import { adjustDurations } from './durations';
import { canFillPhases } from './pool';
import { createSessionSpec, type SessionSpec } from './sessionSpec';
import { calculateMainIntensity, getLeadingFocus } from './sessionSummary';
import { listViolatedTeachingRules, TEACHING_RULES } from './teachingRules';
import { listFittingTitles, pickLeastRecentTitle } from './titles';
import type { PlanRequest } from './types';

const LIGHTER_TIME_SHARE = 0.8;
/** Lighter aims this far below the standard plan's mean main intensity. */
const LIGHTER_INTENSITY_DROP = 0.7;
/** For each unit of intensity above the standard plan's mean. */
const LIGHTER_EXCESS_INTENSITY_PENALTY = 5;
const LIGHTER_RETENTION_SCORE = 2;

const QUICKER_TIME_SHARE = 0.5;
/** The share of a Quicker session, with transitions, to which the warm-up and the cool-down each shrink. */
const QUICKER_OUTER_PHASE_SHARE = 0.22;
/** Exceeds every selection penalty, so another movement enters only where a hard constraint needs it. */
const QUICKER_RETENTION_SCORE = 50;
/** With each movement's intensity, these keep the characteristic steps, so that its title and cover still fit. */
const QUICKER_FOCUS_SCORE = 2;
const QUICKER_COVER_SCORE = 8;

type StandardPlan = Omit<PlanDraft, 'reason'>;

function containsMovement(plan: StandardPlan, movement: Movement, phase: Phase): boolean {
  return plan.steps.some((step) => step.movementId === movement.id && step.phase === phase);
}

function createLighterPlan(plan: StandardPlan, request: PlanRequest): PlanDraft | null {
  const level = LEVELS[Math.max(0, LEVELS.indexOf(request.profile.level) - 1)];
  const baseSpec = createSessionSpec({ ...request, profile: { ...request.profile, level } });
  const standardIntensity = calculateMainIntensity(plan.steps);
  const spec: SessionSpec = {
    ...baseSpec,
    targetSec: Math.round(plan.estMinutes * SEC_PER_MINUTE * LIGHTER_TIME_SHARE),
    targetIntensity: Math.min(baseSpec.targetIntensity, standardIntensity - LIGHTER_INTENSITY_DROP),
    isPriority: (movement) => baseSpec.isPriority(movement) && movement.intensity <= Math.round(standardIntensity),
    scoreMovement: (movement, phase) =>
      baseSpec.scoreMovement(movement, phase) +
      (containsMovement(plan, movement, phase) ? LIGHTER_RETENTION_SCORE : 0) -
      Math.max(0, movement.intensity - standardIntensity) * LIGHTER_EXCESS_INTENSITY_PENALTY,
  };

  // Being lighter outweighs all teaching rules together.
  const steps = composeSession(spec, (attempt) =>
    calculateMainIntensity(attempt) < standardIntensity ? 0 : TEACHING_RULES.length,
  );
  if (!steps) return null;
  const titles = listFittingTitles(steps, request.profile.goals);
  return {
    steps,
    estMinutes: Math.round(spec.targetSec / SEC_PER_MINUTE),
    title: titles.includes(plan.title) ? plan.title : pickLeastRecentTitle(titles, request, spec.random),
    reason:
      calculateMainIntensity(steps) < standardIntensity
        ? 'Gentler movements and a little less time. It all counts.'
        : 'A little less time on the mat. It all counts.',
  };
}

/** Returns the plan's entries of `phase`, shortened, or null when there is none or the pool excludes one. */
function shortenOuterPhase(plan: StandardPlan, phase: Phase, spec: SessionSpec): SequenceEntry[] | null {
  const entries: SequenceEntry[] = [];
  for (const step of plan.steps) {
    if (step.phase !== phase || step.side === 'right') continue;
    const movement = spec.pool[phase].find(({ id }) => id === step.movementId);
    if (!movement) return null;
    entries.push({ movement, phase, sec: step.sec });
  }
  const deltaSec = spec.targetSec * QUICKER_OUTER_PHASE_SHARE - calculateEntriesSec(entries);
  return entries.length > 0 ? adjustDurations(entries, phase, Math.min(0, deltaSec)) : null;
}

function createQuickerPlan(plan: StandardPlan, request: PlanRequest): PlanDraft | null {
  const leadingFocus = getLeadingFocus(plan.steps);
  const coverMovementId = getCoverMovementId(plan.steps);
  const spec: SessionSpec = {
    ...createSessionSpec(request),
    targetSec: Math.round(plan.estMinutes * SEC_PER_MINUTE * QUICKER_TIME_SHARE),
    scoreMovement: (movement, phase) =>
      (containsMovement(plan, movement, phase) ? QUICKER_RETENTION_SCORE : 0) +
      (movement.focus[0] === leadingFocus ? QUICKER_FOCUS_SCORE : 0) +
      (movement.id === coverMovementId ? QUICKER_COVER_SCORE : 0) +
      movement.intensity,
  };
  const warmUp = shortenOuterPhase(plan, 'warm_up', spec);
  const coolDown = shortenOuterPhase(plan, 'cool_down', spec);
  if (!warmUp || !coolDown || !canFillPhases(spec.pool)) return null;

  const steps = findBestAttempt(
    () => composeMainPhase(spec, warmUp, coolDown),
    (attempt) => listViolatedTeachingRules(attempt, spec.isPriority).filter((rule) => rule !== 'phase_shares').length,
  );
  if (!steps) return null;
  return {
    steps,
    estMinutes: Math.round(spec.targetSec / SEC_PER_MINUTE),
    title: plan.title,
    reason: 'Half the time, and you still warm up and cool down.',
  };
}

/** Derives a variant from the standard `plan`. Returns null when the pool cannot fill it. It is deterministic. */
export function createPlanVariant(
  plan: StandardPlan,
  variant: 'lighter' | 'quicker',
  request: PlanRequest,
): PlanDraft | null {
  return variant === 'lighter' ? createLighterPlan(plan, request) : createQuickerPlan(plan, request);
}
