import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { supine } from '../basePoses';

const hollow = extendPose(supine, {
  pelvis: { pitch: -101 },
  lumbar: { flex: 14 },
  thoracic: { flex: 30 },
  neck: { flex: 16 },
  arms: { flex: 176, abduct: 10, rotate: -15, pronate: 10, fingers: 4, protract: 0 },
  legs: { flex: 9, abduct: -3, ankle: -50, toes: -10 },
  contacts: ['pelvis', 'midBack'],
});

export const hollowHold: Clip = {
  id: 'hollow-hold',
  base: hollow,
  camera: { azimuth: 82, elevation: 11 },
  keyframes: [{ holdSec: 4.5 }],
};
