import { plank } from './poses';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const leftLegLifted: Pose = { leftLeg: { flex: -27, ankle: -52, toes: -12 }, contacts: ['palms', 'rightToes'] };
const rightLegLifted = mirrorPose(plank, leftLegLifted);

export const legPullFront: Clip = {
  id: 'leg-pull-front',
  base: plank,
  camera: { azimuth: 80, elevation: 11 },
  posterSec: 1.6,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.25, transitionSec: 1.1 },
    { ...leftLegLifted, breath: 'inhaled', holdSec: 0.5, transitionSec: 1.1 },
    { breath: 'exhaled', holdSec: 0.25, transitionSec: 1.1 },
    { ...rightLegLifted, breath: 'inhaled', holdSec: 0.5, transitionSec: 1.1 },
  ],
};
