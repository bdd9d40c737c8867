import type { Clip } from '../../rig/format';

/** The left knee crosses toward the camera. */
export const supineTwist: Clip = {
  id: 'supine-twist',
  base: {
    pelvis: { pitch: 98, tilt: -2, turn: 113 },
    lumbar: { flex: -2, bend: -6, twist: 13 },
    thoracic: { flex: 7, bend: 5, twist: 46 },
    neck: { flex: 21, twist: 45 },
    leftArm: { flex: -56, abduct: 71, rotate: 71, elbow: 4, pronate: -68, wrist: 2, fingers: 14, protract: -13 },
    rightArm: { flex: 16, abduct: 82, rotate: 54, elbow: 4, pronate: -13, fingers: 14, protract: 5 },
    leftLeg: { flex: 78, abduct: -28, rotate: 22, knee: 95, ankle: -20 },
    rightLeg: { flex: -6, abduct: 8, knee: 4, ankle: -25 },
    contacts: ['head', 'upperBack', 'rightHip', 'leftHand', 'rightHand'],
  },
  camera: { azimuth: 112, elevation: 36 },
  hasClosedEyes: true,
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 99 },
      thoracic: { flex: 9, bend: 7, twist: 43 },
      neck: { flex: 16 },
      leftArm: { flex: -63, rotate: 73, pronate: -75, deviate: -7, shrug: -2 },
      rightArm: { flex: 26, abduct: 80, rotate: 51, pronate: -8, protract: 9 },
      leftLeg: { abduct: -25, rotate: 26, ankle: -18, invert: -2 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
