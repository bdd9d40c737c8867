import type { Clip } from '../../rig/format';

export const downwardDog: Clip = {
  id: 'downward-dog',
  base: {
    pelvis: { pitch: 136 },
    thoracic: { flex: -3 },
    neck: { flex: 4 },
    arms: { flex: 172, abduct: 3, rotate: -15, pronate: 80, wrist: 48 },
    legs: { flex: 92, ankle: 32, toes: 10 },
    contacts: ['palms', 'toes'],
  },
  camera: { azimuth: 84, elevation: 10 },
  posterSec: 3.8,
  keyframes: [
    {
      pelvis: { pitch: 72 },
      thoracic: { flex: 0 },
      neck: { flex: 0 },
      arms: { flex: 78, wrist: 80 },
      legs: { flex: 2, ankle: 6, toes: 64 },
      holdSec: 0.6,
      transitionSec: 2.2,
    },
    { holdSec: 2, transitionSec: 2.2 },
  ],
};
