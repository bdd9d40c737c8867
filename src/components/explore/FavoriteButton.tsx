import { IconButton } from '@/components/ui';
import { useQuery } from '@/hooks/useQuery';
import { useRunAction } from '@/hooks/useRunAction';
import { loadFavoriteIds, setFavorite } from '@/usecases/library/favorites';

export function FavoriteButton({ movementId }: { movementId: string }) {
  const runAction = useRunAction();
  const isFavorite = useQuery(loadFavoriteIds).data?.has(movementId) ?? false;
  return (
    <IconButton
      role="checkbox"
      label="Favorite"
      aria-checked={isFavorite}
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color="accent"
      onPress={() => runAction((dependencies) => setFavorite(dependencies, movementId, !isFavorite))}
    />
  );
}
