import type { Clip } from '../../rig/format';

export const puppy: Clip = {
  id: 'puppy',
  base: {
    pelvis: { pitch: 127 },
    lumbar: { flex: -3 },
    thoracic: { flex: -5 },
    neck: { flex: -7 },
    arms: { flex: 183, abduct: 9, rotate: -25, elbow: 14, pronate: 64, wrist: 8, deviate: 3 },
    legs: { flex: 130, knee: 94, ankle: -59, invert: -2, toes: -5 },
    contacts: ['palms', 'knees', 'insteps', 'head'],
  },
  camera: { azimuth: 82, elevation: 12 },
  hasClosedEyes: true,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 121 },
      lumbar: { flex: 0 },
      thoracic: { flex: 0 },
      neck: { flex: -5 },
      arms: { flex: 185, wrist: 10 },
      legs: { flex: 125 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
