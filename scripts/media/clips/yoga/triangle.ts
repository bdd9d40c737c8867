import type { Clip } from '../../rig/format';

/** The left leg is the front leg. */
export const triangle: Clip = {
  id: 'triangle',
  base: {
    pelvis: { pitch: -49, tilt: 12, turn: 116 },
    lumbar: { flex: 6, bend: 7, twist: -7 },
    thoracic: { flex: -7, bend: 24, twist: -20 },
    neck: { twist: -15 },
    leftArm: {
      flex: -19,
      abduct: 78,
      rotate: 17,
      elbow: 2,
      pronate: 88,
      wrist: 9,
      deviate: 4,
      fingers: 3,
      shrug: -3,
      protract: 24,
    },
    rightArm: { flex: 13, abduct: 101, rotate: 48, elbow: 2, pronate: -31, fingers: 3 },
    leftLeg: { flex: 87, abduct: 60, rotate: 18, knee: 3, ankle: -36, invert: -4 },
    rightLeg: { flex: 21, abduct: -19, rotate: 9, ankle: 9, invert: 21 },
    contacts: ['soles'],
    selfContacts: [['leftPalm', 'leftInnerCalf']],
  },
  camera: { azimuth: 92, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -50, tilt: 14, turn: 115 },
      thoracic: { flex: -11, twist: -22 },
      leftArm: { flex: -31, abduct: 75, rotate: 19, pronate: 80, deviate: 2, protract: 19 },
      rightArm: { flex: -2, rotate: 51, pronate: -41 },
      rightLeg: { flex: 23 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
