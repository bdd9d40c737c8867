import type { Clip } from '../../rig/format';

/** The left leg is the front leg. */
export const pyramid: Clip = {
  id: 'pyramid',
  base: {
    pelvis: { pitch: 94 },
    lumbar: { flex: 12, bend: 7 },
    thoracic: { flex: 7, twist: 2 },
    leftArm: {
      flex: 88,
      abduct: -8,
      rotate: -7,
      elbow: 31,
      pronate: 4,
      wrist: 6,
      deviate: 5,
      fingers: 12,
      protract: 10,
    },
    rightArm: { flex: 87, abduct: -13, rotate: -5, elbow: 31, wrist: 18, deviate: 8, fingers: 12, protract: 11 },
    leftLeg: { flex: 122, knee: 3, ankle: -26 },
    rightLeg: { flex: 67, rotate: 33, ankle: 24, invert: 13 },
    contacts: ['soles'],
    selfContacts: [
      ['leftPalm', 'leftOuterAnkle'],
      ['rightPalm', 'leftInnerAnkle'],
    ],
  },
  camera: { azimuth: 82, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 89, tilt: 1 },
      lumbar: { bend: 11 },
      thoracic: { flex: 4 },
      leftArm: { elbow: 18, pronate: 6, deviate: 11, protract: 23 },
      rightArm: { abduct: -10, rotate: -3, elbow: 17, pronate: -6, wrist: 15, deviate: 17, protract: 24 },
      leftLeg: { flex: 118 },
      rightLeg: { flex: 62, abduct: -3 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
