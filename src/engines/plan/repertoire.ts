import type { Movement } from '@/types/movement';

const FINAL_RELAXATION_ID = 'savasana';

/** Restful movements on which a session can end, in the order in which they close it. */
export const CLOSING_MOVEMENT_IDS = [
  'childs-pose',
  'butterfly',
  'seated-forward-fold',
  'happy-baby',
  'supine-twist',
  'knees-to-chest',
  FINAL_RELAXATION_ID,
];

/** Movements of one list keep its order within a block: the classical order, or each preparing for the next. */
const PROGRESSIONS: readonly (readonly string[])[] = [
  [
    'pelvic-tilt',
    'chest-lift',
    'the-hundred',
    'roll-up',
    'single-leg-stretch',
    'double-leg-stretch',
    'scissors',
    'criss-cross',
    'corkscrew',
    'neck-pull',
    'teaser',
  ],
  ['heel-slides', 'knee-fallouts', 'toe-taps', 'dead-bug', 'hollow-hold'],
  ['glute-bridge', 'single-leg-bridge', 'shoulder-bridge'],
  ['footwork', 'frog-press', 'double-leg-circles', 'coordination', 'backstroke'],
  ['half-roll-back', 'rolling-like-a-ball', 'open-leg-rocker', 'seal'],
  ['spine-stretch-forward', 'saw'],
  ['reverse-tabletop', 'leg-pull-back'],
  ['knee-push-up', 'high-plank', 'push-up', 'chaturanga'],
  ['clamshell', 'side-leg-lift', 'side-kick'],
  ['sphinx', 'swan-prep', 'cobra', 'dart', 'locust', 'swan', 'upward-dog', 'bow'],
  ['single-leg-kick', 'double-leg-kick'],
  ['side-plank', 'side-bend'],
  ['warrior-1', 'warrior-2', 'reverse-warrior', 'extended-side-angle', 'triangle', 'half-moon'],
  ['weight-shifts', 'tandem-stance', 'single-leg-stand', 'tree', 'warrior-3', 'dancer'],
  ['squat', 'side-lunge', 'cossack-squat'],
];

/** The final relaxation is only ever the last step of a session. */
export function isFinalRelaxation(movement: Movement): boolean {
  return movement.id === FINAL_RELAXATION_ID;
}

export function isClosingMovement(movement: Movement): boolean {
  return CLOSING_MOVEMENT_IDS.includes(movement.id);
}

/** A stretch that can cool down and cannot warm up needs a warm body, so it follows the work of its block. */
export function isDeepStretch(movement: Movement): boolean {
  return movement.phases.includes('cool_down') && !movement.phases.includes('warm_up');
}

export function isRelease(movement: Movement): boolean {
  return isDeepStretch(movement) || isClosingMovement(movement);
}

/** Reorders the members of each progression among the indexes that they occupy in `items`, which are distinct. */
export function applyProgressions<Item extends { movement: Movement }>(items: Item[]): Item[] {
  let ordered = items;
  for (const progression of PROGRESSIONS) {
    const getRank = (item: Item) => progression.indexOf(item.movement.id);
    const members = ordered.filter((item) => getRank(item) >= 0);
    if (members.length < 2) continue;

    const sortedMembers = [...members].sort((first, second) => getRank(first) - getRank(second));
    ordered = ordered.map((item) => (members.includes(item) ? sortedMembers[members.indexOf(item)] : item));
  }
  return ordered;
}
