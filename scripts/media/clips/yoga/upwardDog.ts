import type { Clip } from '../../rig/format';

export const upwardDog: Clip = {
  id: 'upward-dog',
  base: {
    pelvis: { pitch: 64 },
    lumbar: { flex: -31 },
    thoracic: { flex: -26 },
    neck: { flex: -9 },
    arms: { flex: 8, abduct: 6, elbow: 2, pronate: 89, wrist: 83, deviate: 6, shrug: -7, protract: -7 },
    legs: { flex: -14, knee: 2, ankle: -69, invert: -2, toes: -5 },
    contacts: ['palms', 'insteps'],
  },
  camera: { azimuth: 82, elevation: 5 },
  posterSec: 3,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 65 },
      thoracic: { flex: -29 },
      neck: { flex: -11 },
      arms: { flex: 6, wrist: 80, shrug: -10 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
