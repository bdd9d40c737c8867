import type { Clip, Pose } from '../../rig/format';
import { legsVertical } from '../pilates/poses';

const lowered: Pose = { legs: { flex: 52, abduct: -2, rotate: 14 } };
const opening: Pose = { legs: { flex: 50, abduct: 20, rotate: 22 } };
const wide: Pose = { legs: { flex: 72, abduct: 36, rotate: 26 } };

export const doubleLegCircles: Clip = {
  id: 'double-leg-circles',
  base: legsVertical,
  camera: { azimuth: 44, elevation: 24 },
  posterSec: 3.14,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.3, transitionSec: 1.5 },
    { ...lowered, breath: 'inhaled', transitionSec: 0.8 },
    { ...opening, transitionSec: 0.9 },
    { ...wide, transitionSec: 1.5 },
  ],
};
