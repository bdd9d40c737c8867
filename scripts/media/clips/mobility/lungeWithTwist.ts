import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const lunge = extendPose(quadruped, {
  pelvis: { pitch: 59, tilt: -7, turn: 3 },
  lumbar: { flex: 21, bend: -1, twist: -2 },
  thoracic: { flex: 9, twist: -2 },
  leftArm: { flex: 87, abduct: -6, pronate: 89, wrist: 86, deviate: -2, protract: 8 },
  rightArm: { flex: 90, abduct: 4 },
  leftLeg: { flex: 149, abduct: 20, rotate: 3, knee: 99, ankle: 8, invert: 2 },
  rightLeg: { flex: -8, abduct: 6, rotate: 3, knee: 3, ankle: 10, invert: -2, toes: 60 },
  contacts: ['palms', 'leftSole', 'rightToes'],
});
const armForward: Pose = {
  pelvis: { pitch: 50, turn: 2 },
  lumbar: { flex: 20, twist: 7 },
  thoracic: { twist: 26 },
  neck: { twist: 18 },
  leftArm: { flex: 145, abduct: 35, rotate: -25, elbow: 8, pronate: 40, wrist: 0, fingers: 6 },
  rightArm: { flex: 80, abduct: 43, rotate: 1, pronate: 82, wrist: 80, deviate: 4, protract: -1 },
  leftLeg: { flex: 141, rotate: 5, knee: 96, ankle: 3, invert: 1 },
  rightLeg: { flex: -18, ankle: 25, toes: 45 },
  contacts: ['rightPalm', 'leftSole', 'rightToes'],
};
const open: Pose = {
  pelvis: { pitch: 48, tilt: -5, turn: 6 },
  lumbar: { twist: 12 },
  thoracic: { flex: 13, bend: -3, twist: 47 },
  neck: { twist: 38 },
  leftArm: { flex: 73, abduct: 115, rotate: -28, elbow: 4, pronate: -38, wrist: 2, fingers: 6, protract: -8 },
  rightArm: { flex: 77, abduct: 80, rotate: 3, pronate: 72, wrist: 77, deviate: 12, protract: -2 },
  leftLeg: { flex: 135, abduct: 16, rotate: 10, knee: 87, ankle: -3, invert: -1 },
  rightLeg: { flex: -17, abduct: 4, rotate: 6, ankle: 31, toes: 37 },
  contacts: ['rightPalm', 'leftSole', 'rightToes'],
};

export const lungeWithTwist: Clip = {
  id: 'lunge-with-twist',
  base: lunge,
  camera: { azimuth: 72, elevation: 11 },
  posterSec: 2.7,
  keyframes: [
    { holdSec: 0.3, transitionSec: 1.1, breath: 'exhaled' },
    { ...armForward, transitionSec: 1.3 },
    { ...open, holdSec: 1.2, transitionSec: 1.3, breath: 'inhaled' },
    { ...armForward, transitionSec: 1.1 },
  ],
};
