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
  pelvis: { turn: 104 },
  lumbar: { twist: 12 },
  thoracic: { twist: 42 },
  neck: { twist: 26 },
  leftArm: { flex: -46, abduct: 20, rotate: -66, elbow: 36 },
  rightArm: { flex: 52, abduct: 10, rotate: -66, elbow: 52 },
  leftLeg: { flex: 3, abduct: 8, rotate: -7, knee: 7, ankle: 5, invert: 7 },
  rightLeg: { abduct: 0, rotate: 22, knee: 14, ankle: 12, invert: -1 },
};

export const standingTwist: Clip = {
  id: 'standing-twist',
  base: centered,
  camera: { azimuth: 88, elevation: 8 },
  posterSec: 1.3,
  keyframes: [
    { transitionSec: 1.3, breath: 'inhaled' },
    { ...turnedLeft, holdSec: 0.2, transitionSec: 1.3, breath: 'exhaled' },
    { transitionSec: 1.3, breath: 'inhaled' },
    { ...mirrorTurnedPose(centered, turnedLeft), holdSec: 0.2, transitionSec: 1.3, breath: 'exhaled' },
  ],
};
