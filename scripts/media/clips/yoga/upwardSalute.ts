import type { Clip } from '../../rig/format';

export const upwardSalute: Clip = {
  id: 'upward-salute',
  base: {
    pelvis: { tilt: 2, turn: 90 },
    arms: { abduct: 11, rotate: 30, elbow: 6, pronate: -30, fingers: 6 },
    legs: { rotate: 4, ankle: 3 },
    contacts: ['soles'],
  },
  camera: { azimuth: 76, elevation: 8 },
  posterSec: 3.2,
  keyframes: [
    { breath: 'exhaled', holdSec: 0.4, transitionSec: 2.6 },
    {
      pelvis: { tilt: 3 },
      lumbar: { flex: -2 },
      thoracic: { flex: -10 },
      neck: { flex: -20 },
      arms: { flex: -16, abduct: 172, rotate: 88, elbow: 3, pronate: -88, fingers: 3 },
      breath: 'inhaled',
      holdSec: 0.8,
      transitionSec: 2.6,
    },
  ],
};
