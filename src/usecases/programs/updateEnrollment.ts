import { findProgram } from '@/catalog';
import { findEnrollment, saveEnrollment } from '@/db/repositories/enrollmentRepository';
import { isLocked } from '@/engines/access';
import type { ProgramEnrollment } from '@/types/program';

import { commitChange, createRequestContext, type Dependencies } from '../Dependencies';

export type EnrollmentResult = 'saved' | 'premium_required' | 'not_found';

/** A locked program can be paused, and cannot become active. */
function updateEnrollment(
  dependencies: Dependencies,
  programId: string,
  getChanges: (enrollment: ProgramEnrollment, now: number) => Partial<ProgramEnrollment>,
): Promise<EnrollmentResult> {
  const { now, entitlement } = createRequestContext(dependencies);
  return commitChange(dependencies, async (database) => {
    const program = findProgram(programId);
    const enrollment = await findEnrollment(database, programId);
    if (!program || !enrollment) return 'not_found';

    const changes = getChanges(enrollment, now);
    if (changes.state === 'active' && isLocked(program, entitlement.premiumActive)) return 'premium_required';
    await saveEnrollment(database, { ...enrollment, ...changes });
    return 'saved';
  });
}

export function pauseProgram(dependencies: Dependencies, programId: string): Promise<EnrollmentResult> {
  return updateEnrollment(dependencies, programId, ({ state }, now) =>
    state === 'active' ? { state: 'paused', pausedAt: now } : {},
  );
}

/** Makes a paused program active at the same day. It starts no session, so it uses no quota. */
export function continueProgram(dependencies: Dependencies, programId: string): Promise<EnrollmentResult> {
  return updateEnrollment(dependencies, programId, ({ state }) =>
    state === 'paused' ? { state: 'active', pausedAt: null } : {},
  );
}

/** Returns the program to day 1. Its logs stay. */
export function restartProgram(dependencies: Dependencies, programId: string): Promise<EnrollmentResult> {
  return updateEnrollment(dependencies, programId, (_enrollment, now) => ({
    state: 'active',
    currentDay: 1,
    startedAt: now,
    pausedAt: null,
  }));
}
