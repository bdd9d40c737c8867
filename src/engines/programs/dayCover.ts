import type { Program, ProgramDay } from '@/types/program';

import { getCoverMovementId } from '../plan';

/** Prefers a main movement that the day introduces, so that each cover shows what is new. */
export function getDayCoverMovementId(program: Program, day: ProgramDay): string {
  const earlierDays = program.days.slice(0, day.dayNumber - 1);
  const newSteps = day.steps.filter(
    ({ movementId, phase }) =>
      phase === 'main' && !earlierDays.some(({ steps }) => steps.some((step) => step.movementId === movementId)),
  );
  return getCoverMovementId(newSteps.length > 0 ? newSteps : day.steps);
}
