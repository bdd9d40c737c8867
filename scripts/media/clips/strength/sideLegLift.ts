import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { sideLying } from '../basePoses';

const legLow = extendPose(sideLying, {
  pelvis: { pitch: 84 },
  lumbar: { bend: -1 },
  thoracic: { bend: -7 },
  neck: { flex: -3, bend: -14 },
  leftArm: { flex: -35, rotate: -27, elbow: 90, pronate: -24, wrist: 21, deviate: 1 },
  rightArm: { flex: 176, abduct: 1, rotate: 2, pronate: 2, wrist: 3, shrug: 4 },
  leftLeg: { flex: 2, abduct: -4, knee: 0, ankle: 0 },
  rightLeg: { flex: 40, rotate: 3, knee: 80, ankle: -29, invert: 6 },
  contacts: ['rightHip', 'rightShoulder', 'rightKnee', 'rightAnkle', 'rightHand'],
  selfContacts: [
    ['rightEar', 'rightUpperArm'],
    ['leftPalm', 'leftOuterHip'],
  ],
});
const legLifted: Pose = {
  leftArm: { abduct: 19, pronate: -27, wrist: 20 },
  leftLeg: { abduct: 38 },
  rightLeg: { ankle: -31, invert: 7 },
};

export const sideLegLift: Clip = {
  id: 'side-leg-lift',
  base: legLow,
  camera: { azimuth: 94, elevation: 14 },
  posterSec: 1.8,
  keyframes: [
    { holdSec: 0.2, transitionSec: 1.6, breath: 'inhaled' },
    { ...legLifted, holdSec: 0.4, transitionSec: 1.8, breath: 'exhaled' },
  ],
};
