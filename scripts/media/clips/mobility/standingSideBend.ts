import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorTurnedPose } from '../../rig/mirror';
import { standing } from '../basePoses';

const upright = extendPose(standing, {
  pelvis: { turn: 90 },
  arms: { abduct: 12 },
  legs: { flex: -3, abduct: 3, ankle: 3, invert: 2 },
});
const armRaised: Pose = {
  thoracic: { bend: -3 },
  leftArm: { abduct: 140, rotate: 75, elbow: 14, pronate: -60, fingers: 6 },
};
const bentRight: Pose = {
  pelvis: { pitch: 3 },
  lumbar: { bend: -15 },
  thoracic: { bend: -20 },
  neck: { bend: -5 },
  leftArm: { abduct: 173, rotate: 86, elbow: 24, pronate: -80, fingers: 6 },
  rightArm: { abduct: 39 },
  leftLeg: { abduct: -3, invert: 0 },
  rightLeg: { flex: -4, abduct: 9, ankle: 4, invert: 6, toes: -1 },
};

export const standingSideBend: Clip = {
  id: 'standing-side-bend',
  base: upright,
  camera: { azimuth: 88, elevation: 7 },
  posterSec: 2.5,
  keyframes: [
    { transitionSec: 1.4 },
    { ...armRaised, transitionSec: 1.1, breath: 'inhaled' },
    { ...bentRight, holdSec: 0.6, transitionSec: 1.1, breath: 'exhaled' },
    { ...armRaised, transitionSec: 1.4 },
    { transitionSec: 1.4 },
    { ...mirrorTurnedPose(upright, armRaised), transitionSec: 1.1, breath: 'inhaled' },
    { ...mirrorTurnedPose(upright, bentRight), holdSec: 0.6, transitionSec: 1.1, breath: 'exhaled' },
    { ...mirrorTurnedPose(upright, armRaised), transitionSec: 1.4 },
  ],
};
