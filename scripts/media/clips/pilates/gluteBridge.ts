import type { Clip } from '../../rig/format';
import { supineKneesBent } from '../basePoses';

export const gluteBridge: Clip = {
  id: 'glute-bridge',
  base: supineKneesBent,
  camera: { azimuth: 76, elevation: 15 },
  posterSec: 2.8,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.4, transitionSec: 1.8 },
    {
      pelvis: { pitch: -121 },
      thoracic: { flex: 8 },
      neck: { flex: 38 },
      arms: { flex: -30 },
      legs: { flex: 0, knee: 104 },
      contacts: ['head', 'upperBack', 'soles', 'palms'],
      breath: 'exhaled',
      holdSec: 1,
      transitionSec: 1.8,
    },
  ],
};
