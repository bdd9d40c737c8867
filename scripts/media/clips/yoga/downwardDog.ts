import type { Clip } from '../../rig/format';

export const downwardDog: Clip = {
  id: 'downward-dog',
  base: {
    pelvis: { pitch: 134 },
    thoracic: { flex: -3 },
    neck: { flex: 4 },
    arms: { flex: 174, abduct: 4, rotate: -14, pronate: 76, wrist: 42, deviate: 4 },
    legs: { flex: 99, knee: 2, ankle: 32, toes: 5 },
    contacts: ['palms', 'toes'],
  },
  camera: { azimuth: 84, elevation: 10 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 135 },
      arms: { flex: 177 },
      legs: { flex: 111, knee: 24, toes: 17 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
