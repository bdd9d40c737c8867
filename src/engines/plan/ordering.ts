import type { SequenceEntry } from '@/catalog/sequenceEntries';
import type { Movement, Position } from '@/types/movement';

import { flattenBlocks, groupByPosition, sortBlocks } from './blocks';
import type { Candidate } from './candidates';
import { orderMainBlocks } from './mainBlockOrder';
import { CLOSING_MOVEMENT_IDS, isClosingMovement, isDeepStretch, isFinalRelaxation, isRelease } from './repertoire';

/** A warm-up rises from the floor, and a cool-down sinks to it. */
const WARM_UP_ORDER: Position[] = ['supine', 'side_lying', 'prone', 'seated', 'kneeling', 'quadruped', 'standing'];
const COOL_DOWN_ORDER: Position[] = ['standing', 'prone', 'quadruped', 'kneeling', 'seated', 'side_lying', 'supine'];

/** Above any intensity, so that releases close their block. */
const RELEASE_RANK = 10;

/** Winding down goes from effort, through held stretches, to rest. */
function getWindDownRank(movement: Movement): number {
  if (isClosingMovement(movement)) return RELEASE_RANK + CLOSING_MOVEMENT_IDS.indexOf(movement.id);
  return (isDeepStretch(movement) ? RELEASE_RANK : 0) - movement.intensity;
}

export function orderWarmUp(selection: Candidate[]): Candidate[] {
  const blocks = sortBlocks(groupByPosition(selection), WARM_UP_ORDER);
  return flattenBlocks(blocks, (movement) => (isClosingMovement(movement) ? 0 : movement.intensity));
}

export function orderCoolDown(selection: Candidate[]): Candidate[] {
  return flattenBlocks(sortBlocks(groupByPosition(selection), COOL_DOWN_ORDER), getWindDownRank).sort(
    (first, second) => Number(isFinalRelaxation(first.movement)) - Number(isFinalRelaxation(second.movement)),
  );
}

/** Each block builds up, and the last one winds down. Prone backbends always go from shallow to deep. */
export function orderMain(selection: Candidate[], warmUp: SequenceEntry[], coolDown: SequenceEntry[]): Candidate[] {
  const blocks = orderMainBlocks(groupByPosition(selection), warmUp, coolDown);
  const lastPosition = blocks[blocks.length - 1].position;
  const windDownPosition = blocks.length > 1 && lastPosition !== 'prone' ? lastPosition : null;
  return flattenBlocks(blocks, (movement) =>
    isRelease(movement) || movement.position === windDownPosition ? getWindDownRank(movement) : movement.intensity,
  );
}
