import type { Clip } from '../../rig/format';
import { quadruped } from '../basePoses';

export const catCow: Clip = {
  id: 'cat-cow',
  base: quadruped,
  camera: { azimuth: 75, elevation: 12 },
  keyframes: [
    {
      pelvis: { pitch: 102 },
      lumbar: { flex: -22 },
      thoracic: { flex: -24 },
      neck: { flex: -42 },
      arms: { flex: 60, protract: 6 },
      legs: { flex: 102 },
      holdSec: 0.7,
      transitionSec: 2.3,
    },
    {
      pelvis: { pitch: 44 },
      lumbar: { flex: 36 },
      thoracic: { flex: 38 },
      neck: { flex: 30 },
      arms: { flex: 120, protract: 10 },
      legs: { flex: 44 },
      holdSec: 0.7,
      transitionSec: 2.3,
    },
  ],
};
