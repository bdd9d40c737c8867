import { expandEntries, type SequenceEntry } from '@/catalog/sequenceEntries';
import type { Step } from '@/types/plan';

import { listCandidates } from './candidates';
import { adjustDurations, ADJUSTMENT_PRECISION_SEC } from './durations';
import { orderCoolDown, orderMain, orderWarmUp } from './ordering';
import { canFillPhases } from './pool';
import { selectCandidates } from './selection';
import { sequenceEntries } from './sequencing';
import type { SessionSpec } from './sessionSpec';
import { countPacingFlaws, listViolatedTeachingRules } from './teachingRules';
import { calculateTotalSec } from './timing';

/** Shares of the target length, with transitions. Each is near the middle of its teaching range. */
const PHASE_SHARES = { warm_up: 0.17, cool_down: 0.155 };
const MAX_ATTEMPT_COUNT = 10;
/** A pacing flaw weighs less than a violated teaching rule, which costs 1. */
const PACING_FLAW_COST = 0.4;

export function calculateEntriesSec(entries: readonly SequenceEntry[]): number {
  return calculateTotalSec(expandEntries(entries));
}

function composeOuterPhase(
  spec: SessionSpec,
  phase: 'warm_up' | 'cool_down',
  warmUp?: SequenceEntry[],
): SequenceEntry[] {
  const candidates = listCandidates(spec, phase);
  const budgetSec = spec.targetSec * PHASE_SHARES[phase];
  const selection = selectCandidates({ candidates, budgetSec, warmUp });
  const orderedSelection = phase === 'warm_up' ? orderWarmUp(selection) : orderCoolDown(selection);
  const entries = sequenceEntries({ orderedSelection, candidates });
  return adjustDurations(entries, phase, budgetSec - calculateEntriesSec(entries));
}

/** Fills the time between `warmUp` and `coolDown`. Returns the whole session, or null if it misses `targetSec`. */
export function composeMainPhase(spec: SessionSpec, warmUp: SequenceEntry[], coolDown: SequenceEntry[]): Step[] | null {
  const centerSec = spec.targetSec - ADJUSTMENT_PRECISION_SEC;
  const candidates = listCandidates(spec, 'main');
  const budgetSec = centerSec - calculateEntriesSec(warmUp) - calculateEntriesSec(coolDown);
  const selection = selectCandidates({ candidates, budgetSec, warmUp, coolDown });
  const orderedSelection = orderMain(selection, warmUp, coolDown);
  const entries = sequenceEntries({ orderedSelection, candidates, preceding: warmUp, following: coolDown });
  const steps = expandEntries(adjustDurations(entries, 'main', centerSec - calculateEntriesSec(entries)));
  return Math.abs(calculateTotalSec(steps) - centerSec) <= ADJUSTMENT_PRECISION_SEC ? steps : null;
}

/** Returns the first result of `compose` whose cost is 0, or else the cheapest of a bounded number of attempts. */
export function findBestAttempt(compose: () => Step[] | null, getCost: (steps: Step[]) => number): Step[] | null {
  let bestSteps: Step[] | null = null;
  let lowestCost = Infinity;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT && lowestCost > 0; attemptIndex++) {
    const steps = compose();
    const cost = steps ? getCost(steps) : Infinity;
    if (cost < lowestCost) {
      bestSteps = steps;
      lowestCost = cost;
    }
  }
  return bestSteps;
}

/** Every attempt keeps the hard constraints. Further attempts only serve the teaching rules and `getExtraCost`. */
export function composeSession(spec: SessionSpec, getExtraCost: (steps: Step[]) => number = () => 0): Step[] | null {
  if (!canFillPhases(spec.pool)) return null;
  return findBestAttempt(
    () => {
      const warmUp = composeOuterPhase(spec, 'warm_up');
      return composeMainPhase(spec, warmUp, composeOuterPhase(spec, 'cool_down', warmUp));
    },
    (steps) =>
      listViolatedTeachingRules(steps, spec.isPriority).length +
      countPacingFlaws(steps) * PACING_FLAW_COST +
      getExtraCost(steps),
  );
}
