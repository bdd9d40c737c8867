import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { standing } from '../basePoses';

export const tree: Clip = {
  id: 'tree',
  base: extendPose(standing, {
    pelvis: { turn: 90, pitch: 2 },
    lumbar: { bend: 2 },
    arms: { flex: -8, abduct: 172, rotate: 88, elbow: 46, pronate: -88, wrist: 32, fingers: 0 },
    rightLeg: { abduct: -5 },
    leftLeg: { flex: 36, abduct: 52, rotate: 52, knee: 158, ankle: 14, invert: 20 },
    contacts: ['rightSole'],
    selfContacts: [
      ['leftArch', 'rightInnerThigh'],
      ['leftPalm', 'rightPalm'],
      ['leftFingertips', 'rightFingertips'],
    ],
  }),
  camera: { azimuth: 86, elevation: 8 },
  keyframes: [{ holdSec: 5 }],
  oscillation: { count: 1, amplitude: { lumbar: { bend: 0.8 } } },
};
