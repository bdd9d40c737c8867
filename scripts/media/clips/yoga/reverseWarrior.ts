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
      flex: -50,
      abduct: 60,
      rotate: -11,
      elbow: 74,
      pronate: 6,
      wrist: 33,
      deviate: -2,
      fingers: 8,
      shrug: 8,
      protract: -2,
    },
    leftLeg: { flex: 36, abduct: 60, rotate: 47, knee: 65 },
    rightLeg: { flex: -23, abduct: 37, rotate: 14, ankle: 16, invert: 42 },
    contacts: ['soles'],
    selfContacts: [['rightFingers', { bone: ['right', 'thigh'], offset: [-0.055, -0.25, 0.035] }]],
  },
  camera: { azimuth: 92, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -2, tilt: -3 },
      leftArm: { abduct: 169 },
      rightArm: { flex: -47, abduct: 58, rotate: -13, elbow: 70, wrist: 37 },
      leftLeg: { knee: 63 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
