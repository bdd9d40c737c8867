import type { Clip } from '../../rig/format';

/** The trunk turns left, toward the bent knee. */
export const seatedTwist: Clip = {
  id: 'seated-twist',
  base: {
    pelvis: { pitch: -9, tilt: -5, turn: -2 },
    lumbar: { flex: 6, bend: -3 },
    thoracic: { bend: 8, twist: 40 },
    neck: { flex: 3, bend: -4, twist: 44 },
    leftArm: { flex: -7, abduct: 17, rotate: 46, pronate: -25, wrist: 78, deviate: -13, shrug: -3 },
    rightArm: {
      flex: 39,
      abduct: 42,
      rotate: -49,
      elbow: 100,
      pronate: -23,
      wrist: -36,
      deviate: 24,
      fingers: 20,
      shrug: 4,
      protract: -6,
    },
    leftLeg: { flex: 140, knee: 132, ankle: -17, invert: 3 },
    rightLeg: { flex: 79, knee: 2, ankle: 8 },
    contacts: ['pelvis', 'leftSole', 'rightHeel', 'leftPalm'],
    selfContacts: [['rightFingers', 'leftOuterKnee']],
  },
  camera: { azimuth: 68, elevation: 13 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { tilt: -4, turn: -1 },
      lumbar: { twist: 3 },
      thoracic: { twist: 33 },
      neck: { twist: 36 },
      leftArm: { pronate: -27 },
      rightArm: { flex: 44, rotate: -57, elbow: 102, pronate: -27, protract: -4 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
