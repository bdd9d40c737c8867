import { type Phase, PHASES } from '@/types/movement';
import type { Program, ProgramDay } from '@/types/program';

import { getMovement } from '../movements';
import { expandEntries } from '../sequenceEntries';

/** Maps each movement id, in playing order, to its length in seconds. A one-sided movement is listed once. */
type PhaseDefinition = Record<string, number>;

type DayDefinition = Omit<ProgramDay, 'dayNumber' | 'steps'> & Record<Phase, PhaseDefinition>;

export type ProgramDefinition = Omit<Program, 'days'> & { days: DayDefinition[] };

function createDay(definition: DayDefinition, index: number): ProgramDay {
  const { title, purpose, coverMovementId } = definition;
  const entries = PHASES.flatMap((phase) =>
    Object.entries(definition[phase]).map(([movementId, sec]) => ({ movement: getMovement(movementId), phase, sec })),
  );
  return { dayNumber: index + 1, title, purpose, coverMovementId, steps: expandEntries(entries) };
}

export function createProgram(definition: ProgramDefinition): Program {
  return { ...definition, days: definition.days.map(createDay) };
}
