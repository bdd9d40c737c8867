import type { Clip } from '../../rig/format';

export const butterfly: Clip = {
  id: 'butterfly',
  base: {
    pelvis: { tilt: 24, turn: 90 },
    lumbar: { flex: -4 },
    thoracic: { flex: 3 },
    neck: { flex: -6 },
    arms: {
      flex: -6,
      abduct: 14,
      rotate: -25,
      elbow: 82,
      pronate: 96,
      wrist: 36,
      deviate: -20,
      fingers: 30,
      protract: -11,
    },
    legs: { flex: 142, abduct: 59, rotate: 55, knee: 144, ankle: -8, invert: -7 },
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
      lumbar: { flex: -10 },
      thoracic: { flex: -8 },
      arms: { flex: 6, abduct: 7, rotate: -23, elbow: 68, pronate: 101, deviate: -22, shrug: -2, protract: -7 },
      legs: { flex: 147, abduct: 48, knee: 117, ankle: -25, invert: -1 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
