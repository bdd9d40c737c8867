import type { Clip } from '../../rig/format';

export const camel: Clip = {
  id: 'camel',
  base: {
    pelvis: { pitch: -16 },
    lumbar: { flex: -19 },
    thoracic: { flex: -17 },
    neck: { flex: -14 },
    arms: {
      flex: -60,
      abduct: -5,
      rotate: 32,
      elbow: 2,
      pronate: -57,
      wrist: 32,
      deviate: -2,
      fingers: 25,
      protract: -17,
    },
    legs: { flex: -10, knee: 113, ankle: 31, toes: 76 },
    contacts: ['knees', 'toes'],
    selfContacts: [
      ['leftFingers', 'leftHeel'],
      ['rightFingers', 'rightHeel'],
    ],
  },
  camera: { azimuth: 80, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -15 },
      neck: { flex: -16 },
      arms: { flex: -63 },
      legs: { knee: 111 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
