import type { Clip, Pose } from '../../rig/format';
import { legsVertical } from '../pilates/poses';

const lowered: Pose = { legs: { flex: 52, abduct: -2, rotate: 14 } };
const opening: Pose = { legs: { flex: 50, abduct: 20, rotate: 22 } };
const wide: Pose = { legs: { flex: 72, abduct: 36, rotate: 26 } };

/** The camera is at the head end, where neither leg points at it when the legs open. */
export const doubleLegCircles: Clip = {
  id: 'double-leg-circles',
  base: legsVertical,
  camera: { azimuth: 128, elevation: 16 },
  posterSec: 3.5,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.3, transitionSec: 1.5 },
    { ...lowered, breath: 'inhaled', transitionSec: 0.8 },
    { ...opening, transitionSec: 0.9 },
    { ...wide, transitionSec: 1.5 },
  ],
};
