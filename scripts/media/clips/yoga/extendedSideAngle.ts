import type { Clip } from '../../rig/format';

/** The left leg is the front leg. */
export const extendedSideAngle: Clip = {
  id: 'extended-side-angle',
  base: {
    pelvis: { pitch: -28, tilt: 3, turn: 114 },
    lumbar: { flex: 3, bend: 11, twist: -5 },
    thoracic: { flex: 4, bend: 14, twist: -16 },
    neck: { twist: -15 },
    leftArm: { flex: -19, abduct: 60, rotate: -3, elbow: 106, pronate: 20, fingers: 10, shrug: 5, protract: -3 },
    rightArm: { flex: 2, abduct: 179, rotate: 89, elbow: 2, pronate: -87, fingers: 3 },
    leftLeg: { flex: 118, abduct: 64, rotate: -22, knee: 73 },
    rightLeg: { flex: -8, abduct: 13, rotate: 12, ankle: 17, invert: 41 },
    contacts: ['soles'],
  },
  camera: { azimuth: 92, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -27, tilt: 1, turn: 113 },
      lumbar: { twist: -7 },
      thoracic: { bend: 19, twist: -18 },
      leftArm: { flex: -27, abduct: 62, rotate: 4, elbow: 103, shrug: 8, protract: -5 },
      rightArm: { flex: -1, pronate: -92 },
      leftLeg: { flex: 113, abduct: 66, rotate: -20, knee: 70, ankle: -2 },
      rightLeg: { rotate: 10 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
