import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { kneeling } from '../basePoses';

const spineLong = extendPose(kneeling, {
  pelvis: { pitch: 53 },
  lumbar: { flex: 12 },
  thoracic: { flex: 4 },
  neck: { flex: -4 },
  leftArm: { flex: 73, abduct: 6, elbow: 7, pronate: 70, wrist: 9, fingers: 18 },
  rightArm: { flex: 71, abduct: 2, elbow: 9, pronate: 70, wrist: 10, fingers: 18 },
  leftLeg: { flex: 115, knee: 3, ankle: 11 },
  rightLeg: { flex: 53, knee: 91, ankle: -59, toes: -6 },
  contacts: ['rightKnee', 'rightInstep', 'leftHeel', 'fingertips'],
});
const folded: Pose = {
  pelvis: { pitch: 66 },
  lumbar: { flex: 15 },
  thoracic: { flex: 8 },
  neck: { flex: 2 },
  leftArm: { flex: 54, abduct: 7, rotate: 2, elbow: 66, pronate: 68, wrist: 24 },
  rightArm: { flex: 54, elbow: 67, wrist: 25 },
  leftLeg: { flex: 128, ankle: 14 },
  rightLeg: { flex: 66 },
};

export const halfSplit: Clip = {
  id: 'half-split',
  base: spineLong,
  camera: { azimuth: 80, elevation: 10 },
  posterSec: 2.8,
  keyframes: [
    { holdSec: 0.4, transitionSec: 2.4, breath: 'inhaled' },
    { ...folded, holdSec: 1.5, transitionSec: 2.2, breath: 'exhaled' },
  ],
};
