import type { MovementDefinition } from '@/types/movement';

export const STRENGTH_MOVEMENTS: MovementDefinition[] = [];
