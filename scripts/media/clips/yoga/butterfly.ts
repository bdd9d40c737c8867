import type { Clip } from '../../rig/format';

export const butterfly: Clip = {
  id: 'butterfly',
  base: {
    pelvis: { tilt: 18, turn: 90 },
    thoracic: { flex: 6 },
    neck: { flex: -6 },
    arms: {
      flex: -3,
      abduct: 14,
      rotate: -25,
      elbow: 79,
      pronate: 94,
      wrist: 36,
      deviate: -18,
      fingers: 30,
      protract: -10,
    },
    legs: { flex: 135, abduct: 59, rotate: 55, knee: 145, ankle: -8, invert: -8 },
    contacts: ['pelvis', 'footEdges'],
    selfContacts: [
      ['leftHeel', 'rightHeel'],
      ['leftBall', 'rightBall'],
      ['leftFingers', 'leftInnerAnkle'],
      ['rightFingers', 'rightInnerAnkle'],
    ],
  },
  camera: { azimuth: 78, elevation: 16 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { tilt: 32 },
      lumbar: { flex: -8 },
      thoracic: { flex: -9 },
      arms: { flex: 17, abduct: 9, rotate: -28, elbow: 61, pronate: 100, deviate: -23, shrug: -3, protract: -4 },
      legs: { flex: 144, abduct: 44, rotate: 57, knee: 106, ankle: -31, invert: 0 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
