import { deleteFavorite, listFavorites, saveFavorite } from '@/db/repositories/favoriteRepository';

import { commitChange, type Dependencies } from '../Dependencies';

export async function loadFavoriteIds(dependencies: Dependencies): Promise<Set<string>> {
  const favorites = await dependencies.databaseQueue.read(listFavorites);
  return new Set(favorites.map((favorite) => favorite.movementId));
}

export function setFavorite(dependencies: Dependencies, movementId: string, isFavorite: boolean): Promise<void> {
  const createdAt = dependencies.clock.getNow();
  return commitChange(dependencies, (database) =>
    isFavorite ? saveFavorite(database, { movementId, createdAt }) : deleteFavorite(database, movementId),
  );
}
