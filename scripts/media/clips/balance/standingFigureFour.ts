import type { Clip } from '../../rig/format';

/** The left leg is the standing leg. */
export const standingFigureFour: Clip = {
  id: 'standing-figure-four',
  base: {
    pelvis: { pitch: 18, tilt: 23, turn: 47 },
    lumbar: { flex: -5, bend: 8 },
    thoracic: { flex: -6, bend: -9 },
    neck: { flex: -9 },
    leftArm: { flex: 22, abduct: 17, rotate: -62, elbow: 120, pronate: 35, wrist: 59, deviate: 9 },
    rightArm: { flex: 20, abduct: 16, rotate: -59, elbow: 120, pronate: 35, wrist: 57, deviate: 10 },
    leftLeg: { flex: 74, abduct: -6, knee: 74, ankle: 29, invert: -6 },
    rightLeg: { flex: 116, abduct: 28, rotate: 60, knee: 129, ankle: 10 },
    contacts: ['leftSole'],
    selfContacts: [
      ['leftPalm', 'rightPalm'],
      ['leftFingertips', 'rightFingertips'],
    ],
  },
  camera: { azimuth: 90, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: 17, tilt: 22 },
      lumbar: { bend: 15 },
      thoracic: { bend: -16 },
      neck: { flex: -7 },
      leftLeg: { flex: 66, knee: 65, ankle: 26 },
      rightLeg: { flex: 112, abduct: 25, rotate: 56 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
