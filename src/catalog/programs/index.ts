import type { Program } from '@/types/program';

export const PROGRAMS: readonly Program[] = [];

/** Returns undefined for an id that is not in the catalog, which a stored record or a deep link can hold. */
export function findProgram(programId: string): Program | undefined {
  return PROGRAMS.find((program) => program.id === programId);
}
