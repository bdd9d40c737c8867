import type { Clip } from '../../rig/format';

export const standingForwardFold: Clip = {
  id: 'standing-forward-fold',
  base: {
    pelvis: { pitch: 109 },
    lumbar: { flex: 18 },
    thoracic: { flex: 20 },
    neck: { flex: 15 },
    arms: {
      flex: 112,
      abduct: 17,
      rotate: -17,
      elbow: 56,
      pronate: 52,
      wrist: 9,
      deviate: 4,
      fingers: 10,
      shrug: -3,
      protract: -6,
    },
    legs: { flex: 123, knee: 13 },
    contacts: ['soles', 'fingertips'],
  },
  camera: { azimuth: 80, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 103 },
      lumbar: { flex: 21 },
      thoracic: { flex: 17 },
      arms: { abduct: 15, elbow: 48, wrist: 7, protract: -4 },
      legs: { flex: 118 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
