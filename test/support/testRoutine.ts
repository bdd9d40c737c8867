import { saveRoutineDraft } from '@/usecases/routines/editRoutines';

export const ROUTINE_SOURCE = { kind: 'routine', routineId: 'routine-1' };

export function createStep(movementId, sec = 30, side = 'none') {
  return { movementId, sec, side, phase: 'main' };
}

/** Saves the routine that ROUTINE_SOURCE names. Unlike a generated plan, its steps are known to the test. */
export function saveTestRoutine(
  dependencies,
  { name = 'Evening', steps = ['pelvic-tilt', 'glute-bridge', 'knees-to-chest'].map((id) => createStep(id)) } = {},
) {
  return saveRoutineDraft(dependencies, ROUTINE_SOURCE.routineId, { name, steps });
}
