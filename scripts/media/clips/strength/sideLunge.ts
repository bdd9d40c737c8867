import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standing } from '../basePoses';

const upright = extendPose(standing, {
  pelvis: { turn: 90 },
  arms: { flex: 21, abduct: 13, rotate: -55, elbow: 121, pronate: 23, wrist: 50, deviate: 2, fingers: 1 },
  legs: { flex: -2, rotate: 5, knee: 3, ankle: 4 },
  selfContacts: [
    ['leftPalm', 'rightPalm'],
    ['leftFingertips', 'rightFingertips'],
  ],
});
const steppedOut: Pose = {
  pelvis: { tilt: 14 },
  leftLeg: { flex: 35, abduct: 24, rotate: 3, knee: 37, ankle: 13, invert: 21 },
  rightLeg: { flex: 17, abduct: 28, rotate: 3, ankle: -2, invert: 28 },
};
const lowered: Pose = {
  pelvis: { pitch: -4, tilt: 38 },
  neck: { flex: -18 },
  leftLeg: { flex: 98, abduct: 16, rotate: -3, knee: 94, ankle: 34, invert: 7 },
  rightLeg: { flex: 51, abduct: 42, rotate: -5, ankle: -10, invert: 44 },
};

export const sideLunge: Clip = {
  id: 'side-lunge',
  base: upright,
  camera: { azimuth: 76, elevation: 8 },
  posterSec: 2.9,
  keyframes: [
    { holdSec: 0.5, transitionSec: 1.3, breath: 'exhaled', steppingLimbs: ['leftLeg'] },
    { ...steppedOut, transitionSec: 1.1 },
    { ...lowered, holdSec: 0.3, transitionSec: 1.1, breath: 'inhaled' },
    { ...steppedOut, transitionSec: 1.3, steppingLimbs: ['leftLeg'] },
  ],
};
