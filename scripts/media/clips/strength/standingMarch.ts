import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { standing } from '../basePoses';

const feetDown = extendPose(standing, {
  pelvis: { pitch: 2 },
  arms: { flex: -4, elbow: 82, fingers: 40 },
  legs: { flex: 1, knee: 4, ankle: 5 },
});
const leftKneeUp: Pose = {
  leftArm: { flex: -36 },
  rightArm: { flex: 38, elbow: 88 },
  leftLeg: { flex: 82, abduct: 2, knee: 92, ankle: -12 },
  rightLeg: { flex: 5, abduct: -3, ankle: 2, invert: -3 },
  contacts: ['rightSole'],
};

export const standingMarch: Clip = {
  id: 'standing-march',
  base: feetDown,
  camera: { azimuth: 58, elevation: 7 },
  posterSec: 1,
  keyframes: [
    { holdSec: 0.1, transitionSec: 0.9, breath: 'inhaled' },
    { ...leftKneeUp, holdSec: 0.1, transitionSec: 0.9, breath: 'exhaled' },
    { holdSec: 0.1, transitionSec: 0.9, breath: 'inhaled' },
    { ...mirrorPose(feetDown, leftKneeUp), holdSec: 0.1, transitionSec: 0.9, breath: 'exhaled' },
  ],
};
