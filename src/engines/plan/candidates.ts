import type { SequenceEntry } from '@/catalog/sequenceEntries';
import type { Movement, Phase, Position } from '@/types/movement';
import { sumBy } from '@/utils/sumBy';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

import { roundStepSec } from './durations';
import { isClosingMovement, isDeepStretch } from './repertoire';
import type { SessionSpec } from './sessionSpec';
import { countSides, loadsWrists, STRENUOUS_INTENSITY } from './stepRules';
import { SAME_POSITION_TRANSITION_SEC } from './timing';

const RANDOM_SCORE_RANGE = 2.5;
/** For each unit between a movement's intensity and the phase's target. */
const INTENSITY_PENALTY = 2;
const OUTER_PHASE_INTENSITIES = { warm_up: 1.1, cool_down: 1 };

/** A class opens standing, seated or on the back, and closes on the floor. */
const POSITION_PENALTIES: Record<Phase, Partial<Record<Position, number>>> = {
  warm_up: { prone: 3, side_lying: 3, kneeling: 1 },
  main: {},
  cool_down: { standing: 10, prone: 1 },
};

/** Rest and held stretches belong in the cool-down, and are filler elsewhere. */
const CLOSING_MOVEMENT_SCORES: Record<Phase, number> = { warm_up: -2, main: -3.5, cool_down: 3.5 };
const DEEP_STRETCH_SCORES: Record<Phase, number> = { warm_up: 0, main: -0.5, cool_down: 2.5 };
const COOL_DOWN_FLEXIBILITY_SCORE = 1.5;

/** Steps grow with the session, so that a long one is unhurried and not merely a longer list. */
const BASE_TARGET_SEC = 600;
const STEP_GROWTH_PER_MINUTE = 0.012;
/** A pool that is shorter than the session gets longer steps, and so fewer rounds. */
const MAX_SMALL_POOL_FACTOR = 1.5;

/** Short enough for three or four steps to fit in one wrist-loading run. */
const MAX_WRIST_STEP_SEC = 40;
const MAX_WRIST_SIDE_SEC = 30;

export interface Candidate extends SequenceEntry {
  score: number;
  /** The time that the entry adds to a session: all sides, with their shortest transitions. */
  costSec: number;
  wristSec: number;
  isPriority: boolean;
}

/** Returns the factor on the usual length of a step that is not demanding. */
function getLengthFactor({ targetSec, pool }: SessionSpec): number {
  const extraMinutes = Math.max(0, targetSec - BASE_TARGET_SEC) / SEC_PER_MINUTE;
  const poolSec = sumBy(pool.main, (movement) => movement.defaultSec * countSides(movement));
  return Math.max(1 + extraMinutes * STEP_GROWTH_PER_MINUTE, Math.min(targetSec / poolSec, MAX_SMALL_POOL_FACTOR));
}

function getPreferredSec(movement: Movement, spec: SessionSpec, lengthFactor: number): number {
  if (loadsWrists(movement)) {
    return Math.min(movement.defaultSec, movement.unilateral ? MAX_WRIST_SIDE_SEC : MAX_WRIST_STEP_SEC);
  }
  const isDemanding = movement.intensity >= STRENUOUS_INTENSITY || movement.intensity > spec.targetIntensity;
  // An unsupported head tires long before the core does.
  return movement.defaultSec * (isDemanding || movement.loadedAreas.includes('neck') ? 1 : lengthFactor);
}

function scorePhaseFit(movement: Movement, phase: Phase): number {
  if (isClosingMovement(movement)) return CLOSING_MOVEMENT_SCORES[phase];
  if (isDeepStretch(movement)) return DEEP_STRETCH_SCORES[phase];
  return phase === 'cool_down' && movement.goals.includes('flexibility') ? COOL_DOWN_FLEXIBILITY_SCORE : 0;
}

/** Scores the pool of `phase`. Each call draws new random offsets. */
export function listCandidates(spec: SessionSpec, phase: Phase): Candidate[] {
  const targetIntensity = phase === 'main' ? spec.targetIntensity : OUTER_PHASE_INTENSITIES[phase];
  const lengthFactor = getLengthFactor(spec);
  return spec.pool[phase].map((movement) => {
    const sec = roundStepSec(getPreferredSec(movement, spec, lengthFactor), movement);
    const score =
      spec.scoreMovement(movement, phase) +
      scorePhaseFit(movement, phase) +
      spec.random() * RANDOM_SCORE_RANGE -
      Math.abs(movement.intensity - targetIntensity) * INTENSITY_PENALTY -
      (POSITION_PENALTIES[phase][movement.position] ?? 0);
    return {
      movement,
      phase,
      sec,
      score,
      costSec: (sec + SAME_POSITION_TRANSITION_SEC) * countSides(movement),
      wristSec: loadsWrists(movement) ? sec * countSides(movement) : 0,
      isPriority: phase === 'main' && spec.isPriority(movement),
    };
  });
}
