import type { Clip } from '../../rig/format';

export const boat: Clip = {
  id: 'boat',
  base: {
    pelvis: { pitch: -38 },
    thoracic: { flex: 8 },
    neck: { flex: 24 },
    arms: { flex: 60, abduct: 5, elbow: 2, fingers: 3, protract: -4 },
    legs: { flex: 102, rotate: 2, knee: 50, ankle: -34 },
    contacts: ['pelvis'],
  },
  camera: { azimuth: 76, elevation: 10 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      lumbar: { flex: -5 },
      thoracic: { flex: 10 },
      neck: { flex: 27 },
      arms: { flex: 57, protract: -7 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
