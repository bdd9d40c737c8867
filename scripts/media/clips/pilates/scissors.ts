import { supineCurl } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const leftLegHigh: Pose = {
  arms: { fingers: 25 },
  leftArm: { flex: 84, abduct: 3, rotate: -20, elbow: 38, pronate: -15, wrist: 6 },
  rightArm: { flex: 88, abduct: -13, rotate: -13, elbow: 30, pronate: -6, wrist: 17 },
  legs: { knee: 0, ankle: -52, toes: -12 },
  leftLeg: { flex: 96, abduct: -3 },
  rightLeg: { flex: 10 },
  selfContacts: [
    ['leftPalm', 'leftOuterCalf'],
    ['rightPalm', 'leftInnerCalf'],
  ],
};
const leftPulse = extendPose(leftLegHigh, {
  leftArm: { flex: 78, rotate: -16, elbow: 63, pronate: -11, wrist: 9 },
  rightArm: { flex: 79, elbow: 56, pronate: 3, wrist: 20 },
  leftLeg: { flex: 104 },
});
const switching: Pose = {
  arms: { flex: 90, abduct: 14, rotate: -40, elbow: 42, pronate: 10, fingers: 16 },
  legs: { flex: 54, knee: 0, ankle: -52, toes: -12 },
};
const rightPulse = mirrorPose(supineCurl, leftPulse);
const rightLegHigh = mirrorPose(supineCurl, leftLegHigh);

export const scissors: Clip = {
  id: 'scissors',
  base: supineCurl,
  camera: { azimuth: 76, elevation: 13 },
  posterSec: 0.8,
  keyframes: [
    { ...switching, breath: 'inhaled', transitionSec: 0.8 },
    { ...leftPulse, transitionSec: 0.3 },
    { ...leftLegHigh, transitionSec: 0.3 },
    { ...leftPulse, breath: 'exhaled', transitionSec: 0.8 },
    { ...switching, breath: 'inhaled', transitionSec: 0.8 },
    { ...rightPulse, transitionSec: 0.3 },
    { ...rightLegHigh, transitionSec: 0.3 },
    { ...rightPulse, breath: 'exhaled', transitionSec: 0.8 },
  ],
};
