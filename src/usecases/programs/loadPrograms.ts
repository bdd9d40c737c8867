import { PROGRAMS } from '@/catalog';
import type { Database } from '@/db/Database';
import { listEnrollments } from '@/db/repositories/enrollmentRepository';
import { findProfile } from '@/db/repositories/profileRepository';
import { getProgramStatus, type ProgramStatus, recommendProgram } from '@/engines/programs';

import type { Dependencies } from '../Dependencies';

export interface ProgramsOverview {
  /** Every program, in catalog order. */
  statuses: ProgramStatus[];
  recommendation: ProgramStatus | null;
}

export async function readProgramsOverview(database: Database, premiumActive: boolean): Promise<ProgramsOverview> {
  const profile = await findProfile(database);
  const enrollments = await listEnrollments(database);
  const statuses = PROGRAMS.map((program) => {
    const enrollment = enrollments.find(({ programId }) => programId === program.id) ?? null;
    return getProgramStatus(program, enrollment, premiumActive);
  });
  return { statuses, recommendation: profile && recommendProgram(statuses, profile) };
}

export function loadPrograms(dependencies: Dependencies): Promise<ProgramsOverview> {
  const { premiumActive } = dependencies.getEntitlement();
  return dependencies.databaseQueue.read((database) => readProgramsOverview(database, premiumActive));
}
