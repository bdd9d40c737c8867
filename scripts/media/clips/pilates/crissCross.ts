import { supineCurl } from './poses';
import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';

const headCradled = extendPose(supineCurl, {
  neck: { flex: 18 },
  arms: { flex: 150, abduct: 43, rotate: -56, elbow: 135, pronate: 6, wrist: 18, fingers: 14 },
  legs: { flex: 62, knee: 66, ankle: -52, toes: -12 },
  selfContacts: [
    ['leftPalm', 'leftBackOfHead'],
    ['rightPalm', 'rightBackOfHead'],
  ],
});
const twistLeft: Pose = {
  lumbar: { twist: 8 },
  thoracic: { flex: 42, twist: 36 },
  neck: { flex: 16, bend: 2, twist: 14 },
  leftArm: { flex: 156, abduct: 40, wrist: 10 },
  rightArm: { flex: 145, pronate: 9, wrist: 31 },
  leftLeg: { flex: 100, abduct: -4, knee: 104 },
  rightLeg: { flex: 24, knee: 0 },
};
const twistRight = mirrorPose(headCradled, twistLeft);

export const crissCross: Clip = {
  id: 'criss-cross',
  base: headCradled,
  camera: { azimuth: 62, elevation: 20 },
  keyframes: [
    { ...twistLeft, breath: 'exhaled', holdSec: 0.7, transitionSec: 0.85 },
    { breath: 'inhaled', transitionSec: 0.85 },
    { ...twistRight, breath: 'exhaled', holdSec: 0.7, transitionSec: 0.85 },
    { breath: 'inhaled', transitionSec: 0.85 },
  ],
};
