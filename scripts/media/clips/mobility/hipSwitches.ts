import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { seated } from '../basePoses';

const kneesUp = extendPose(seated, {
  pelvis: { pitch: -28 },
  lumbar: { flex: 9 },
  neck: { flex: 16 },
  arms: { flex: -39, abduct: 9, rotate: 37, elbow: 15, pronate: 12, wrist: 65 },
  legs: { flex: 116, abduct: 28, rotate: -11, knee: 105, ankle: 2 },
  contacts: ['pelvis', 'heels', 'palms'],
});
const kneesLeft: Pose = {
  pelvis: { pitch: -38, turn: 43 },
  lumbar: { bend: -7, twist: -9 },
  thoracic: { bend: -6, twist: -13 },
  neck: { flex: 19, bend: -5, twist: 10 },
  leftArm: {
    flex: -37,
    abduct: 10,
    rotate: 39,
    elbow: 37,
    pronate: 37,
    wrist: 57,
    deviate: -16,
    shrug: 3,
    protract: 2,
  },
  rightArm: { flex: -47, abduct: 1, rotate: 39, elbow: 9, pronate: -4, deviate: 3, shrug: -1, protract: -2 },
  leftLeg: { flex: 80, abduct: 35, rotate: 51, knee: 103, ankle: 35, invert: -4 },
  rightLeg: { flex: 54, abduct: 9, rotate: -49, knee: 112, ankle: 40, invert: -5 },
  contacts: ['leftHip', 'heels', 'palms'],
};

export const hipSwitches: Clip = {
  id: 'hip-switches',
  base: kneesUp,
  camera: { azimuth: 26, elevation: 22 },
  posterSec: 1.7,
  keyframes: [
    { transitionSec: 1.7, breath: 'inhaled' },
    { ...kneesLeft, holdSec: 0.8, transitionSec: 1.7, breath: 'exhaled' },
    { transitionSec: 1.7, breath: 'inhaled' },
    { ...mirrorPose(kneesUp, kneesLeft), holdSec: 0.8, transitionSec: 1.7, breath: 'exhaled' },
  ],
};
