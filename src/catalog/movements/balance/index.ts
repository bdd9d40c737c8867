import type { MovementDefinition } from '@/types/movement';

export const BALANCE_MOVEMENTS: MovementDefinition[] = [];
