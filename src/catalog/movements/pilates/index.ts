import type { MovementDefinition } from '@/types/movement';

import { KNEELING_MOVEMENTS } from './kneeling';
import { PLANK_MOVEMENTS } from './plank';
import { PRONE_MOVEMENTS } from './prone';
import { SEATED_MOVEMENTS } from './seated';
import { SIDE_LYING_MOVEMENTS } from './sideLying';
import { SUPINE_MOVEMENTS } from './supine';
import { SUPINE_CURL_MOVEMENTS } from './supineCurl';
import { SUPINE_ROLL_MOVEMENTS } from './supineRoll';

export const PILATES_MOVEMENTS: MovementDefinition[] = [
  ...SUPINE_MOVEMENTS,
  ...SUPINE_CURL_MOVEMENTS,
  ...SUPINE_ROLL_MOVEMENTS,
  ...SEATED_MOVEMENTS,
  ...PRONE_MOVEMENTS,
  ...SIDE_LYING_MOVEMENTS,
  ...KNEELING_MOVEMENTS,
  ...PLANK_MOVEMENTS,
];
