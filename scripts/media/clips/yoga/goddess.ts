import type { Clip } from '../../rig/format';

export const goddess: Clip = {
  id: 'goddess',
  base: {
    pelvis: { tilt: 15, turn: 90 },
    lumbar: { flex: -6 },
    thoracic: { flex: -6 },
    neck: { flex: -3 },
    arms: { flex: 6, abduct: 87, rotate: 87, elbow: 93, pronate: 4, fingers: 2 },
    legs: { flex: 70, abduct: 53, rotate: 14, knee: 83, ankle: 14, invert: 13 },
    contacts: ['soles'],
  },
  camera: { azimuth: 84, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { tilt: 25 },
      lumbar: { flex: -9 },
      thoracic: { flex: -12 },
      arms: { pronate: 0 },
      legs: { abduct: 50, rotate: 24, knee: 72, ankle: 10, invert: 11 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
