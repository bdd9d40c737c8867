import type { Clip } from '../../rig/format';

export const tiptoeSquat: Clip = {
  id: 'tiptoe-squat',
  base: {
    arms: { flex: 90, rotate: -25, elbow: 2, pronate: 65, fingers: 3 },
    legs: { knee: 3, ankle: -38, toes: 42 },
    contacts: ['toes'],
  },
  camera: { azimuth: 72, elevation: 7 },
  posterSec: 3,
  keyframes: [
    { breath: 'inhaled', holdSec: 0.5, transitionSec: 2.2 },
    {
      pelvis: { pitch: 13 },
      lumbar: { flex: -6 },
      neck: { flex: -7 },
      arms: { flex: 97 },
      legs: { flex: 63, knee: 92, ankle: 0 },
      breath: 'exhaled',
      holdSec: 0.9,
      transitionSec: 2,
    },
  ],
};
