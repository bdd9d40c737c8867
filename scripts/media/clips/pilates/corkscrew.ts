import { legsVertical } from './poses';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const legsLeft: Pose = {
  pelvis: { turn: 14 },
  lumbar: { twist: -6 },
  thoracic: { twist: -8 },
  legs: { flex: 74 },
  leftLeg: { abduct: 12 },
  rightLeg: { abduct: -18 },
};
const legsLow: Pose = { legs: { flex: 56 } };
const legsRight = mirrorPose(legsVertical, legsLeft);

export const corkscrew: Clip = {
  id: 'corkscrew',
  base: legsVertical,
  camera: { azimuth: 54, elevation: 22 },
  posterSec: 2.65,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.25, transitionSec: 1 },
    { ...legsLeft, breath: 'inhaled', transitionSec: 0.7 },
    { ...legsLow, transitionSec: 0.7 },
    { ...legsRight, transitionSec: 1 },
    { breath: 'exhaled', holdSec: 0.25, transitionSec: 1 },
    { ...legsRight, breath: 'inhaled', transitionSec: 0.7 },
    { ...legsLow, transitionSec: 0.7 },
    { ...legsLeft, transitionSec: 1 },
  ],
};
