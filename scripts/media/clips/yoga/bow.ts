import type { Clip } from '../../rig/format';

export const bow: Clip = {
  id: 'bow',
  base: {
    pelvis: { pitch: 95 },
    lumbar: { flex: -30 },
    thoracic: { flex: -23 },
    neck: { flex: -23 },
    arms: { flex: -64, elbow: 2, wrist: 3, deviate: -33, fingers: 40, shrug: 12, protract: -20 },
    legs: { flex: -13, abduct: 4, knee: 112, ankle: -35 },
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
      pelvis: { pitch: 94 },
      thoracic: { flex: -26 },
      neck: { flex: -26 },
      arms: { shrug: 26, protract: -13 },
      legs: { flex: -15, knee: 114 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
