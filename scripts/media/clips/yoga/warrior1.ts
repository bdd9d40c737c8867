import type { Clip } from '../../rig/format';

/** The left leg is the front leg. The camera faces the planted back heel, which a crescent lunge lifts. */
export const warrior1: Clip = {
  id: 'warrior-1',
  base: {
    pelvis: { pitch: -17, turn: 157 },
    lumbar: { flex: -12, bend: -3, twist: 7 },
    thoracic: { flex: -9, bend: -3, twist: 15 },
    neck: { flex: -3 },
    arms: { flex: 179, abduct: -9, rotate: -70, elbow: 12, pronate: -72, wrist: 17, deviate: -8 },
    leftLeg: { flex: 75, abduct: 22, rotate: 5, knee: 61 },
    rightLeg: { flex: -20, abduct: 10, rotate: 35, ankle: 22, invert: 33 },
    contacts: ['soles'],
    selfContacts: [
      ['leftPalm', 'rightPalm'],
      ['leftFingertips', 'rightFingertips'],
    ],
  },
  camera: { azimuth: 124, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { tilt: -1 },
      leftLeg: { flex: 73, knee: 53, ankle: -4 },
      rightLeg: { flex: -18, invert: 31 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
