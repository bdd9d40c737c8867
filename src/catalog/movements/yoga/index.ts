import type { MovementDefinition } from '@/types/movement';

export const YOGA_MOVEMENTS: MovementDefinition[] = [];
