import { findEnrollment } from '@/db/repositories/enrollmentRepository';
import { getProgramLogTotals } from '@/db/repositories/logRepository';
import type { ProgramStatus } from '@/engines/programs';
import { listResumableRuns } from '@/usecases/runs/runExpiry';

import { createRequestContext, type Dependencies } from '../Dependencies';
import { readProgramsOverview } from './loadPrograms';

export interface ProgramDetail extends ProgramStatus {
  /** The days that have an unfinished run, which Start resumes. */
  startedDayNumbers: number[];
  /** Set once the program is completed. */
  completion: { activeMinutes: number; nextProgram: ProgramStatus | null } | null;
}

/** Returns null when `programId` is not in the catalog. */
export function loadProgramDetail(dependencies: Dependencies, programId: string): Promise<ProgramDetail | null> {
  const { now, entitlement } = createRequestContext(dependencies);
  return dependencies.databaseQueue.read(async (database) => {
    const { statuses, recommendation } = await readProgramsOverview(database, entitlement.premiumActive);
    const status = statuses.find(({ program }) => program.id === programId);
    if (!status) return null;

    const startedDayNumbers = (await listResumableRuns(database, now)).flatMap(({ programDay }) =>
      programDay?.programId === programId ? [programDay.dayNumber] : [],
    );
    const enrollment = await findEnrollment(database, programId);
    if (enrollment?.state !== 'completed') return { ...status, startedDayNumbers, completion: null };

    const { activeMinutes } = await getProgramLogTotals(database, programId, enrollment.startedAt);
    return { ...status, startedDayNumbers, completion: { activeMinutes, nextProgram: recommendation } };
  });
}
