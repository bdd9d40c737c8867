import type { MovementDefinition } from '@/types/movement';

import { QUADRUPED_MOVEMENTS } from './quadruped';
import { SEATED_MOVEMENTS } from './seated';
import { SIDE_LYING_MOVEMENTS } from './sideLying';
import { STANDING_MOVEMENTS } from './standing';
import { SUPINE_MOVEMENTS } from './supine';

export const STRENGTH_MOVEMENTS: MovementDefinition[] = [
  ...STANDING_MOVEMENTS,
  ...QUADRUPED_MOVEMENTS,
  ...SEATED_MOVEMENTS,
  ...SIDE_LYING_MOVEMENTS,
  ...SUPINE_MOVEMENTS,
];
