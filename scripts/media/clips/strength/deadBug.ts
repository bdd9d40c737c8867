import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { supine } from '../basePoses';

const tabletop = extendPose(supine, {
  pelvis: { pitch: -92 },
  neck: { flex: 9 },
  arms: { flex: 90, abduct: 3, pronate: 0, fingers: 6, protract: 0 },
  legs: { flex: 90, abduct: 0, knee: 90, ankle: -10 },
  contacts: ['head', 'upperBack', 'pelvis'],
});
const diagonalReach: Pose = {
  neck: { flex: 10 },
  rightArm: { flex: 168, abduct: 8, rotate: -10 },
  leftLeg: { flex: 16, knee: 3 },
};

export const deadBug: Clip = {
  id: 'dead-bug',
  base: tabletop,
  camera: { azimuth: 76, elevation: 17 },
  posterSec: 2,
  keyframes: [
    { holdSec: 0.2, transitionSec: 1.8, breath: 'inhaled' },
    { ...diagonalReach, holdSec: 0.4, transitionSec: 1.6, breath: 'exhaled' },
    { holdSec: 0.2, transitionSec: 1.8, breath: 'inhaled' },
    { ...mirrorPose(tabletop, diagonalReach), holdSec: 0.4, transitionSec: 1.6, breath: 'exhaled' },
  ],
};
