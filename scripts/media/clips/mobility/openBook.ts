import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { sideLying } from '../basePoses';

const closed = extendPose(sideLying, {
  pelvis: { pitch: 83, tilt: -2 },
  lumbar: { flex: -2 },
  thoracic: { flex: -1, bend: -19 },
  neck: { flex: -1, bend: -7, twist: 0 },
  leftArm: { flex: 87, abduct: -30, rotate: 2, elbow: 3, pronate: -10, wrist: 27, fingers: 4, protract: 14 },
  rightArm: { flex: 90, abduct: 4, rotate: -2, pronate: 10, wrist: 2, fingers: 4, shrug: -3, protract: 24 },
  leftLeg: { flex: 76, abduct: -12, knee: 91 },
  rightLeg: { flex: 75, abduct: 3, rotate: 5, knee: 92, ankle: -29, invert: 7 },
  contacts: ['head', 'rightHip', 'rightShoulder', 'rightKnee', 'rightAnkle', 'rightHand'],
  selfContacts: [['leftInnerHeel', 'rightInnerHeel']],
});
const armUp: Pose = {
  pelvis: { pitch: 88 },
  lumbar: { flex: -5, twist: 3 },
  thoracic: { flex: -2, bend: -14, twist: 14 },
  neck: { flex: 28, bend: -13, twist: 28 },
  leftArm: { flex: 68, abduct: 64, wrist: 0, protract: 0 },
  rightArm: { flex: 85, abduct: 22, pronate: 9, shrug: -4 },
  leftLeg: { rotate: 6, ankle: -12, invert: 2 },
  rightLeg: { abduct: 4, rotate: 1, ankle: -32 },
};
const open: Pose = {
  pelvis: { pitch: 88 },
  lumbar: { flex: -6, bend: -1, twist: 12 },
  thoracic: { flex: -3, bend: -16, twist: 46 },
  neck: { flex: 13, bend: -10, twist: 48 },
  leftArm: { abduct: 106, wrist: 0, protract: -14 },
  rightArm: { flex: 89, abduct: 62, pronate: 12, protract: -14 },
  leftLeg: { rotate: 6, ankle: -11, invert: 2 },
  rightLeg: { abduct: 4, rotate: 0, ankle: -32 },
};

export const openBook: Clip = {
  id: 'open-book',
  base: closed,
  camera: { azimuth: 52, elevation: 30 },
  posterSec: 2.6,
  keyframes: [
    { holdSec: 0.4, transitionSec: 1.6, breath: 'exhaled' },
    { ...armUp, transitionSec: 1.6, breath: 'inhaled' },
    { ...open, holdSec: 1.4, transitionSec: 1.6 },
    { ...armUp, transitionSec: 1.6, breath: 'inhaled' },
  ],
};
