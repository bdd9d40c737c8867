import { useLocalSearchParams } from 'expo-router';

import { findMovement } from '@/catalog';
import { MovementDetailScreen } from '@/components/explore/MovementDetailScreen';
import { NotFoundScreen } from '@/components/ui';

export default function MovementRoute() {
  const { movementId } = useLocalSearchParams<{ movementId: string }>();
  const movement = findMovement(movementId);
  return movement ? <MovementDetailScreen movement={movement} /> : <NotFoundScreen subject="movement" />;
}
