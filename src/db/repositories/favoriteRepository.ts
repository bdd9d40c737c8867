import { type Favorite, favoriteSchema } from '@/types/favorite';

import type { Database } from '../Database';
import { defineTable, selectRecords, upsertRecords } from '../table';

export const favoriteTable = defineTable({ name: 'favorites', schema: favoriteSchema });

export function listFavorites(database: Database): Promise<Favorite[]> {
  return selectRecords(database, favoriteTable);
}

export function saveFavorite(database: Database, favorite: Favorite): Promise<void> {
  return upsertRecords(database, favoriteTable, [favorite]);
}

export async function deleteFavorite(database: Database, movementId: string): Promise<void> {
  await database.runAsync('DELETE FROM favorites WHERE movement_id = ?', [movementId]);
}
