import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorTurnedPose } from '../../rig/mirror';
import { standingHandsOnHips } from '../basePoses';

const hipsForward = extendPose(standingHandsOnHips, {
  pelvis: { tilt: -6, turn: 90 },
  lumbar: { flex: -3 },
  neck: { flex: 6 },
  arms: { pronate: -29, wrist: 30 },
  legs: { flex: -9, abduct: 8, rotate: 8, knee: 10, ankle: 13, invert: 7 },
});
const hipsLeft: Pose = {
  pelvis: { pitch: 6, tilt: 2 },
  lumbar: { flex: -2, bend: -10 },
  thoracic: { bend: 6 },
  neck: { flex: 2, bend: 4 },
  leftArm: { abduct: 31, elbow: 94, pronate: -35, wrist: 26 },
  rightArm: { flex: -37, abduct: 28, rotate: -32, elbow: 99, pronate: -24, wrist: 34 },
  leftLeg: { flex: 12, abduct: -7, rotate: 9, knee: 24, ankle: 15, invert: 0 },
  rightLeg: { flex: 4, abduct: 24, rotate: 6, knee: 7, ankle: 4, invert: 15 },
};
const hipsBack: Pose = {
  pelvis: { tilt: 21 },
  lumbar: { flex: -2 },
  thoracic: { flex: -2 },
  neck: { flex: -10 },
  arms: { flex: -38, pronate: -30 },
  legs: { flex: 33, rotate: 6, ankle: -2 },
};
const hipsRight = mirrorTurnedPose(hipsForward, hipsLeft);

export const hipCircles: Clip = {
  id: 'hip-circles',
  base: hipsForward,
  camera: { azimuth: 72, elevation: 9 },
  posterSec: 1.5,
  keyframes: [
    { holdSec: 0.1, transitionSec: 1.4, breath: 'inhaled' },
    { ...hipsLeft, transitionSec: 1 },
    { ...hipsBack, transitionSec: 1, breath: 'exhaled' },
    { ...hipsRight, transitionSec: 1.4 },
    { holdSec: 0.1, transitionSec: 1.4, breath: 'inhaled' },
    { ...hipsRight, transitionSec: 1 },
    { ...hipsBack, transitionSec: 1, breath: 'exhaled' },
    { ...hipsLeft, transitionSec: 1.4 },
  ],
};
