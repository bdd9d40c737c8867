import type { Clip } from '../../rig/format';

export const cobra: Clip = {
  id: 'cobra',
  base: {
    pelvis: { pitch: 79 },
    lumbar: { flex: -21 },
    thoracic: { flex: -25 },
    neck: { flex: -18 },
    arms: { flex: -20, abduct: 9, rotate: 5, elbow: 105, pronate: 80, wrist: 33, deviate: 2, shrug: -4, protract: -8 },
    legs: { flex: -7, abduct: -2, knee: 3, ankle: -60, invert: -2, toes: -5 },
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
      arms: { elbow: 98, wrist: 31 },
      legs: { flex: -9 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
