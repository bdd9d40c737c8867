import { useCallback } from 'react';

import { loadProgramDetail, type ProgramDetail } from '@/usecases/programs/loadProgramDetail';

import { type Query, useQuery } from './useQuery';

export function useProgramDetail(programId: string): Query<ProgramDetail | null> {
  return useQuery(useCallback((dependencies) => loadProgramDetail(dependencies, programId), [programId]));
}
