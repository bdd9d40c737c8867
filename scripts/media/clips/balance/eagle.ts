import type { Clip } from '../../rig/format';

/** The left leg is the standing leg. */
export const eagle: Clip = {
  id: 'eagle',
  base: {
    pelvis: { pitch: -11, tilt: 25, turn: 105 },
    lumbar: { flex: -10, bend: -3, twist: -6 },
    thoracic: { flex: -3, bend: -5, twist: -6 },
    neck: { flex: -14 },
    leftArm: { flex: 99, abduct: -38, rotate: 8, elbow: 94, fingers: 2, protract: 15 },
    rightArm: { flex: 83, abduct: -37, rotate: 2, elbow: 93, fingers: 2, shrug: -2, protract: 18 },
    leftLeg: { flex: 67, abduct: -9, rotate: -13, knee: 67, ankle: 25, invert: -3 },
    rightLeg: { flex: 94, abduct: -18, rotate: 17, knee: 89, ankle: -30 },
    contacts: ['leftSole'],
  },
  camera: { azimuth: 64, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -14, turn: 108 },
      thoracic: { bend: -7 },
      neck: { flex: -12 },
      leftLeg: { flex: 64, rotate: -17, knee: 61, ankle: 23 },
      rightLeg: { flex: 90, rotate: 19, knee: 85 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
