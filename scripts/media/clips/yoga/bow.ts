import type { Clip } from '../../rig/format';

export const bow: Clip = {
  id: 'bow',
  base: {
    pelvis: { pitch: 99 },
    lumbar: { flex: -31 },
    thoracic: { flex: -25 },
    neck: { flex: -24 },
    arms: { flex: -64, elbow: 2, wrist: 3, deviate: -31, fingers: 40, shrug: 8, protract: -19 },
    legs: { flex: -7, abduct: 4, rotate: -2, knee: 115, ankle: -35 },
    contacts: ['pelvis'],
    selfContacts: [
      ['leftPalm', 'leftOuterAnkle'],
      ['rightPalm', 'rightOuterAnkle'],
    ],
  },
  camera: { azimuth: 80, elevation: 10 },
  posterSec: 3,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      thoracic: { flex: -27 },
      neck: { flex: -27 },
      arms: { deviate: -34, shrug: 20, protract: -16 },
      legs: { flex: -9 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
