import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { quadruped } from '../basePoses';

const handLifted = extendPose(quadruped, {
  pelvis: { pitch: 82 },
  leftArm: { flex: 25, abduct: 35, rotate: -40, elbow: 112, pronate: 0, wrist: 0, fingers: 8 },
  rightArm: { flex: 93, abduct: 11, rotate: -32, elbow: 8, pronate: 69, wrist: 69, deviate: 8 },
  legs: { flex: 81, ankle: -59, toes: -6 },
  contacts: ['rightPalm', 'knees', 'insteps'],
});
const open: Pose = {
  pelvis: { pitch: 69, turn: 1 },
  lumbar: { bend: -1, twist: 12 },
  thoracic: { flex: 1, bend: -1, twist: 46 },
  neck: { twist: 40 },
  leftArm: { flex: 52, abduct: 116, rotate: 10, elbow: 4, protract: -10 },
  rightArm: { flex: 84, abduct: 74, elbow: -2, wrist: 73, deviate: 17, protract: -1 },
  legs: { flex: 72, knee: 93 },
};
const entering: Pose = {
  pelvis: { pitch: 90 },
  lumbar: { flex: 3, twist: -6 },
  thoracic: { flex: 4, twist: -24 },
  neck: { twist: -18 },
  leftArm: { flex: 80, abduct: 19, rotate: -84, elbow: 80, pronate: -50, protract: 9 },
  rightArm: { flex: 97, abduct: -6, rotate: -45, elbow: 36, pronate: 48, wrist: 61, deviate: 1, protract: 1 },
  legs: { flex: 87, knee: 88 },
};
const threaded: Pose = {
  pelvis: { pitch: 118, tilt: 3, turn: -3 },
  lumbar: { flex: 7, bend: 3, twist: -13 },
  thoracic: { flex: 4, bend: -9, twist: -47 },
  neck: { bend: -17, twist: -20 },
  leftArm: { flex: 98, abduct: -18, rotate: -65, elbow: 10, pronate: -36, wrist: -3, shrug: 1, protract: 12 },
  rightArm: { flex: 99, abduct: -9, rotate: -14, elbow: 92, pronate: 42, wrist: 35, deviate: -4, protract: 1 },
  legs: { flex: 116, abduct: -1, knee: 88, toes: -6 },
};

export const threadTheNeedle: Clip = {
  id: 'thread-the-needle',
  base: handLifted,
  camera: { azimuth: -48, elevation: 14 },
  posterSec: 5.4,
  keyframes: [
    { transitionSec: 1.4 },
    { ...open, holdSec: 0.4, transitionSec: 1.4, breath: 'inhaled' },
    { transitionSec: 0.9 },
    { ...entering, transitionSec: 1.3 },
    { ...threaded, holdSec: 1.2, transitionSec: 1.3, breath: 'exhaled' },
    { ...entering, transitionSec: 0.9 },
  ],
};
