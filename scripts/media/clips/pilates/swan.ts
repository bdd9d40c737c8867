import { extendPose } from '../../rig/channels';
import type { Clip } from '../../rig/format';
import { prone } from '../basePoses';

export const swan: Clip = {
  id: 'swan',
  base: extendPose(prone, {
    neck: { flex: -8 },
    arms: { flex: -8, abduct: 16, rotate: 8, elbow: 145, pronate: 85, wrist: 38 },
    contacts: ['chest', 'pelvis', 'knees', 'insteps', 'palms'],
  }),
  camera: { azimuth: 74, elevation: 13 },
  posterSec: 3,
  keyframes: [
    { holdSec: 0.4, transitionSec: 2.2 },
    {
      pelvis: { pitch: 76 },
      lumbar: { flex: -24 },
      thoracic: { flex: -20 },
      neck: { flex: -14 },
      arms: { flex: -5, abduct: 14, rotate: 0, elbow: 88, wrist: 32 },
      legs: { flex: -8 },
      contacts: ['pelvis', 'knees', 'insteps', 'palms'],
      holdSec: 1.2,
      transitionSec: 2.2,
    },
  ],
};
