import type { MovementDefinition } from '@/types/movement';

import { FLOOR_MOVEMENTS } from './floor';
import { SINGLE_LEG_MOVEMENTS } from './singleLeg';
import { TWO_LEG_MOVEMENTS } from './twoLeg';
import { YOGA_POSE_MOVEMENTS } from './yogaPoses';

export const BALANCE_MOVEMENTS: MovementDefinition[] = [
  ...TWO_LEG_MOVEMENTS,
  ...SINGLE_LEG_MOVEMENTS,
  ...YOGA_POSE_MOVEMENTS,
  ...FLOOR_MOVEMENTS,
];
