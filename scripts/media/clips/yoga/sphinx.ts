import type { Clip } from '../../rig/format';

export const sphinx: Clip = {
  id: 'sphinx',
  base: {
    pelvis: { pitch: 78 },
    lumbar: { flex: -18 },
    thoracic: { flex: -20 },
    neck: { flex: -26 },
    arms: { flex: 43, abduct: 2, elbow: 84, pronate: 88, wrist: -2, protract: 2 },
    legs: { flex: -7, knee: 3, ankle: -61, invert: -2, toes: -5 },
    contacts: ['pelvis', 'knees', 'insteps', 'elbows', 'palms'],
  },
  camera: { azimuth: 68, elevation: 11 },
  posterSec: 3,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      lumbar: { flex: -16 },
      thoracic: { flex: -24 },
      neck: { flex: -31 },
      arms: { protract: -1 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
