import type { Clip } from '../../rig/format';

export const happyBaby: Clip = {
  id: 'happy-baby',
  base: {
    pelvis: { pitch: -95 },
    lumbar: { flex: 5 },
    neck: { flex: 6 },
    arms: {
      flex: 75,
      abduct: 17,
      rotate: 3,
      elbow: -2,
      pronate: -9,
      wrist: 9,
      deviate: -34,
      fingers: 35,
      shrug: 2,
      protract: 4,
    },
    legs: { flex: 140, abduct: 28, rotate: 12, knee: 68, ankle: 8, invert: 5 },
    contacts: ['head', 'upperBack', 'pelvis'],
    selfContacts: [
      ['leftFingers', 'leftOuterAnkle'],
      ['rightFingers', 'rightOuterAnkle'],
    ],
  },
  camera: { azimuth: 64, elevation: 24 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -98 },
      lumbar: { flex: 9 },
      neck: { flex: 3 },
      arms: { protract: 8 },
      legs: { flex: 136, knee: 66 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
