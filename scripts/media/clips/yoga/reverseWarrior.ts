import type { Clip } from '../../rig/format';

/** The left leg is the front leg. The right hand rests on the thigh, clear of the knee. */
export const reverseWarrior: Clip = {
  id: 'reverse-warrior',
  base: {
    pelvis: { pitch: -1, tilt: -2, turn: 109 },
    lumbar: { flex: -3, bend: -17, twist: -7 },
    thoracic: { flex: -3, bend: -21, twist: -10 },
    neck: { flex: -12, bend: -4, twist: 30 },
    leftArm: { flex: -10, abduct: 174, rotate: 88, elbow: 22, pronate: -85, fingers: 5 },
    rightArm: {
      flex: -38,
      abduct: 48,
      rotate: -8,
      elbow: 60,
      pronate: 6,
      wrist: 34,
      deviate: -2,
      fingers: 8,
      shrug: 8,
      protract: -2,
    },
    leftLeg: { flex: 36, abduct: 60, rotate: 47, knee: 65 },
    rightLeg: { flex: -23, abduct: 37, rotate: 14, ankle: 16, invert: 42 },
    contacts: ['soles'],
    selfContacts: [['rightFingers', { bone: ['right', 'thigh'], offset: [-0.05, -0.285, 0.033] }]],
  },
  camera: { azimuth: 92, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -2, tilt: -3 },
      leftArm: { abduct: 169 },
      rightArm: { elbow: 58 },
      leftLeg: { knee: 63 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
