import { getMovement } from '@/catalog';
import type { Movement } from '@/types/movement';
import type { Step } from '@/types/plan';

const SIDE_WORD_PATTERN = /\b(left|right)\b(?! angle)/g;

/** Returns the step's movement. The catalog describes the left side, so for a right step the text is mirrored. */
export function getStepGuidance({ movementId, side }: Pick<Step, 'movementId' | 'side'>): Movement {
  const movement = getMovement(movementId);
  if (side !== 'right') return movement;
  return {
    ...movement,
    instructions: movement.instructions.map(swapSideWords),
    commonMistakes: movement.commonMistakes.map(swapSideWords),
    modifications: movement.modifications.map(swapSideWords),
  };
}

function swapSideWords(sentence: string): string {
  return sentence.replace(SIDE_WORD_PATTERN, (word) => (word === 'left' ? 'right' : 'left'));
}
