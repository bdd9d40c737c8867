import { findProgram } from '@/catalog';
import type { Database } from '@/db/Database';
import { findEnrollment, saveEnrollment } from '@/db/repositories/enrollmentRepository';
import { getCurrentDayNumber } from '@/engines/programs';
import type { SessionRun } from '@/types/run';

type ProgramDayReference = NonNullable<SessionRun['programDay']>;

/** Enrolls the user, or continues a paused program, when its current day starts. A replay changes nothing. */
export async function activateEnrollment(
  database: Database,
  { programId, dayNumber }: ProgramDayReference,
  now: number,
): Promise<void> {
  const program = findProgram(programId);
  const enrollment = await findEnrollment(database, programId);
  if (!enrollment) {
    await saveEnrollment(database, { programId, state: 'active', currentDay: 1, startedAt: now, pausedAt: null });
  } else if (program && enrollment.state === 'paused' && getCurrentDayNumber(program, enrollment) === dayNumber) {
    await saveEnrollment(database, { ...enrollment, state: 'active', pausedAt: null });
  }
}

/** Advances the program if the finished day is its current one. */
export async function advanceEnrollment(
  database: Database,
  { programId, dayNumber }: ProgramDayReference,
): Promise<void> {
  const program = findProgram(programId);
  const enrollment = await findEnrollment(database, programId);
  if (!program || !enrollment || getCurrentDayNumber(program, enrollment) !== dayNumber) return;

  const isLastDay = dayNumber >= program.days.length;
  await saveEnrollment(
    database,
    isLastDay ? { ...enrollment, state: 'completed', pausedAt: null } : { ...enrollment, currentDay: dayNumber + 1 },
  );
}
