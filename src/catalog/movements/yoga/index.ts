import type { MovementDefinition } from '@/types/movement';

import { KNEELING_MOVEMENTS } from './kneeling';
import { LUNGE_MOVEMENTS } from './lunges';
import { PRONE_MOVEMENTS } from './prone';
import { QUADRUPED_MOVEMENTS } from './quadruped';
import { SEATED_MOVEMENTS } from './seated';
import { STANDING_MOVEMENTS } from './standing';
import { SUPINE_MOVEMENTS } from './supine';

export const YOGA_MOVEMENTS: MovementDefinition[] = [
  ...STANDING_MOVEMENTS,
  ...LUNGE_MOVEMENTS,
  ...KNEELING_MOVEMENTS,
  ...QUADRUPED_MOVEMENTS,
  ...SEATED_MOVEMENTS,
  ...PRONE_MOVEMENTS,
  ...SUPINE_MOVEMENTS,
];
