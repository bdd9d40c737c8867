import { supineCurl } from './poses';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const leftKneeIn: Pose = {
  arms: { fingers: 25 },
  leftArm: { flex: 48, abduct: 9, rotate: -19, elbow: 67, pronate: -14, wrist: 10 },
  rightArm: { flex: 44, abduct: -13, rotate: -22, elbow: 91, pronate: 14, wrist: 20 },
  legs: { ankle: -52, toes: -12 },
  leftLeg: { flex: 110, knee: 118 },
  rightLeg: { flex: 20, knee: 0 },
  selfContacts: [
    ['leftPalm', 'leftOuterCalf'],
    ['rightPalm', 'leftInnerKnee'],
  ],
};
const switching: Pose = {
  arms: { flex: 72, abduct: 20, rotate: -50, elbow: 62, pronate: 20, fingers: 15 },
  legs: { flex: 68, knee: 72, ankle: -52, toes: -12 },
};
const rightKneeIn = mirrorPose(supineCurl, leftKneeIn);

export const singleLegStretch: Clip = {
  id: 'single-leg-stretch',
  base: supineCurl,
  camera: { azimuth: 68, elevation: 16 },
  keyframes: [
    { ...leftKneeIn, breath: 'exhaled', holdSec: 0.7, transitionSec: 0.7 },
    { ...switching, breath: 'inhaled', transitionSec: 0.7 },
    { ...rightKneeIn, breath: 'exhaled', holdSec: 0.7, transitionSec: 0.7 },
    { ...switching, breath: 'inhaled', transitionSec: 0.7 },
  ],
};
