import type { Clip } from '../../rig/format';

export const childsPose: Clip = {
  id: 'childs-pose',
  base: {
    pelvis: { pitch: 60 },
    lumbar: { flex: 34 },
    thoracic: { flex: 20 },
    neck: { flex: 3 },
    arms: { flex: 180, abduct: 10, rotate: -39, elbow: 9, pronate: 50, wrist: 11 },
    legs: { flex: 131, abduct: 18, rotate: 6, knee: 164, ankle: -59, invert: -11, toes: -2 },
    contacts: ['palms', 'knees', 'insteps', 'head'],
  },
  camera: { azimuth: 80, elevation: 14 },
  hasClosedEyes: true,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 58 },
      lumbar: { flex: 36 },
      thoracic: { flex: 23 },
      neck: { flex: 0 },
      arms: { flex: 183 },
      legs: { flex: 128, knee: 162 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
