import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorTurnedPose } from '../../rig/mirror';
import { standing } from '../basePoses';

const centered = extendPose(standing, {
  pelvis: { turn: 90 },
  arms: { abduct: 32, elbow: 14 },
  legs: { flex: 2, abduct: 3, rotate: 8, knee: 10, ankle: 8, invert: 3 },
});
const turnedLeft: Pose = {
  pelvis: { turn: 106 },
  lumbar: { twist: 10 },
  thoracic: { twist: 34 },
  neck: { twist: 26 },
  leftArm: { flex: -38, abduct: 18, rotate: -72, elbow: 66 },
  rightArm: { flex: 38, abduct: 4, rotate: -66, elbow: 78 },
  leftLeg: { flex: 3, abduct: 8, rotate: -9, knee: 7, ankle: 4, invert: 7 },
  rightLeg: { abduct: 0, rotate: 24, knee: 14, ankle: 12, invert: -1 },
};

export const standingTwist: Clip = {
  id: 'standing-twist',
  base: centered,
  camera: { azimuth: 88, elevation: 8 },
  posterSec: 1.2,
  keyframes: [
    { transitionSec: 1.2, breath: 'inhaled' },
    { ...turnedLeft, holdSec: 0.2, transitionSec: 1.2, breath: 'exhaled' },
    { transitionSec: 1.2, breath: 'inhaled' },
    { ...mirrorTurnedPose(centered, turnedLeft), holdSec: 0.2, transitionSec: 1.2, breath: 'exhaled' },
  ],
};
