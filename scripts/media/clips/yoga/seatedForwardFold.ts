import type { Clip } from '../../rig/format';

export const seatedForwardFold: Clip = {
  id: 'seated-forward-fold',
  base: {
    pelvis: { pitch: 33 },
    lumbar: { flex: 25 },
    thoracic: { flex: 21 },
    neck: { flex: 8 },
    arms: { flex: 101, abduct: 9, rotate: -25, elbow: 66, pronate: -12, wrist: 18, deviate: 13, fingers: 28 },
    legs: { flex: 122, rotate: -2, knee: 3, ankle: 6 },
    contacts: ['pelvis', 'heels'],
    selfContacts: [
      ['leftPalm', 'leftOuterAnkle'],
      ['rightPalm', 'rightOuterAnkle'],
    ],
  },
  camera: { azimuth: 80, elevation: 12 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 28 },
      lumbar: { flex: 29 },
      thoracic: { flex: 18 },
      arms: { elbow: 59, deviate: 19, protract: 3 },
      legs: { flex: 116, rotate: -4, ankle: 2 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
