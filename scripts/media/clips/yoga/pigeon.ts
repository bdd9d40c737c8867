import type { Clip } from '../../rig/format';

/** The left leg is folded. The camera is on the right, because the left thigh hides the shin from the left. */
export const pigeon: Clip = {
  id: 'pigeon',
  base: {
    pelvis: { pitch: -44, tilt: -5, turn: 176 },
    lumbar: { flex: -27, bend: -3 },
    thoracic: { flex: -13, bend: -3 },
    leftArm: { flex: 6, abduct: 13, elbow: 26, pronate: 79, wrist: 42, fingers: 12, shrug: 2, protract: -5 },
    rightArm: {
      flex: 4,
      abduct: 8,
      rotate: -3,
      elbow: 30,
      pronate: 83,
      wrist: 44,
      deviate: 5,
      fingers: 12,
      shrug: 2,
      protract: -5,
    },
    leftLeg: { flex: 126, abduct: 20, rotate: 69, knee: 154, ankle: -74, invert: -24 },
    rightLeg: { flex: -34, abduct: -2, rotate: -3, knee: 11, ankle: -60, invert: -2, toes: -6 },
    contacts: ['leftKnee', 'leftFootEdge', 'rightKnee', 'rightInstep', 'fingertips'],
  },
  camera: { azimuth: 126, elevation: 16 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -45, tilt: -6 },
      thoracic: { flex: -17 },
      neck: { flex: 2 },
      leftArm: { flex: 4 },
      rightArm: { flex: 2 },
      leftLeg: { flex: 128 },
      rightLeg: { rotate: -5 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
