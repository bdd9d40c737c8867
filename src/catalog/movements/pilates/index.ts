import type { MovementDefinition } from '@/types/movement';

export const PILATES_MOVEMENTS: MovementDefinition[] = [];
