import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { sideLying } from '../basePoses';

const ankleHeld = extendPose(sideLying, {
  pelvis: { pitch: 84 },
  lumbar: { bend: -1 },
  thoracic: { bend: -6 },
  neck: { flex: -4, bend: -15 },
  leftArm: { flex: -20, abduct: -7, rotate: -1, elbow: 13, pronate: 2, wrist: -2, fingers: 42, protract: -10 },
  rightArm: { flex: 177, abduct: 1, rotate: 2, pronate: 3, wrist: 3, shrug: 3 },
  leftLeg: { flex: -2, abduct: -2, knee: 157, ankle: -40 },
  rightLeg: { flex: 28, abduct: -1, rotate: 6, knee: 44, ankle: -33, invert: 7 },
  contacts: ['rightHip', 'rightShoulder', 'rightKnee', 'rightAnkle', 'rightHand'],
  selfContacts: [
    ['rightEar', 'rightUpperArm'],
    ['leftPalm', 'leftOuterAnkle'],
  ],
});
const thighBack: Pose = {
  thoracic: { bend: -7 },
  leftArm: { flex: -25, elbow: 10 },
  leftLeg: { flex: -14, knee: 148 },
  rightLeg: { ankle: -35, invert: 8 },
};

export const quadStretch: Clip = {
  id: 'quad-stretch',
  base: ankleHeld,
  camera: { azimuth: 118, elevation: 44 },
  posterSec: 2.5,
  keyframes: [
    { holdSec: 0.3, transitionSec: 2.2, breath: 'inhaled' },
    { ...thighBack, holdSec: 1.8, transitionSec: 2, breath: 'exhaled' },
  ],
};
