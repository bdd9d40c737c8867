import type { Clip } from '../../rig/format';

/** The trunk turns left, toward the bent knee. */
export const seatedTwist: Clip = {
  id: 'seated-twist',
  base: {
    pelvis: { pitch: -9, tilt: -5, turn: -2 },
    lumbar: { flex: 6, bend: -3 },
    thoracic: { bend: 8, twist: 40 },
    neck: { flex: 3, bend: -4, twist: 44 },
    leftArm: { flex: -7, abduct: 17, rotate: 46, pronate: -25, wrist: 78, deviate: -14, shrug: -3 },
    rightArm: {
      flex: 51,
      abduct: 41,
      rotate: -55,
      elbow: 99,
      pronate: -31,
      wrist: -60,
      deviate: -3,
      fingers: 20,
      shrug: 4,
      protract: -5,
    },
    leftLeg: { flex: 140, knee: 132, ankle: -17, invert: 3 },
    rightLeg: { flex: 79, knee: 2, ankle: 9 },
    contacts: ['pelvis', 'leftSole', 'rightHeel', 'leftPalm'],
    selfContacts: [['rightFingers', 'leftOuterKnee']],
  },
  camera: { azimuth: 68, elevation: 13 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { turn: -1 },
      lumbar: { flex: 9, twist: 5 },
      thoracic: { twist: 34 },
      neck: { twist: 36 },
      leftArm: { wrist: 76, shrug: -6 },
      rightArm: { flex: 53, rotate: -59, elbow: 102, pronate: -40, protract: 2 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
