import { deleteRoutine, findRoutine, saveRoutine } from '@/db/repositories/routineRepository';
import { createCopyName } from '@/engines/routines';
import { createRecordId } from '@/services/randomValues';
import type { RoutineDraft } from '@/types/routine';

import { commitChange, type Dependencies } from '../Dependencies';

/** Creates the routine `routineId`, or replaces its content. The editor chooses the id, so a double tap saves one. */
export function saveRoutineDraft(dependencies: Dependencies, routineId: string, draft: RoutineDraft): Promise<void> {
  const now = dependencies.clock.getNow();
  return commitChange(dependencies, async (database) => {
    const createdAt = (await findRoutine(database, routineId))?.createdAt ?? now;
    await saveRoutine(database, { ...draft, id: routineId, createdAt, updatedAt: now });
  });
}

/** Saves `draft` as a new routine, and returns the name of that copy. */
export async function saveRoutineCopy(dependencies: Dependencies, draft: RoutineDraft): Promise<string> {
  const name = createCopyName(draft.name);
  await saveRoutineDraft(dependencies, createRecordId(), { ...draft, name });
  return name;
}

/** Runs hold their own title and steps, so the routine's unfinished run and its history are unaffected. */
export function removeRoutine(dependencies: Dependencies, routineId: string): Promise<void> {
  return commitChange(dependencies, (database) => deleteRoutine(database, routineId));
}
