import type { Program } from '@/types/program';

import { CLASSICAL_MAT } from './classicalMat';
import { DEEP_CORE } from './deepCore';
import { DESK_POSTURE_RESET } from './deskPostureReset';
import { EVENING_UNWIND } from './eveningUnwind';
import { FIRST_STEPS } from './firstSteps';
import { OPEN_HIPS } from './openHips';
import { createProgram } from './programDefinition';
import { REFORMER_ON_THE_MAT } from './reformerOnTheMat';
import { STEADY_ON_YOUR_FEET } from './steadyOnYourFeet';
import { STRONG_YOGA_FLOW } from './strongYogaFlow';

/** In display order: the starter program, then by level. */
export const PROGRAMS: readonly Program[] = [
  FIRST_STEPS,
  DESK_POSTURE_RESET,
  EVENING_UNWIND,
  OPEN_HIPS,
  DEEP_CORE,
  STEADY_ON_YOUR_FEET,
  REFORMER_ON_THE_MAT,
  CLASSICAL_MAT,
  STRONG_YOGA_FLOW,
].map(createProgram);

/** Returns undefined for an id that is not in the catalog, which a stored record or a deep link can hold. */
export function findProgram(programId: string): Program | undefined {
  return PROGRAMS.find((program) => program.id === programId);
}
