import type { Clip } from '../../rig/format';

export const cobra: Clip = {
  id: 'cobra',
  base: {
    pelvis: { pitch: 79 },
    lumbar: { flex: -21 },
    thoracic: { flex: -25 },
    neck: { flex: -18 },
    arms: { flex: -19, abduct: 9, rotate: 4, elbow: 103, pronate: 80, wrist: 34, deviate: 2, shrug: -4, protract: -8 },
    legs: { flex: -7, abduct: -2, knee: 3, ankle: -61, invert: -2, toes: -5 },
    contacts: ['pelvis', 'knees', 'insteps', 'palms'],
  },
  camera: { azimuth: 76, elevation: 11 },
  posterSec: 3,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 77 },
      lumbar: { flex: -25 },
      thoracic: { flex: -29 },
      arms: { elbow: 96, wrist: 32 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
