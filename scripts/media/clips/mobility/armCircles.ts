import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standing } from '../basePoses';

const armsDown = extendPose(standing, { pelvis: { turn: 90 }, arms: { flex: 4, abduct: 11, elbow: 5, fingers: 6 } });
const armsForward: Pose = { arms: { flex: 86, abduct: 3 } };
const armsOverhead: Pose = { arms: { flex: 166, abduct: 16, rotate: -15 } };
const armsHighWide: Pose = { arms: { flex: 150, abduct: 56, rotate: -25 } };
const armsWide: Pose = { arms: { flex: 70, abduct: 82, rotate: 10, protract: -10 } };
const armsLowWide: Pose = { arms: { flex: -4, abduct: 48, rotate: 35, protract: -8 } };

export const armCircles: Clip = {
  id: 'arm-circles',
  base: armsDown,
  camera: { azimuth: 56, elevation: 7 },
  posterSec: 3,
  keyframes: [
    { transitionSec: 1.2, breath: 'exhaled' },
    { ...armsForward, transitionSec: 1.1 },
    { ...armsOverhead, transitionSec: 0.7, breath: 'inhaled' },
    { ...armsHighWide, transitionSec: 0.7 },
    { ...armsWide, transitionSec: 0.7 },
    { ...armsLowWide, transitionSec: 0.8 },
  ],
};
