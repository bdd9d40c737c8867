import type { MovementDefinition } from '@/types/movement';

export const REFORMER_MOVEMENTS: MovementDefinition[] = [];
