import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { sideLying } from '../basePoses';

const legsLong = extendPose(sideLying, {
  pelvis: { pitch: 85 },
  thoracic: { bend: -5 },
  neck: { flex: -2, bend: -15 },
  leftArm: { flex: 50, abduct: -20, rotate: -66, elbow: 80, pronate: 30, wrist: 61, fingers: 4 },
  rightArm: { pronate: 1, wrist: 3, shrug: 5 },
  legs: { flex: 17, knee: 0 },
  leftLeg: { abduct: 4, ankle: -20 },
  rightLeg: { abduct: -2, ankle: 0, invert: -4 },
  contacts: ['rightHip', 'rightShoulder', 'rightFootEdge', 'rightHand', 'leftPalm'],
  selfContacts: [['rightEar', 'rightUpperArm']],
});
const back: Pose = { thoracic: { bend: -6 }, leftLeg: { flex: -18, ankle: -52, toes: -12 } };
const front: Pose = { thoracic: { bend: -6 }, leftLeg: { flex: 78, abduct: 1, ankle: 12 } };
const rebound = extendPose(front, { leftLeg: { flex: 69 } });

export const sideKick: Clip = {
  id: 'side-kick',
  base: legsLong,
  camera: { azimuth: 86, elevation: 36 },
  posterSec: 1.5,
  keyframes: [
    { ...back, breath: 'exhaled', holdSec: 0.3, transitionSec: 1.5 },
    { ...front, transitionSec: 0.3 },
    { ...rebound, transitionSec: 0.3 },
    { ...front, breath: 'inhaled', transitionSec: 1.7 },
  ],
};
