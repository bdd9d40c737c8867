import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { quadruped } from '../basePoses';

const plank = extendPose(quadruped, {
  pelvis: { pitch: 72 },
  arms: { flex: 74, abduct: 1, deviate: 1, protract: 4 },
  legs: { flex: 2, knee: 0, ankle: 6, toes: 64 },
  contacts: ['palms', 'toes'],
});

export const highPlank: Clip = {
  id: 'high-plank',
  base: plank,
  camera: { azimuth: 80, elevation: 10 },
  keyframes: [{ holdSec: 4.5 }],
};
