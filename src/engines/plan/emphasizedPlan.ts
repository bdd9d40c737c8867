import type { FocusArea, Goal, Movement, Style } from '@/types/movement';
import type { PlanDraft, SessionIntensity, Step } from '@/types/plan';
import { clamp } from '@/utils/clamp';
import { createRandom } from '@/utils/seededRandom';
import { SEC_PER_MINUTE } from '@/utils/timeUnits';

import { composeSession } from './composition';
import { createSessionSpec, type SessionSpec } from './sessionSpec';
import { calculateMainShare, getSessionIntensity, listKeyFocusAreas } from './sessionSummary';
import { TEACHING_RULES } from './teachingRules';
import { listFittingTitles, listSubjectTitles, pickLeastRecentTitle } from './titles';
import type { PlanRequest } from './types';

/** The share of the main time that an emphasized style, goal or focus area must get. */
const MIN_SUBJECT_SHARE = 0.4;

const SUBJECT_SCORE = 5;
const PRIMARY_FOCUS_SCORE = 3;
const PROFILE_GOAL_SCORE = 1.5;
/** For each unit of a main movement's intensity outside the range. */
const OUT_OF_RANGE_PENALTY = 9;

/** The movement intensities that suit each session intensity, and the bounds of its target. */
const INTENSITY_RANGES: Record<SessionIntensity, { min: number; max: number; minTarget: number; maxTarget: number }> = {
  gentle: { min: 1, max: 2, minTarget: 1.6, maxTarget: 1.6 },
  moderate: { min: 2, max: 3, minTarget: 2.45, maxTarget: 2.55 },
  energetic: { min: 3, max: 5, minTarget: 3.4, maxTarget: 5 },
};

/** What a session must be about. Every field that is set must hold. */
export interface PlanEmphasis {
  minutes: number;
  style?: Style;
  goal?: Goal;
  focus?: FocusArea;
  intensity?: SessionIntensity;
}

type MovementPredicate = (movement: Movement) => boolean;

function listSubjects({ style, goal, focus }: PlanEmphasis): MovementPredicate[] {
  const subjects: MovementPredicate[] = [];
  if (focus) subjects.push((movement) => listKeyFocusAreas(movement).includes(focus));
  if (style) subjects.push((movement) => movement.style === style);
  if (goal) subjects.push((movement) => movement.goals.includes(goal));
  return subjects;
}

function applyEmphasis(baseSpec: SessionSpec, emphasis: PlanEmphasis): SessionSpec {
  const subjects = listSubjects(emphasis);
  const range = emphasis.intensity && INTENSITY_RANGES[emphasis.intensity];
  const getRangeDistance = ({ intensity }: Movement) =>
    range ? Math.max(0, range.min - intensity, intensity - range.max) : 0;
  return {
    ...baseSpec,
    targetSec: emphasis.minutes * SEC_PER_MINUTE,
    targetIntensity: range
      ? clamp(baseSpec.targetIntensity, range.minTarget, range.maxTarget)
      : baseSpec.targetIntensity,
    isPriority: subjects[0] ?? (range ? (movement) => getRangeDistance(movement) === 0 : baseSpec.isPriority),
    scoreMovement: (movement, phase) => {
      const baseScore = baseSpec.scoreMovement(movement, phase);
      if (phase !== 'main') return baseScore;
      return (
        baseScore +
        subjects.filter((matches) => matches(movement)).length * SUBJECT_SCORE +
        (movement.focus[0] === emphasis.focus ? PRIMARY_FOCUS_SCORE : 0) +
        (!emphasis.goal && baseSpec.isPriority(movement) ? PROFILE_GOAL_SCORE : 0) -
        getRangeDistance(movement) * OUT_OF_RANGE_PENALTY
      );
    },
  };
}

/**
 * Returns a session with `emphasis` under the hard constraints, or null when the pool has none. It is deterministic,
 * and each `variationKey` gives another session.
 */
export function generateEmphasizedPlan(
  request: PlanRequest,
  emphasis: PlanEmphasis,
  variationKey: string,
): Omit<PlanDraft, 'reason'> | null {
  const random = createRandom(`${request.seed}:${request.date}:${variationKey}`);
  const spec = applyEmphasis(createSessionSpec(request, random), emphasis);
  const meetsEmphasis = (steps: Step[]) =>
    listSubjects(emphasis).every((matches) => calculateMainShare(steps, matches) >= MIN_SUBJECT_SHARE) &&
    (!emphasis.intensity || getSessionIntensity(steps) === emphasis.intensity);

  // The emphasis outweighs all teaching rules together.
  const steps = composeSession(spec, (attempt) => (meetsEmphasis(attempt) ? 0 : TEACHING_RULES.length));
  if (!steps || !meetsEmphasis(steps)) return null;
  const subjectTitles = listSubjectTitles(steps, emphasis);
  const titles = subjectTitles.length > 0 ? subjectTitles : listFittingTitles(steps, request.profile.goals);
  return { steps, estMinutes: emphasis.minutes, title: pickLeastRecentTitle(titles, request, random) };
}
