import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Movement } from '@/types/movement';
import { MAX_STEP_SEC, MIN_STEP_SEC, type Side, type Step } from '@/types/plan';
import { MAX_ROUTINE_NAME_LENGTH, type RoutineDraft, routineDraftSchema } from '@/types/routine';

import { parseStepSec } from './parseStepSec';

const COPY_SUFFIX = ' copy';

export const STEP_SEC_MESSAGE = `Enter ${MIN_STEP_SEC} to ${MAX_STEP_SEC} seconds.`;

/** A step in the editor, with its duration as typed. */
export interface StepField {
  key: number;
  movementId: string;
  side: Side;
  secText: string;
}

interface RoutineForm {
  name: string;
  stepFields: StepField[];
}

export interface RoutineFormErrors {
  name?: string;
  steps?: string;
}

export function createRoutineForm({ name, steps }: RoutineDraft): RoutineForm {
  return {
    name,
    stepFields: steps.map(({ movementId, side, sec }, key) => ({ key, movementId, side, secText: String(sec) })),
  };
}

/** A one-sided movement adds a left and a right step. */
export function appendMovement(stepFields: StepField[], movement: Movement): StepField[] {
  const sides: Side[] = movement.unilateral ? ['left', 'right'] : ['none'];
  const firstKey = getNextKey(stepFields);
  const secText = String(movement.defaultSec);
  return [
    ...stepFields,
    ...sides.map((side, index) => ({ key: firstKey + index, movementId: movement.id, side, secText })),
  ];
}

export function duplicateStepField(stepFields: StepField[], key: number): StepField[] {
  return stepFields.flatMap((field) =>
    field.key === key ? [field, { ...field, key: getNextKey(stepFields) }] : [field],
  );
}

/** Returns the steps whose duration is valid. */
export function listValidSteps(stepFields: StepField[]): Step[] {
  return stepFields.flatMap(({ movementId, side, secText }): Step[] => {
    const sec = parseStepSec(secText);
    return sec === null ? [] : [{ movementId, side, sec, phase: 'main' }];
  });
}

/** `draft` is null exactly when there is an error. */
export function validateRoutineForm({ name, stepFields }: RoutineForm): {
  draft: RoutineDraft | null;
  errors: RoutineFormErrors;
} {
  const result = routineDraftSchema.safeParse({ name, steps: listValidSteps(stepFields) });
  const findMessage = (field: string) => result.error?.issues.find((issue) => issue.path[0] === field)?.message;
  const errors = { name: findMessage('name'), steps: findMessage('steps') };

  const invalidIndex = stepFields.findIndex((field) => parseStepSec(field.secText) === null);
  if (invalidIndex >= 0)
    return { draft: null, errors: { ...errors, steps: `Check the length of step ${invalidIndex + 1}.` } };
  return { draft: result.data ?? null, errors };
}

/** Shortens `name` if the suffix would take it past the limit. */
export function createCopyName(name: string): string {
  const graphemes = [...splitGraphemes(name)].slice(0, MAX_ROUTINE_NAME_LENGTH - COPY_SUFFIX.length);
  return graphemes.join('').trimEnd() + COPY_SUFFIX;
}

function getNextKey(stepFields: StepField[]): number {
  return Math.max(-1, ...stepFields.map((field) => field.key)) + 1;
}
