import type { Clip } from '../../rig/format';

/** The left leg is the front leg. */
export const warrior2: Clip = {
  id: 'warrior-2',
  base: {
    pelvis: { pitch: -3, tilt: -1, turn: 110 },
    lumbar: { twist: -6 },
    thoracic: { twist: -14 },
    neck: { twist: 68 },
    arms: { abduct: 90, rotate: 20, pronate: 20, fingers: 3 },
    leftLeg: { flex: 40, abduct: 61, rotate: 45, knee: 66 },
    rightLeg: { flex: -21, abduct: 36, rotate: 14, ankle: 16, invert: 42 },
    contacts: ['soles'],
  },
  camera: { azimuth: 94, elevation: 9 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    {
      pelvis: { pitch: -2, turn: 111 },
      leftLeg: { flex: 36, abduct: 57, rotate: 49, knee: 57, ankle: -5 },
      rightLeg: { invert: 39 },
      breath: 'inhaled',
      transitionSec: 3,
    },
  ],
};
