import type { Clip, Pose } from '../../rig/format';

const centered: Pose = {
  leftLeg: { flex: 4, abduct: 9, knee: 16, invert: 8 },
  rightLeg: { flex: 5, abduct: 9, rotate: 8, knee: 16, ankle: 10, invert: 8, toes: 0 },
  contacts: ['soles'],
};

export const weightShifts: Clip = {
  id: 'weight-shifts',
  base: {
    pelvis: { turn: 90 },
    arms: { abduct: 24, fingers: 12 },
    leftArm: { elbow: 9 },
    rightArm: { elbow: 10 },
    leftLeg: { abduct: -7, rotate: 9, knee: 10, ankle: 10, invert: -7 },
    rightLeg: { abduct: 24, rotate: -6, ankle: -32, invert: 27, toes: 31 },
    contacts: ['leftSole', 'rightToes'],
  },
  camera: { azimuth: 84, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', holdSec: 0.7, transitionSec: 1.2 },
    { ...centered, breath: 'inhaled', transitionSec: 1.2 },
    {
      leftLeg: { flex: -2, abduct: 24, rotate: -5, knee: 0, ankle: -31, invert: 27, toes: 31 },
      rightLeg: { abduct: -7, rotate: 9, knee: 10, ankle: 10, invert: -7, toes: 0 },
      contacts: ['rightSole', 'leftToes'],
      breath: 'exhaled',
      holdSec: 0.7,
      transitionSec: 1.2,
    },
    { ...centered, breath: 'inhaled', transitionSec: 1.2 },
  ],
};
