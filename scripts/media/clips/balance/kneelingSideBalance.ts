import type { Clip } from '../../rig/format';

/** The left hand and knee bear the weight. */
export const kneelingSideBalance: Clip = {
  id: 'kneeling-side-balance',
  base: {
    pelvis: { pitch: -75, tilt: 1, turn: 108 },
    lumbar: { bend: -5, twist: -5 },
    thoracic: { twist: -9 },
    leftArm: { flex: 15, abduct: 73, rotate: 70, pronate: 84, wrist: 80, protract: 6 },
    rightArm: { flex: 11, abduct: 111, rotate: 48, elbow: 2, pronate: -32, fingers: 3 },
    leftLeg: { flex: 52, abduct: 67, knee: 91, ankle: -59, invert: -2, toes: -6 },
    rightLeg: { flex: -4, abduct: 15, ankle: 5 },
    contacts: ['leftPalm', 'leftKnee', 'leftInstep'],
  },
  camera: { azimuth: 92, elevation: 10 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      lumbar: { twist: -7 },
      thoracic: { twist: -11 },
      leftArm: { flex: 5, rotate: 72, pronate: 76 },
      rightArm: { flex: 2, rotate: 50, pronate: -38 },
      rightLeg: { abduct: 12 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
