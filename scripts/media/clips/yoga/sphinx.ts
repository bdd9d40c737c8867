import type { Clip } from '../../rig/format';

export const sphinx: Clip = {
  id: 'sphinx',
  base: {
    pelvis: { pitch: 80 },
    lumbar: { flex: -22 },
    thoracic: { flex: -20 },
    neck: { flex: -24 },
    arms: { flex: 41, abduct: 2, elbow: 84, pronate: 88, wrist: -2 },
    legs: { flex: -6, knee: 3, ankle: -60, invert: -2, toes: -5 },
    contacts: ['pelvis', 'knees', 'insteps', 'elbows', 'palms'],
  },
  camera: { azimuth: 68, elevation: 11 },
  posterSec: 3,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 82 },
      thoracic: { flex: -25 },
      neck: { flex: -28 },
      arms: { protract: -4 },
      legs: { flex: -4 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
