import type { Clip } from '../../rig/format';

/** The left leg is the standing leg. */
export const halfMoon: Clip = {
  id: 'half-moon',
  base: {
    pelvis: { pitch: -95, tilt: 5, turn: 119 },
    lumbar: { flex: 2, bend: 15, twist: -6 },
    thoracic: { flex: -2, bend: 2, twist: -18 },
    neck: { flex: 2, bend: -6, twist: -5 },
    leftArm: { flex: -10, abduct: 110, rotate: 51, elbow: 2, pronate: -41, fingers: 3, shrug: 3 },
    rightArm: { flex: -17, abduct: 69, rotate: 53, elbow: 2, pronate: -52, fingers: 3 },
    leftLeg: { flex: 110, abduct: 57, rotate: -11, knee: 3, ankle: -3, invert: -3 },
    rightLeg: { flex: 6, rotate: 15 },
    contacts: ['leftSole', 'leftFingertips'],
  },
  camera: { azimuth: 92, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { turn: 117 },
      leftArm: { flex: 0, protract: -3 },
      rightArm: { flex: -11, pronate: -48 },
      leftLeg: { abduct: 59, rotate: -13 },
      rightLeg: { abduct: 3, rotate: 21 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
