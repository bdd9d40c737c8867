import type { Clip } from '../../rig/format';

/** The left leg is the front leg. */
export const pyramid: Clip = {
  id: 'pyramid',
  base: {
    pelvis: { pitch: 87 },
    lumbar: { flex: 24, bend: 6, twist: 2 },
    thoracic: { flex: 12, twist: 2 },
    neck: { flex: 4 },
    leftArm: {
      flex: 95,
      abduct: -9,
      rotate: -8,
      elbow: 37,
      pronate: 4,
      wrist: 6,
      deviate: 2,
      fingers: 12,
      protract: 6,
    },
    rightArm: { flex: 94, abduct: -13, rotate: -5, elbow: 37, wrist: 18, deviate: 4, fingers: 12, protract: 7 },
    leftLeg: { flex: 115, knee: 3, ankle: -26 },
    rightLeg: { flex: 60, rotate: 33, ankle: 24, invert: 13 },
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
      pelvis: { pitch: 80 },
      lumbar: { flex: 30, bend: 10 },
      leftArm: { flex: 99, elbow: 30, protract: 10 },
      rightArm: { flex: 97, elbow: 31, pronate: -3, deviate: 8, protract: 12 },
      leftLeg: { flex: 108 },
      rightLeg: { flex: 53 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
