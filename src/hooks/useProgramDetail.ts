import { useCallback } from 'react';

import type { Dependencies } from '@/usecases/Dependencies';
import { loadProgramDetail, type ProgramDetail } from '@/usecases/programs/loadProgramDetail';

import { type Query, useQuery } from './useQuery';

export function useProgramDetail(programId: string): Query<ProgramDetail | null> {
  return useQuery(useCallback((dependencies: Dependencies) => loadProgramDetail(dependencies, programId), [programId]));
}
