import type { Clip } from '../../rig/format';

/** Most of the loop holds the low position, which distinguishes the pose from a push-up. */
export const chaturanga: Clip = {
  id: 'chaturanga',
  base: {
    pelvis: { pitch: 87 },
    thoracic: { flex: -2 },
    neck: { flex: -10 },
    arms: { abduct: 8, rotate: 2, elbow: 104, pronate: 82, wrist: 67 },
    legs: { flex: 3, ankle: 2, toes: 82 },
    contacts: ['palms', 'toes'],
  },
  camera: { azimuth: 80, elevation: 10 },
  posterSec: 1.5,
  keyframes: [
    { breath: 'exhaled', holdSec: 4, transitionSec: 1.4 },
    {
      pelvis: { pitch: 74 },
      neck: { flex: -4 },
      arms: { flex: 64, abduct: 4, rotate: 0, elbow: 3, pronate: 90, wrist: 90, deviate: 4 },
      legs: { ankle: 27, toes: 44 },
      breath: 'inhaled',
      holdSec: 0.4,
      transitionSec: 1.8,
    },
  ],
};
