import type { MovementDefinition } from '@/types/movement';

import { KNEELING_MOVEMENTS } from './kneeling';
import { QUADRUPED_MOVEMENTS } from './quadruped';
import { SEATED_MOVEMENTS } from './seated';
import { SIDE_LYING_MOVEMENTS } from './sideLying';
import { STANDING_MOVEMENTS } from './standing';
import { SUPINE_MOVEMENTS } from './supine';

export const MOBILITY_MOVEMENTS: MovementDefinition[] = [
  ...STANDING_MOVEMENTS,
  ...SEATED_MOVEMENTS,
  ...KNEELING_MOVEMENTS,
  ...QUADRUPED_MOVEMENTS,
  ...SIDE_LYING_MOVEMENTS,
  ...SUPINE_MOVEMENTS,
];
