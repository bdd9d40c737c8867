import { type ProgramEnrollment, programEnrollmentSchema } from '@/types/program';

import type { Database } from '../Database';
import { defineTable, selectFirstRecord, selectRecords, upsertRecords } from '../table';

export const enrollmentTable = defineTable({
  name: 'enrollments',
  schema: programEnrollmentSchema,
});

export function findEnrollment(database: Database, programId: string): Promise<ProgramEnrollment | null> {
  return selectFirstRecord(database, enrollmentTable, 'WHERE program_id = ?', [programId]);
}

export function listEnrollments(database: Database): Promise<ProgramEnrollment[]> {
  return selectRecords(database, enrollmentTable);
}

export function saveEnrollment(database: Database, enrollment: ProgramEnrollment): Promise<void> {
  return upsertRecords(database, enrollmentTable, [enrollment]);
}
