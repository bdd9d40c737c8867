import type { Clip } from '../../rig/format';
import { sideLying } from '../basePoses';

export const clamshell: Clip = {
  id: 'clamshell',
  base: sideLying,
  camera: { azimuth: 103, elevation: 19 },
  posterSec: 2,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.3, transitionSec: 1.5 },
    { leftLeg: { flex: 32, abduct: 28, rotate: 38 }, breath: 'exhaled', holdSec: 0.7, transitionSec: 1.5 },
  ],
};
