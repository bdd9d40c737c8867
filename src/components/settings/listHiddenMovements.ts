import { MOVEMENTS } from '@/catalog';
import type { Movement } from '@/types/movement';
import type { Profile } from '@/types/profile';

/** Returns the hidden movements that are in the catalog, ordered by name. */
export function listHiddenMovements({ hiddenMovementIds }: Profile): Movement[] {
  return MOVEMENTS.filter(({ id }) => hiddenMovementIds.includes(id)).sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}
