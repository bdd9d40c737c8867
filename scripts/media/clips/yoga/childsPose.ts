import type { Clip } from '../../rig/format';
import { quadruped } from '../basePoses';

export const childsPose: Clip = {
  id: 'childs-pose',
  base: quadruped,
  camera: { azimuth: 82, elevation: 14 },
  keyframes: [
    {
      pelvis: { pitch: 58 },
      lumbar: { flex: 34 },
      thoracic: { flex: 20 },
      neck: { flex: 4 },
      arms: { flex: 182, abduct: 10, rotate: -40, elbow: 10, pronate: 55, wrist: 14 },
      legs: { flex: 134, abduct: 16, rotate: 8, knee: 166 },
      contacts: ['palms', 'knees', 'insteps', 'head'],
      holdSec: 5,
    },
  ],
};
