import type { Clip } from '../../rig/format';

/** The left hand and knee bear the weight. */
export const kneelingSideBalance: Clip = {
  id: 'kneeling-side-balance',
  base: {
    pelvis: { pitch: -76, tilt: 1, turn: 105 },
    lumbar: { bend: -6, twist: -4 },
    thoracic: { flex: -2, twist: -8 },
    leftArm: { flex: 14, abduct: 72, rotate: 70, pronate: 83, wrist: 80, protract: 7 },
    rightArm: { flex: 10, abduct: 111, rotate: 47, elbow: 2, pronate: -34, fingers: 3 },
    leftLeg: { flex: 50, abduct: 70, knee: 92, ankle: -59, invert: -2, toes: -5 },
    rightLeg: { flex: -3, abduct: 15, rotate: 14 },
    contacts: ['leftPalm', 'leftKnee', 'leftInstep'],
  },
  camera: { azimuth: 92, elevation: 10 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      leftArm: { flex: 4, rotate: 72, pronate: 76 },
      rightArm: { flex: 2, rotate: 49, pronate: -39 },
      leftLeg: { rotate: 3 },
      rightLeg: { abduct: 11 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
