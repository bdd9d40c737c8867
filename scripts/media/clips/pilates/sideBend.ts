import { extendPose } from '../../rig/channels';
import type { Clip, Pose } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { sideLying } from '../basePoses';

const arched = extendPose(mirrorPose(sideLying, {}), {
  pelvis: { pitch: 60 },
  lumbar: { bend: 12 },
  thoracic: { bend: 16 },
  neck: { bend: 2, twist: 0 },
  leftArm: { flex: -3, abduct: 88, rotate: 74, pronate: 77, wrist: 86, fingers: 2, shrug: 0 },
  rightArm: { flex: 0, abduct: 177, rotate: 80, elbow: 20, pronate: -70, wrist: 0, fingers: 8 },
  legs: { flex: 0, knee: 0 },
  leftLeg: { abduct: 3, ankle: 2, invert: 19 },
  rightLeg: { abduct: -10, ankle: -1, invert: -9 },
  contacts: ['leftPalm', 'leftFootEdge'],
  selfContacts: [['rightInnerHeel', 'leftInnerHeel']],
});
const seatedOnHip: Pose = {
  pelvis: { pitch: 52 },
  lumbar: { flex: 4, bend: -26 },
  thoracic: { bend: -13 },
  neck: { bend: -4 },
  leftArm: { flex: 11, abduct: 30, rotate: 71, pronate: 83, wrist: 66 },
  rightArm: { flex: 12, abduct: 47, rotate: 20, elbow: 8, pronate: -20 },
  leftLeg: { flex: 65, abduct: -28, rotate: 14, knee: 83, ankle: -18 },
  rightLeg: { flex: 70, abduct: 25, rotate: -5, knee: 98, ankle: -15 },
  contacts: ['leftPalm', 'leftFootEdge', 'leftHip'],
};
const rising: Pose = {
  pelvis: { pitch: 54 },
  lumbar: { bend: -2 },
  thoracic: { bend: 0 },
  neck: { bend: 0 },
  leftArm: { flex: 0, abduct: 55, pronate: 80 },
  rightArm: { abduct: 92, rotate: 60, elbow: 8 },
  leftLeg: { flex: 34, abduct: -18, rotate: -9, knee: 62 },
  rightLeg: { flex: 36, abduct: 8, rotate: 6, knee: 71 },
};

/** The left side is underneath, because the supporting side is the working side. */
export const sideBend: Clip = {
  id: 'side-bend',
  base: arched,
  camera: { azimuth: -88, elevation: 10 },
  posterSec: 3.5,
  keyframes: [
    { ...seatedOnHip, breath: 'exhaled', holdSec: 0.5, transitionSec: 1 },
    { ...rising, transitionSec: 1.5 },
    { breath: 'inhaled', holdSec: 1, transitionSec: 1.5 },
    { ...rising, transitionSec: 1.1 },
  ],
};
