import type { MovementDefinition } from '@/types/movement';

import { KNEELING_MOVEMENTS } from './kneeling';
import { PRONE_MOVEMENTS } from './prone';
import { QUADRUPED_MOVEMENTS } from './quadruped';
import { SEATED_MOVEMENTS } from './seated';
import { SUPINE_MOVEMENTS } from './supine';

export const REFORMER_MOVEMENTS: MovementDefinition[] = [
  ...SUPINE_MOVEMENTS,
  ...SEATED_MOVEMENTS,
  ...KNEELING_MOVEMENTS,
  ...QUADRUPED_MOVEMENTS,
  ...PRONE_MOVEMENTS,
];
