import { findRoutine, listRoutines } from '@/db/repositories/routineRepository';
import type { Routine } from '@/types/routine';

import type { Dependencies } from '../Dependencies';

export function loadRoutines(dependencies: Dependencies): Promise<Routine[]> {
  return dependencies.databaseQueue.read(listRoutines);
}

export function loadRoutine(dependencies: Dependencies, routineId: string): Promise<Routine | null> {
  return dependencies.databaseQueue.read((database) => findRoutine(database, routineId));
}
