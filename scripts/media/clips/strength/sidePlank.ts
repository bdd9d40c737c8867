import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { mirrorPose } from '../../rig/mirror';
import { sideLying } from '../basePoses';

const lifted = extendPose(mirrorPose(sideLying, {}), {
  pelvis: { pitch: 73 },
  thoracic: { bend: 0 },
  neck: { bend: 0, twist: -4 },
  leftArm: { flex: 4, abduct: 73, rotate: 11, elbow: 86, pronate: 90, wrist: -3, fingers: 0, shrug: 0 },
  rightArm: { flex: 0, abduct: 107, rotate: 80, elbow: 0, pronate: 0, wrist: 0, fingers: 4 },
  leftLeg: { flex: 0, abduct: -3.5, rotate: -2, knee: 0, ankle: 4, invert: 1 },
  rightLeg: { flex: 0, abduct: -3.5, knee: 0, ankle: 2, invert: -1 },
  contacts: ['leftElbow', 'leftPalm', 'leftFootEdge'],
  selfContacts: [['rightInnerHeel', 'leftInnerHeel']],
});

/** The left side is underneath, because the supporting side is the working side. */
export const sidePlank: Clip = {
  id: 'side-plank',
  base: lifted,
  camera: { azimuth: -112, elevation: 14 },
  keyframes: [{ holdSec: 4.5 }],
};
