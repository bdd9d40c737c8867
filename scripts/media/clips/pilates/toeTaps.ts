import { tabletop } from './poses';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const leftTap: Pose = {
  leftLeg: { flex: 36, knee: 88 },
  contacts: ['head', 'upperBack', 'pelvis', 'palms', 'leftToeTip'],
};
const rightTap = mirrorPose(tabletop, leftTap);

export const toeTaps: Clip = {
  id: 'toe-taps',
  base: tabletop,
  camera: { azimuth: 76, elevation: 13 },
  posterSec: 1.57,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.2, transitionSec: 1.3 },
    { ...leftTap, breath: 'inhaled', holdSec: 0.15, transitionSec: 1.3 },
    { breath: 'exhaled', holdSec: 0.2, transitionSec: 1.3 },
    { ...rightTap, breath: 'inhaled', holdSec: 0.15, transitionSec: 1.3 },
  ],
};
