import type { Clip } from '../../rig/format';

/** The left leg is the standing leg. */
export const starBalance: Clip = {
  id: 'star-balance',
  base: {
    pelvis: { pitch: -27, turn: 90 },
    arms: { abduct: 122, rotate: 65, elbow: 2, pronate: -25 },
    leftLeg: { flex: -2, abduct: 24, rotate: 3, knee: 3, ankle: 5, invert: -3 },
    rightLeg: { abduct: 30, ankle: -30 },
    contacts: ['leftSole'],
  },
  camera: { azimuth: 88, elevation: 8 },
  keyframes: [
    { breath: 'exhaled', transitionSec: 3 },
    { pelvis: { pitch: -24 }, arms: { abduct: 125 }, leftLeg: { abduct: 21 }, breath: 'inhaled', transitionSec: 3 },
  ],
};
