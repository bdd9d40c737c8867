import type { Program, ProgramDay, ProgramEnrollment } from '@/types/program';

import { isLocked } from '../access';

export type ProgramDayState = 'done' | 'current' | 'upcoming';

export interface ProgramStatus {
  program: Program;
  state: ProgramEnrollment['state'] | 'not_started';
  /** The next day to play, or the last day of a completed program. */
  currentDay: ProgramDay;
  completedDayCount: number;
  isLocked: boolean;
}

/** An update or a restored backup can leave `currentDay` beyond the end of this release's program. */
export function getCurrentDayNumber(program: Program, enrollment: ProgramEnrollment | null): number {
  return Math.min(enrollment?.currentDay ?? 1, program.days.length);
}

export function getProgramStatus(
  program: Program,
  enrollment: ProgramEnrollment | null,
  premiumActive: boolean,
): ProgramStatus {
  const dayIndex = getCurrentDayNumber(program, enrollment) - 1;
  return {
    program,
    state: enrollment?.state ?? 'not_started',
    currentDay: program.days[dayIndex],
    completedDayCount: enrollment?.state === 'completed' ? program.days.length : dayIndex,
    isLocked: isLocked(program, premiumActive),
  };
}

/** A locked program that was never started has no current day. */
export function getDayState(status: ProgramStatus, { dayNumber }: ProgramDay): ProgramDayState {
  if (dayNumber <= status.completedDayCount) return 'done';
  const isUnavailable = status.isLocked && status.state === 'not_started';
  return dayNumber === status.currentDay.dayNumber && !isUnavailable ? 'current' : 'upcoming';
}
