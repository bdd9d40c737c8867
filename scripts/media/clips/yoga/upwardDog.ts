import type { Clip } from '../../rig/format';

export const upwardDog: Clip = {
  id: 'upward-dog',
  base: {
    pelvis: { pitch: 72 },
    lumbar: { flex: -30 },
    thoracic: { flex: -27 },
    neck: { flex: -16 },
    arms: { flex: 15, abduct: 6, elbow: 2, pronate: 89, wrist: 83, deviate: 6, shrug: -8, protract: -6 },
    legs: { flex: -4, knee: 2, ankle: -72, invert: -2, toes: -5 },
    contacts: ['palms', 'insteps'],
  },
  camera: { azimuth: 82, elevation: 5 },
  posterSec: 3,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      thoracic: { flex: -31 },
      neck: { flex: -19 },
      arms: { flex: 13, wrist: 81, shrug: -11 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
