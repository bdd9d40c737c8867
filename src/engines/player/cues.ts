import { findMovement, getMovement } from '@/catalog';
import type { Step } from '@/types/plan';
import type { RunStep } from '@/types/run';

/** A device's voice can read "Warrior I" as a pronoun and "90/90" as a fraction. */
const SPOKEN_NUMERALS = new Map([
  ['I', 'one'],
  ['II', 'two'],
  ['III', 'three'],
  ['90/90', 'Ninety-ninety'],
]);

/** Returns "Bird dog, left side". */
export function describeStep({ movementId, side }: Pick<Step, 'movementId' | 'side'>): string {
  const name = getMovementName(movementId);
  return side === 'none' ? name : `${name}, ${side} side`;
}

export function getMovementName(movementId: string): string {
  return findMovement(movementId)?.name ?? 'Retired movement';
}

/** Returns the form cue of a step. Each time that a movement recurs in the session, it gets its next cue. */
export function getFormCue(steps: Step[], stepIndex: number): string {
  const { movementId } = steps[stepIndex];
  const { cues } = getMovement(movementId);
  const earlierCount = steps.slice(0, stepIndex).filter((step) => step.movementId === movementId).length;
  return cues[earlierCount % cues.length];
}

/** Returns what the voice says in the get-ready interval. A movement that carries on needs no second set-up. */
export function getSpokenIntroduction(steps: RunStep[], stepIndex: number, isOpeningStep: boolean): string {
  const step = steps[stepIndex];
  const spokenName = spellNumerals(describeStep(step));
  const previousStep = isOpeningStep ? undefined : steps[stepIndex - 1];
  // A skip can cut off the set-up of the previous step.
  if (previousStep?.movementId !== step.movementId || previousStep.playedSec === 0) {
    return `${spokenName}. ${getMovement(step.movementId).setupCue}`;
  }
  return `${previousStep.side === step.side ? 'Once more' : 'Change sides'}. ${spokenName}.`;
}

function spellNumerals(name: string): string {
  return name.replace(/[\w/]+/g, (word) => SPOKEN_NUMERALS.get(word) ?? word);
}
