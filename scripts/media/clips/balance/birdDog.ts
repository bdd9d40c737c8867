import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { quadruped } from '../basePoses';

const diagonalReach: Pose = {
  rightArm: { flex: 170, rotate: -20, pronate: 10, wrist: 0 },
  leftLeg: { flex: -10, knee: 0, ankle: -50 },
  contacts: ['leftPalm', 'rightKnee', 'rightInstep'],
};

export const birdDog: Clip = {
  id: 'bird-dog',
  base: quadruped,
  camera: { azimuth: 78, elevation: 12 },
  posterSec: 2,
  keyframes: [
    { holdSec: 0.2, transitionSec: 1.6 },
    { ...diagonalReach, holdSec: 0.6, transitionSec: 1.6 },
    { holdSec: 0.2, transitionSec: 1.6 },
    { ...mirrorPose(quadruped, diagonalReach), holdSec: 0.6, transitionSec: 1.6 },
  ],
};
