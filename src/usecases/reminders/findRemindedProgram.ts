import { findProgram } from '@/catalog';
import type { Database } from '@/db/Database';
import { listEnrollments } from '@/db/repositories/enrollmentRepository';
import { isLocked } from '@/engines/access';
import { getCurrentDayNumber } from '@/engines/programs';
import type { Program } from '@/types/program';

export interface RemindedProgram {
  program: Program;
  currentDay: number;
}

/** Returns the most recently started program that is active and that the user can play. */
export async function findRemindedProgram(database: Database, premiumActive: boolean): Promise<RemindedProgram | null> {
  const activeEnrollments = (await listEnrollments(database))
    .filter(({ state }) => state === 'active')
    .sort((first, second) => second.startedAt - first.startedAt);

  for (const enrollment of activeEnrollments) {
    const program = findProgram(enrollment.programId);
    if (program && !isLocked(program, premiumActive)) {
      return { program, currentDay: getCurrentDayNumber(program, enrollment) };
    }
  }
  return null;
}
