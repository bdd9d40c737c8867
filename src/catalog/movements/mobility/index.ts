import type { MovementDefinition } from '@/types/movement';

export const MOBILITY_MOVEMENTS: MovementDefinition[] = [];
