import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { standing } from '../basePoses';

const elbowsDown = extendPose(standing, {
  pelvis: { turn: 90 },
  arms: { flex: 33, abduct: 29, rotate: 20, elbow: 151, pronate: -89, wrist: -46, fingers: 37, shrug: -4 },
  selfContacts: [
    ['leftFingertips', 'leftShoulder'],
    ['rightFingertips', 'rightShoulder'],
  ],
});
const elbowsForward: Pose = {
  arms: { flex: 78, abduct: 6, rotate: 0, elbow: 145, pronate: -83, wrist: -58, shrug: 6, protract: 16 },
};
const elbowsUp: Pose = {
  arms: { flex: 134, abduct: 42, rotate: -11, elbow: 148, pronate: -73, wrist: -62, shrug: 16 },
};
const elbowsWide: Pose = {
  thoracic: { flex: -3 },
  arms: { flex: 46, abduct: 78, rotate: 40, elbow: 147, pronate: -85, wrist: -53, shrug: 6, protract: -18 },
};

export const shoulderRolls: Clip = {
  id: 'shoulder-rolls',
  base: elbowsDown,
  camera: { azimuth: 62, elevation: 7 },
  posterSec: 3.3,
  keyframes: [
    { transitionSec: 1.1, breath: 'exhaled' },
    { ...elbowsForward, transitionSec: 1.1 },
    { ...elbowsUp, transitionSec: 1.1, breath: 'inhaled' },
    { ...elbowsWide, transitionSec: 1.1 },
  ],
};
