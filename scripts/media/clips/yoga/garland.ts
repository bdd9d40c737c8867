import type { Clip } from '../../rig/format';

export const garland: Clip = {
  id: 'garland',
  base: {
    pelvis: { tilt: 17, turn: 90 },
    lumbar: { flex: 16 },
    thoracic: { flex: 4 },
    neck: { flex: -34 },
    arms: {
      flex: 56,
      abduct: 22,
      rotate: -68,
      elbow: 116,
      pronate: 59,
      wrist: 76,
      deviate: 24,
      shrug: -3,
      protract: -5,
    },
    legs: { flex: 136, abduct: 36, rotate: -29, knee: 153, ankle: 41, invert: 7 },
    contacts: ['soles'],
    selfContacts: [
      ['leftPalm', 'rightPalm'],
      ['leftFingertips', 'rightFingertips'],
    ],
  },
  camera: { azimuth: 82, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { pelvis: { tilt: 16 }, neck: { flex: -30 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
