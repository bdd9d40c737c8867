import type { Clip } from '../../rig/format';

export const chair: Clip = {
  id: 'chair',
  base: {
    pelvis: { pitch: 39 },
    lumbar: { flex: -4 },
    thoracic: { flex: -8 },
    arms: { flex: 176, abduct: 5, rotate: -45, elbow: 3, pronate: -45, fingers: 3 },
    legs: { flex: 94, abduct: -2, knee: 84, ankle: 29, invert: -2 },
    contacts: ['soles'],
  },
  camera: { azimuth: 68, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 41 },
      thoracic: { flex: -11 },
      legs: { flex: 89, knee: 74, ankle: 25 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
