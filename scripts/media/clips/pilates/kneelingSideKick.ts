import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { kneeling } from '../basePoses';

const tipped = extendPose(kneeling, {
  pelvis: { pitch: 67, turn: 90 },
  lumbar: { bend: -3 },
  thoracic: { bend: -2 },
  neck: { bend: 6 },
  leftArm: { flex: 158, abduct: 46, rotate: -53, elbow: 139, pronate: 14, wrist: 19, fingers: 14 },
  rightArm: { flex: 18, abduct: 75, rotate: 66, elbow: 0, pronate: 94, wrist: 81, deviate: -4, fingers: 2 },
  leftLeg: { abduct: 22, knee: 0, ankle: -52, toes: -12 },
  rightLeg: { flex: 10, abduct: 55, rotate: 14, knee: 92, ankle: -59 },
  contacts: ['rightPalm', 'rightKnee', 'rightInstep'],
  selfContacts: [['leftPalm', 'leftBackOfHead']],
});
const back: Pose = { leftLeg: { flex: -18, abduct: 23 } };
const front: Pose = { leftLeg: { flex: 62, abduct: 13, rotate: 10, ankle: 12, toes: 0 } };

export const kneelingSideKick: Clip = {
  id: 'kneeling-side-kick',
  base: tipped,
  camera: { azimuth: 94, elevation: 24 },
  keyframes: [
    { ...back, breath: 'exhaled', holdSec: 0.4, transitionSec: 1.6 },
    { ...front, breath: 'inhaled', holdSec: 0.4, transitionSec: 1.6 },
  ],
};
