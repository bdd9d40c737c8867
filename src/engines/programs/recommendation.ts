import { isAboveLevel } from '@/types/movement';
import type { Profile } from '@/types/profile';
import { findMaxBy } from '@/utils/findMaxBy';

import type { ProgramStatus } from './programStatus';

/** In descending order of importance. */
const UNLOCKED_SCORE = 100;
const ABOVE_LEVEL_PENALTY = 20;
const FIRST_PROGRAM_SCORE = 10;
const SHARED_GOAL_SCORE = 2;
const OWN_LEVEL_SCORE = 1.5;

/** Returns the unstarted program that best suits the profile, or null when every program has been started. */
export function recommendProgram(
  statuses: ProgramStatus[],
  { level, goals }: Pick<Profile, 'level' | 'goals'>,
): ProgramStatus | null {
  const scoreProgram = ({ program, isLocked }: ProgramStatus) =>
    (isLocked ? 0 : UNLOCKED_SCORE) -
    (isAboveLevel(program, level) ? ABOVE_LEVEL_PENALTY : 0) +
    (program.tier === 'starter' && level === 'beginner' ? FIRST_PROGRAM_SCORE : 0) +
    (program.goals.some((goal) => goals.includes(goal)) ? SHARED_GOAL_SCORE : 0) +
    (program.level === level ? OWN_LEVEL_SCORE : 0);
  const unstartedStatuses = statuses.filter(({ state }) => state === 'not_started');
  return findMaxBy(unstartedStatuses, scoreProgram) ?? null;
}
