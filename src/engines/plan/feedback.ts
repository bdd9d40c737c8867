import type { Feedback } from '@/types/log';
import { type Level, LEVELS } from '@/types/movement';
import { clamp } from '@/utils/clamp';

/** In units of movement intensity. "Too hard" weighs more, because overload costs more than an easy day. */
const INTENSITY_SHIFTS: Record<Feedback, number> = { too_easy: 0.35, just_right: 0, too_hard: -0.5 };
const MAX_INTENSITY_OFFSET = 1;

export const LEVEL_OFFER_ANSWER_COUNT = 3;

/** Returns the shift of the target intensity. "Just right" keeps the shift that earlier answers reached. */
export function calculateIntensityOffset(recentFeedback: readonly Feedback[] = []): number {
  return recentFeedback.reduceRight(
    (offset, feedback) => clamp(offset + INTENSITY_SHIFTS[feedback], -MAX_INTENSITY_OFFSET, MAX_INTENSITY_OFFSET),
    0,
  );
}

/** Returns the next level when the newest three answers are "too easy", and null otherwise or at the top level. */
export function getOfferedLevel(level: Level, recentFeedback: readonly Feedback[]): Level | null {
  const tooEasyAnswers = recentFeedback.slice(0, LEVEL_OFFER_ANSWER_COUNT).filter((answer) => answer === 'too_easy');
  if (tooEasyAnswers.length < LEVEL_OFFER_ANSWER_COUNT) return null;
  return LEVELS[LEVELS.indexOf(level) + 1] ?? null;
}
