import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { quadruped } from '../basePoses';

export const catCow: Clip = {
  id: 'cat-cow',
  base: extendPose(quadruped, {
    pelvis: { pitch: 40 },
    lumbar: { flex: 33 },
    thoracic: { flex: 36 },
    neck: { flex: 30 },
    arms: { flex: 116, wrist: 79, protract: 9 },
    legs: { flex: 38, knee: 88, invert: -2, toes: -5 },
  }),
  camera: { azimuth: 78, elevation: 12 },
  keyframes: [
    { breath: 'exhaled', holdSec: 0.7, transitionSec: 2.6 },
    {
      pelvis: { pitch: 100 },
      lumbar: { flex: -22 },
      thoracic: { flex: -24 },
      neck: { flex: -28 },
      arms: { flex: 57, wrist: 81, protract: 6 },
      legs: { flex: 101, knee: 92 },
      breath: 'inhaled',
      holdSec: 0.7,
      transitionSec: 2.6,
    },
  ],
};
