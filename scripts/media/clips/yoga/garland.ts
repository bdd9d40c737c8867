import type { Clip } from '../../rig/format';

export const garland: Clip = {
  id: 'garland',
  base: {
    pelvis: { tilt: 4, turn: 90 },
    lumbar: { flex: 16 },
    thoracic: { flex: 13 },
    neck: { flex: -33 },
    arms: {
      flex: 25,
      abduct: 17,
      rotate: -59,
      elbow: 115,
      pronate: 59,
      wrist: 67,
      deviate: 24,
      shrug: -3,
      protract: -5,
    },
    legs: { flex: 121, abduct: 36, rotate: -29, knee: 153, ankle: 41, invert: 11 },
    contacts: ['soles'],
    selfContacts: [
      ['leftPalm', 'rightPalm'],
      ['leftFingertips', 'rightFingertips'],
    ],
  },
  camera: { azimuth: 76, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { pelvis: { tilt: 3 }, neck: { flex: -30 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
