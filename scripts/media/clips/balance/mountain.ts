import type { Clip } from '../../rig/format';

export const mountain: Clip = {
  id: 'mountain',
  base: {
    pelvis: { tilt: 1, turn: 90 },
    arms: { abduct: 13, rotate: 45, elbow: 5, pronate: -42, fingers: 3, shrug: -3 },
    legs: { flex: -3, ankle: 3 },
    contacts: ['soles'],
  },
  camera: { azimuth: 74, elevation: 8 },
  posterSec: 3,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { thoracic: { flex: -2 }, arms: { abduct: 16, shrug: 1 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
