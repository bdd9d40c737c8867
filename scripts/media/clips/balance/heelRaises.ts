import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { standingHandsOnHips } from '../basePoses';

export const heelRaises: Clip = {
  id: 'heel-raises',
  base: extendPose(standingHandsOnHips, { pelvis: { pitch: 1 }, legs: { flex: -4, rotate: 0, ankle: 6 } }),
  camera: { azimuth: 68, elevation: 7 },
  posterSec: 2,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.4, transitionSec: 1.3 },
    {
      pelvis: { pitch: 0 },
      legs: { ankle: -45, toes: 50 },
      contacts: ['toes'],
      breath: 'inhaled',
      holdSec: 1,
      transitionSec: 1.7,
    },
  ],
};
