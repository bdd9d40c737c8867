import { router } from 'expo-router';

import type { Movement } from '@/types/movement';

export function openMovement(movement: Movement): void {
  router.navigate(`/movements/${movement.id}`);
}
