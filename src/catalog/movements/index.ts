import { type Movement, type MovementDefinition, type Style, STYLES } from '@/types/movement';

import { BALANCE_MOVEMENTS } from './balance';
import { MOBILITY_MOVEMENTS } from './mobility';
import { PILATES_MOVEMENTS } from './pilates';
import { REFORMER_MOVEMENTS } from './reformer';
import { STRENGTH_MOVEMENTS } from './strength';
import { YOGA_MOVEMENTS } from './yoga';

const DEFINITIONS_BY_STYLE: Record<Style, MovementDefinition[]> = {
  pilates: PILATES_MOVEMENTS,
  yoga: YOGA_MOVEMENTS,
  mobility: MOBILITY_MOVEMENTS,
  strength: STRENGTH_MOVEMENTS,
  balance: BALANCE_MOVEMENTS,
  reformer_inspired: REFORMER_MOVEMENTS,
};

export const MOVEMENTS: readonly Movement[] = STYLES.flatMap((style) =>
  DEFINITIONS_BY_STYLE[style].map((definition) => ({ ...definition, style, videoAsset: `${definition.id}.mp4` })),
);

const MOVEMENTS_BY_ID = new Map(MOVEMENTS.map((movement) => [movement.id, movement]));

/** Returns undefined for an id that is not in the catalog, which a stored record or a deep link can hold. */
export function findMovement(movementId: string): Movement | undefined {
  return MOVEMENTS_BY_ID.get(movementId);
}

export function getMovement(movementId: string): Movement {
  const movement = findMovement(movementId);
  if (!movement) throw new Error(`movementId "${movementId}" is not in the catalog`);
  return movement;
}
