import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { seated } from '../basePoses';

const upright = extendPose(seated, {
  arms: { flex: 12, abduct: 18, rotate: 1, elbow: 56, pronate: 88, wrist: 25, fingers: 22, shrug: 1, protract: -1 },
  leftLeg: { flex: 102, abduct: 36, rotate: 69, knee: 127, ankle: 6, invert: 12 },
  rightLeg: { flex: 101, abduct: 37, rotate: 68, knee: 145, ankle: 24, invert: 13 },
  contacts: ['pelvis', 'footEdges'],
  selfContacts: [
    ['leftPalm', 'leftInnerKnee'],
    ['rightPalm', 'rightInnerKnee'],
  ],
});
const tiltedLeft: Pose = {
  pelvis: { pitch: -1 },
  thoracic: { bend: 2 },
  neck: { flex: 3, bend: 38 },
  leftArm: { flex: 13, elbow: 57, pronate: 91, wrist: 20 },
  rightArm: { abduct: 17, pronate: 90, wrist: 21 },
  leftLeg: { flex: 101, abduct: 35, knee: 126, ankle: 9, invert: 10 },
  rightLeg: { rotate: 67, ankle: 28, invert: 11 },
};

export const neckRelease: Clip = {
  id: 'neck-release',
  base: upright,
  camera: { azimuth: 18, elevation: 9 },
  posterSec: 1.6,
  keyframes: [
    { transitionSec: 1.6, breath: 'inhaled' },
    { ...tiltedLeft, holdSec: 1.8, transitionSec: 1.6, breath: 'exhaled' },
    { transitionSec: 1.6, breath: 'inhaled' },
    { ...mirrorPose(upright, tiltedLeft), holdSec: 1.8, transitionSec: 1.6, breath: 'exhaled' },
  ],
};
