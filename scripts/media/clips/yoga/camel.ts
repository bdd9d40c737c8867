import type { Clip } from '../../rig/format';

export const camel: Clip = {
  id: 'camel',
  base: {
    pelvis: { pitch: -16 },
    lumbar: { flex: -18 },
    thoracic: { flex: -19 },
    neck: { flex: -14 },
    arms: {
      flex: -64,
      abduct: -4,
      rotate: 32,
      elbow: 2,
      pronate: -57,
      wrist: 34,
      deviate: -2,
      fingers: 25,
      protract: -19,
    },
    legs: { flex: -14, knee: 109, ankle: 27, toes: 79 },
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
      pelvis: { pitch: -17 },
      lumbar: { flex: -15 },
      thoracic: { flex: -21 },
      neck: { flex: -16 },
      arms: { protract: -22 },
      legs: { flex: -16 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
